import type { ReactNode } from 'react'
import type { GiftPreview } from '@/components/media/Fade'
import { Button } from '@/components/ui/Button'
import { Row } from '@/components/ui/layout'
import { Tap } from '@/components/ui/Tap'
import { useIsMe } from '@/hooks/useAccount'
import { useServerTime } from '@/hooks/useServerTime'
import { isVisibleToOthers } from '@/lib/moments/isVisibleToOthers'
import { openMoment } from '@/lib/ui/navigation'
import { isFadingAt } from '@/state/feed/fading'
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
  const isFading = useServerTime((now) => isFadingAt(moment, now))
  const open = (): void => openMoment(moment.id)

  function action(): ReactNode {
    if (!isMine) return <GiveTime moment={moment} onPreview={onPreview} />
    if (isFading) return <AskForTime moment={moment} />
    return inFeed && <Button small look="quiet" label="See tics" onPress={open} />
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
