import { type ReactNode, useEffect, useRef, useState } from 'react'
import { Pressable, StyleSheet } from 'react-native'
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated'
import { Fade, type GiftPreview } from '@/components/media/Fade'
import { IconButton } from '@/components/ui/IconButton'
import { Row } from '@/components/ui/layout'
import { Picture } from '@/components/ui/Picture'
import { useIsMe } from '@/hooks/useAccount'
import { useIsScreenActive } from '@/hooks/useIsScreenActive'
import { openMoment } from '@/lib/ui/navigation'
import { deviceChanged } from '@/state/device/slice'
import { useAppDispatch, useAppSelector } from '@/state/store'
import { Celebration } from '@/components/media/Celebration'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { REPORT_MS } from './Clip'
import { Playback } from './Playback'
import { ReplayOverlay } from './ReplayOverlay'
import { Timeline } from './Timeline'

/** Coming back to a peek starts this far before where it was left, so there is a frame to show. */
const RUN_UP_SEC = 0.3

type Props = GiftPreview & { mediaKey: string; fit: 'cover' | 'contain'; inFeed: boolean }

export function Peek({ mediaKey, fit, inFeed, ...preview }: Props): ReactNode {
  const { moment, giftMinutes } = preview
  const { id, fullyUnlocked } = moment
  const dispatch = useAppDispatch()
  const isMine = useIsMe(moment.ownerId)
  const muted = useAppSelector((state) => state.device.muted)
  const chosen = useAppSelector((state) => !inFeed || state.device.peekInView === id)
  const active = useIsScreenActive() && chosen

  const [replays, setReplays] = useState(0)
  const [stopped, setStopped] = useState(false)
  const [failed, setFailed] = useState(false)
  const [arrivedLocked] = useState(!fullyUnlocked)
  const leftAt = useRef(0)
  const position = useSharedValue(0)
  const freezes = !fullyUnlocked && !isMine

  // Whoever is giving time to a peek wants to see that one go on.
  useEffect(() => {
    if (inFeed && giftMinutes) dispatch(deviceChanged({ peekInView: id }))
  }, [dispatch, inFeed, giftMinutes, id])

  const choose = inFeed ? { peekInView: id } : {}
  const toggleSound = (): void =>
    void dispatch(deviceChanged({ ...choose, muted: active && !muted }))

  function replay(): void {
    leftAt.current = 0
    position.set(0)
    setFailed(false)
    setReplays(replays + 1)
    dispatch(deviceChanged(choose))
  }

  function onTime(sec: number): void {
    leftAt.current = sec
    setFailed(false)
    position.set(withTiming(sec, { duration: REPORT_MS, easing: Easing.linear }))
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
            startSec={Math.max(0, leftAt.current - RUN_UP_SEC)}
            endSec={moment.unlockedSec}
            fit={fit}
            onTime={onTime}
            onStopped={setStopped}
            onError={() => setFailed(true)}
          />
        )}
      </Fade>
      <Pressable
        accessible={false}
        tabIndex={-1}
        style={StyleSheet.absoluteFill}
        onPress={toggleSound}
      />
      {(stopped || failed) && (
        <ReplayOverlay frozen={freezes && !failed} failed={failed} onReplay={replay} />
      )}
      <Timeline {...preview} position={position} isMine={isMine} />
      {arrivedLocked && fullyUnlocked && (<Celebration><Icon name="unlock" size={16} tone="snow" /><Text bold tone="snow">Unlocked for everyone</Text></Celebration>)}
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
