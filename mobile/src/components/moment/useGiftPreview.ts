import { type Moment, TICS, type TicLevel } from '@moments/core'
import { useState } from 'react'
import type { GiftPreview } from '@/components/media/Fade'

export type OnPreview = (level: TicLevel | null) => void

/** Carries a hold in progress from the smiley to the picture and the ring. */
export function useGiftPreview(moment: Moment): [GiftPreview, OnPreview] {
  const [level, setLevel] = useState<TicLevel | null>(null)
  return [{ moment, giftMinutes: level ? TICS[level].minutes : 0 }, setLevel]
}
