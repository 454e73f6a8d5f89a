import { MINUTE, type Moment, TICS } from '@moments/core'
import { useEffect, useState } from 'react'
import { useMyTic } from './useMyTic'
import { useEndMs } from './useRemainingMs'

export const GAIN_MS = 2200

export type Gain = {
  minutes: number
  /** The end that it brought, which tells one gain from the next. */
  endMs: number
  /** It is the viewer's own tic. */
  byMe: boolean
}

/** The time that a moment has just been given, for as long as that takes to show. */
export function useGain(moment: Moment): Gain | null {
  const { id } = moment
  const endMs = useEndMs(moment)
  const { level } = useMyTic(moment)
  const [seen, setSeen] = useState({ id, endMs, level, gain: null as Gain | null })

  if (seen.id !== id || seen.endMs !== endMs || seen.level !== level) {
    const byMe = level !== null && seen.level === null
    const minutes = Math.round((endMs - seen.endMs) / MINUTE)
    const gained = seen.id === id && seen.endMs > 0 && minutes >= TICS[1].minutes
    // A gain that is showing runs to its end, however many tics follow it.
    setSeen({
      id,
      endMs,
      level,
      gain: gained ? keep(seen.gain, { minutes, endMs, byMe }) : null,
    })
  }

  const { gain } = seen
  useEffect(() => {
    if (!gain) return
    const timer = setTimeout(() => setSeen((now) => ({ ...now, gain: null })), GAIN_MS)
    return () => clearTimeout(timer)
  }, [gain])
  return gain
}

const keep = (showing: Gain | null, next: Gain): Gain =>
  showing && (showing.byMe || !next.byMe) ? showing : next
