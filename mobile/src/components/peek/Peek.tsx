import { type ReactNode, useEffect, useState } from 'react'
import { Pressable, StyleSheet } from 'react-native'
import { Celebration } from '@/components/media/Celebration'
import { Fade, type GiftPreview, warmthOf } from '@/components/media/Fade'
import { Icon } from '@/components/ui/Icon'
import { IconButton } from '@/components/ui/IconButton'
import { Row } from '@/components/ui/layout'
import { Picture } from '@/components/ui/Picture'
import { Text } from '@/components/ui/Text'
import { useIsMe } from '@/hooks/useAccount'
import { useIsScreenActive } from '@/hooks/useIsScreenActive'
import { openMoment } from '@/lib/ui/navigation'
import { deviceChanged } from '@/state/device/slice'
import { useAppDispatch, useAppSelector } from '@/state/store'
import { allowSound } from './allowSound'
import { Frost } from './Frost'
import { PeekFooter } from './PeekFooter'
import { Playback, type PlaybackStatus } from './Playback'
import { usePlace } from './usePlace'

type Props = GiftPreview & { mediaKey: string; fit: 'cover' | 'contain'; inFeed: boolean }

export function Peek({ mediaKey, fit, inFeed, ...preview }: Props): ReactNode {
  const { moment, giftMinutes } = preview
  const { id, fullyUnlocked, myTicLevel } = moment
  const dispatch = useAppDispatch()
  const isMine = useIsMe(moment.ownerId)
  const muted = useAppSelector((state) => state.device.muted)
  const giving = useAppSelector((state) => id in state.moments.pendingTics)
  const chosen = useAppSelector((state) => !inFeed || state.device.peekInView === id)
  const active = useIsScreenActive() && chosen

  const place = usePlace(id)
  const [replays, setReplays] = useState(0)
  const [attempt, setAttempt] = useState(0)
  const [reported, setReported] = useState<PlaybackStatus>('playing')
  const [arrivedLocked] = useState(!fullyUnlocked)
  // With no player, nothing is loading.
  const status = reported === 'loading' && !active ? 'playing' : reported
  const freezes = !fullyUnlocked && !isMine
  const frozen = freezes && status === 'ended'

  // Whoever is giving time to a peek wants to see that one go on.
  useEffect(() => {
    if (inFeed && giftMinutes) dispatch(deviceChanged({ peekInView: id }))
  }, [dispatch, inFeed, giftMinutes, id])

  function onStatus(now: PlaybackStatus): void {
    setReported(now)
    // A peek that was watched to its real end starts over the next time.
    if (now === 'ended' && !freezes) place.forget()
  }

  const choose = inFeed ? { peekInView: id } : {}

  function toggleSound(): void {
    const silence = active && !muted
    if (!silence) allowSound()
    dispatch(deviceChanged({ ...choose, muted: silence }))
  }

  function replay(): void {
    place.moveTo(0)
    setReplays(replays + 1)
    dispatch(deviceChanged(choose))
  }

  function retry(): void {
    setAttempt(attempt + 1)
    dispatch(deviceChanged(choose))
  }

  return (
    <>
      <Fade {...preview}>
        <Picture
          mediaKey={moment.thumbKey}
          blurhash={moment.placeholder}
          fit={fit}
          label={`Peek by @${moment.owner.handle}`}
        />
        {active && (
          <Playback
            key={replays}
            mediaKey={mediaKey}
            startSec={place.startSec}
            endSec={freezes ? moment.unlockedSec : (moment.durationSec ?? 0)}
            attempt={attempt}
            fit={fit}
            onTime={place.moveTo}
            onStatus={onStatus}
          />
        )}
      </Fade>
      <Pressable
        accessible={false}
        tabIndex={-1}
        style={StyleSheet.absoluteFill}
        onPress={toggleSound}
      />
      {frozen && <Frost warmth={giving ? 1 : warmthOf(giftMinutes)} />}
      <PeekFooter
        {...preview}
        watcher={isMine ? 'owner' : myTicLevel ? 'giver' : 'mayGive'}
        status={status}
        frozen={frozen}
        position={place.position}
        onReplay={replay}
        onRetry={retry}
      />
      {arrivedLocked && fullyUnlocked && (
        <Celebration>
          <Icon name="unlock" size={16} tone="snow" />
          <Text bold tone="snow">
            Unlocked for everyone
          </Text>
        </Celebration>
      )}
      <Row position="absolute" t={4} r={4}>
        <IconButton
          overMedia
          label={muted ? 'Turn sound on' : 'Turn sound off'}
          icon={muted ? 'volume-x' : 'volume-2'}
          onPress={toggleSound}
        />
        {inFeed && (
          <IconButton
            overMedia
            label="Open peek"
            icon="maximize-2"
            onPress={() => openMoment(id)}
          />
        )}
      </Row>
    </>
  )
}
