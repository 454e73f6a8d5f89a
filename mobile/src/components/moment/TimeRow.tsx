import type { ReactNode } from 'react'
import type { GiftPreview } from '@/components/media/Fade'
import { Button } from '@/components/ui/Button'
import { Row } from '@/components/ui/layout'
import { Tap } from '@/components/ui/Tap'
import { useIsMe } from '@/hooks/useAccount'
import { useIsFading } from '@/hooks/useIsFading'
import { isVisibleToOthers } from '@/lib/moments/isVisibleToOthers'
import { openMoment } from '@/lib/ui/navigation'
import { AskForTime } from './AskForTime'
import { GiveTime } from './GiveTime'
import { StatusLine } from './StatusLine'
import { TimeLeft } from './TimeLeft'
import type { OnPreview } from './useGiftPreview'

type Props = GiftPreview & { onPreview: OnPreview; inFeed: boolean }

/** Below the media: the time that is left, and what the viewer can do about it. */
export function TimeRow({ onPreview, inFeed, ...preview }: Props): ReactNode {
  const { moment } = preview
  const isMine = useIsMe(moment.ownerId)
  const isFading = useIsFading(moment)
  const open = (): void => openMoment(moment.id)

  function action(): ReactNode {
    if (!isMine) return <GiveTime moment={moment} onPreview={onPreview} />
    if (!inFeed) return null
    if (isFading) return <AskForTime small moment={moment} />
    return <Button small look="quiet" label="See tics" onPress={open} />
  }

  return (
    <Row minH={72} px={16} py={8} gap={12} justify="space-between">
      {isVisibleToOthers(moment) ? (
        <>
          {inFeed ? (
            <Tap role="link" style={{ flexShrink: 1 }} onPress={open}>
              <TimeLeft {...preview} />
            </Tap>
          ) : (
            <TimeLeft {...preview} />
          )}
          {action()}
        </>
      ) : (
        <StatusLine moment={moment} />
      )}
    </Row>
  )
}
