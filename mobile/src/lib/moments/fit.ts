import type { Moment } from '@moments/core'
import { trueRatio } from './cardRatio'

export type Size = { width: number; height: number }

/** A phone's screenshot is still shown whole. Taller photos scroll. */
const TALLEST_WHOLE = 9 / 21
/** What a peek's caption and controls need. A narrower or lower one is cropped to this. */
const SMALLEST_PEEK: Size = { width: 300, height: 190 }

/** How large to draw a moment's media in a room. A tall photo comes out taller than the room. */
export function sizeToShow(moment: Moment, room: Size): Size {
  const ratio = trueRatio(moment.width, moment.height)
  const whole = Math.min(room.width, room.height * ratio)
  if (moment.kind === 'peek')
    return {
      width: Math.max(whole, Math.min(room.width, SMALLEST_PEEK.width)),
      height: Math.max(whole / ratio, Math.min(room.height, SMALLEST_PEEK.height)),
    }
  const width = ratio < TALLEST_WHOLE ? room.width : whole
  return { width, height: width / ratio }
}
