import { formatGift, type Moment, TICS, type TicLevel } from '@moments/core'
import type { ReactNode } from 'react'
import { Smiley } from '@/components/smiley/Smiley'
import { Text } from '@/components/ui/Text'
import { useAppSelector } from '@/state/store'

type Props = { moment: Moment; onPreview: (level: TicLevel | null) => void }

export function GiveTime({ moment, onPreview }: Props): ReactNode {
  const given = useAppSelector(
    (state) => moment.myTicLevel ?? state.moments.pendingTics[moment.id]?.level ?? null
  )
  const hint = useAppSelector((state) =>
    state.account.hasGivenTic ? '' : 'Hold to give time'
  )
  return (
    <>
      <Text flex={1} size={13} text="right" tone={given ? 'gift' : 'muted'}>
        {given
          ? `You gave +${formatGift(TICS[given].minutes).replace(' ', '\u00a0')}`
          : hint}
      </Text>
      <Smiley momentId={moment.id} given={given} onPreview={onPreview} />
    </>
  )
}
