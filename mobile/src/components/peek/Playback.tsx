import {
  type ReactNode,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
} from 'react'
import { mediaSource } from '@/lib/server/mediaSource'
import { deviceChanged } from '@/state/device/slice'
import { useAppDispatch, useAppSelector } from '@/state/store'
import { Clip } from './Clip'
import { REPORT_MS, type SeekTarget } from './clipProps'

/** A clip that should be moving, and has not for this long, is loading. */
const STALL_MS = 600
/** A seek lands near its target, so only more than this counts as having moved on. */
const MOVED_SEC = 0.02

export type PlaybackStatus = 'playing' | 'loading' | 'ended' | 'failed'

type Part = { id: string; key: string; seekTo: SeekTarget; endSec: number }
type Stop = { status: 'ended' | 'failed'; sec: number }

type Props = {
  mediaKey: string
  /** Where this key's clip stops. */
  endSec: number
  startSec: number
  /** Raise it to load a failed clip again. It goes on from where it stopped. */
  attempt: number
  fit: 'cover' | 'contain'
  onTime: (sec: number) => void
  onStatus: (status: PlaybackStatus) => void
}

/**
 * Plays a peek across unlocks. A longer clip loads beneath the present one, waiting at its
 * last frame, and is uncovered only once it moves: no restart, and never a blank frame.
 */
export function Playback(props: Props): ReactNode {
  const { mediaKey, endSec, startSec, attempt, fit, onTime, onStatus } = props
  const dispatch = useAppDispatch()
  const muted = useAppSelector((state) => state.device.muted)
  const wanted = { id: `${attempt}:${mediaKey}`, key: mediaKey, endSec }
  const [shown, setShown] = useState<Part>({ ...wanted, seekTo: { sec: startSec } })
  const [stops, setStops] = useState<Record<string, Stop>>({})
  const [stalled, setStalled] = useState(false)
  const reached = useRef({ sec: startSec, stillMs: 0 })

  const stop = stops[shown.id]
  const handOverSec = stop?.sec ?? shown.endSec
  const handOver = useMemo(() => ({ sec: handOverSec }), [handOverSec])
  const next = wanted.id === shown.id ? null : { ...wanted, seekTo: handOver }
  const current = stop && next ? next : shown

  const status = stops[current.id]?.status ?? (stalled ? 'loading' : 'playing')
  const report = useEffectEvent(onStatus)
  useEffect(() => report(status), [status])

  function follow(part: Part, sec: number): void {
    const moved = sec > Math.max(reached.current.sec, part.seekTo.sec) + MOVED_SEC
    if (!moved) {
      reached.current.stillMs += REPORT_MS
      if (reached.current.stillMs >= STALL_MS) setStalled(true)
      return
    }
    reached.current = { sec, stillMs: 0 }
    setStalled(false)
    setShown(part)
    onTime(sec)
  }

  function halt(part: Part, status: Stop['status']): void {
    const sec = status === 'ended' ? part.endSec : reached.current.sec
    setStops((known) => ({ [part.id]: { status, sec }, ...known }))
    if (status === 'ended') setShown(part)
  }

  return [...(next ? [next] : []), shown].map((part) => (
    <Clip
      key={part.id}
      source={mediaSource(part.key)}
      seekTo={part.seekTo}
      playing={part === current && !stops[part.id]}
      muted={muted}
      fit={fit}
      onTime={(sec) => follow(part, sec)}
      onEnd={() => halt(part, 'ended')}
      onError={() => halt(part, 'failed')}
      onSoundRefused={() => dispatch(deviceChanged({ muted: true }))}
    />
  ))
}
