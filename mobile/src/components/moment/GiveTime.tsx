import type { Moment, TicLevel } from '@moments/core'
import { type ReactNode, useEffect } from 'react'
import { describeRescue, giftOf } from '@/components/smiley/describeTic'
import { Smiley } from '@/components/smiley/Smiley'
import { Text } from '@/components/ui/Text'
import { useMyTic } from '@/hooks/useMyTic'
import type { AppState } from '@/state/base/types'
import { selectOutage } from '@/state/device/slice'
import { useAppDispatch, useAppSelector } from '@/state/store'
import { findLateTic } from '@/state/tics/giveTic'

const WHY_OFF = {
  offline: 'No tics while offline',
  unreachable: 'No tics until Moments is back',
}

function selectHint(state: AppState): string {
  const outage = selectOutage(state)
  if (outage) return WHY_OFF[outage]
  return state.tics.knowsTheHold ? '' : 'Hold to give time'
}

type Props = { moment: Moment; onPreview: (level: TicLevel | null) => void }

export function GiveTime({ moment, onPreview }: Props): ReactNode {
  const { id, myTicLevel, totalTicMinutes } = moment
  const dispatch = useAppDispatch()
  const { level, rescuedAtMs } = useMyTic(moment)
  const hint = useAppSelector(selectHint)
  const mayLand = useAppSelector(
    (state) => !myTicLevel && state.tics.gifts[id]?.unanswered
  )

  // Any rise in the total may be that tic.
  useEffect(() => {
    if (mayLand) void dispatch(findLateTic(id))
  }, [dispatch, id, mayLand, totalTicMinutes])

  const rescue = rescuedAtMs !== null && `You ${describeRescue(rescuedAtMs)}`
  const gave = level && `You gave ${giftOf(level).replace(' ', '\u00a0')}`
  return (
    <>
      <Text
        flex={1}
        size={13}
        bold={!!rescue}
        text="right"
        numberOfLines={3}
        tone={level ? 'gift' : 'muted'}
      >
        {rescue || gave || hint}
      </Text>
      <Smiley momentId={id} given={level} onPreview={onPreview} />
    </>
  )
}
