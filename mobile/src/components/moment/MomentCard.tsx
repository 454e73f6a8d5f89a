import { TICS, type TicLevel } from '@moments/core'
import { memo, type ReactNode, useEffect, useState } from 'react'
import { PersonRow } from '@/components/people/PersonRow'
import { openSheet } from '@/components/sheets/sheet'
import { Button } from '@/components/ui/Button'
import { IconButton } from '@/components/ui/IconButton'
import { Box, Row } from '@/components/ui/layout'
import { Tap } from '@/components/ui/Tap'
import { useIsMe } from '@/hooks/useAccount'
import { isVisibleToOthers } from '@/lib/moments/isVisibleToOthers'
import { watchMoment } from '@/lib/server/socket'
import { openMoment } from '@/lib/ui/navigation'
import { useAppSelector } from '@/state/store'
import { GiveTime } from './GiveTime'
import { MomentMedia } from './MomentMedia'
import { MomentMenu } from './MomentMenu'
import { StatusLine } from './StatusLine'
import { TimeLeft } from './TimeLeft'

type Props = { id: string; inFeed?: boolean }

export const MomentCard = memo(function MomentCard(props: Props): ReactNode {
  const { id, inFeed = false } = props
  const moment = useAppSelector((state) => state.moments.byId[id])
  const isMine = useIsMe(moment?.ownerId)
  const [heldLevel, setHeldLevel] = useState<TicLevel | null>(null)
  useEffect(() => watchMoment(id), [id])
  if (!moment) return null

  const shown = isVisibleToOthers(moment)
  const preview = { moment, giftMinutes: heldLevel ? TICS[heldLevel].minutes : 0 }
  const title = `Moment by @${moment.owner.handle}`
  const timeLeft = shown ? <TimeLeft {...preview} /> : <StatusLine moment={moment} />
  return (
    <Box role="article" aria-label={title} pb={8}>
      <PersonRow person={moment.owner}>
        <IconButton
          label="More"
          icon="more-horizontal"
          onPress={() => openSheet(title, <MomentMenu moment={moment} />)}
        />
      </PersonRow>
      <MomentMedia {...preview} inFeed={inFeed} />
      <Row minH={72} px={16} py={8} gap={12} justify="space-between">
        {shown && inFeed ? (
          <Tap role="link" style={{ flexShrink: 1 }} onPress={() => openMoment(id)}>
            {timeLeft}
          </Tap>
        ) : (
          timeLeft
        )}
        {shown && !isMine && <GiveTime moment={moment} onPreview={setHeldLevel} />}
        {shown && isMine && inFeed && (
          <Button small look="quiet" label="See tics" onPress={() => openMoment(id)} />
        )}
      </Row>
    </Box>
  )
})
