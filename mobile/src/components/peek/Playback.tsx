import { type ReactNode, useEffect, useState } from 'react'
import { mediaSource } from '@/lib/server/mediaSource'
import { useAppSelector } from '@/state/store'
import { Clip, type SeekTarget } from './Clip'

type Part = { key: string; seekTo: SeekTarget; end: SeekTarget }

type Props = {
  mediaKey: string
  /** Where this key's clip stops. */
  endSec: number
  startSec: number
  fit: 'cover' | 'contain'
  onTime: (sec: number) => void
  onStopped: (stopped: boolean) => void
  onError: () => void
}

/**
 * Plays a peek across unlocks. A longer clip loads beneath the present one, waiting at its
 * last frame, and is uncovered only once it moves: no restart, and never a blank frame.
 */
export function Playback(props: Props): ReactNode {
  const { mediaKey, endSec, startSec, fit, onTime, onStopped, onError } = props
  const muted = useAppSelector((state) => state.device.muted)
  const [shown, setShown] = useState<Part>({
    key: mediaKey,
    seekTo: { sec: startSec },
    end: { sec: endSec },
  })
  const [endedKeys, setEndedKeys] = useState<string[]>([])
  const ended = endedKeys.includes(shown.key)
  const longer: Part[] =
    mediaKey === shown.key
      ? []
      : [{ key: mediaKey, seekTo: shown.end, end: { sec: endSec } }]

  const stopped = ended && longer.length === 0
  useEffect(() => onStopped(stopped), [onStopped, stopped])

  return [...longer, shown].map((part) => (
    <Clip
      key={part.key}
      source={mediaSource(part.key)}
      seekTo={part.seekTo}
      playing={part === shown ? !ended : ended}
      muted={muted}
      fit={fit}
      onError={onError}
      onEnd={() => setEndedKeys((keys) => [...keys, part.key])}
      onTime={(sec) => {
        if (sec <= part.seekTo.sec) return
        setShown(part)
        onTime(sec)
      }}
    />
  ))
}
