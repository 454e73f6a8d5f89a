import type { Moment } from '@moments/core'
import { trueRatio } from './cardRatio'

export type Size = { width: number; height: number }

/** A phone's screenshot is still shown whole. Taller photos scroll. */
const TALLEST_WHOLE = 9 / 21
/** What a peek's caption and controls need. A narrower one is cropped to this. */
const NARROWEST_PEEK = 300

/** How large to draw a moment's media in a room. A tall photo comes out taller than the room. */
export function sizeToShow(moment: Moment, room: Size): Size {
  const ratio = trueRatio(moment.width, moment.height)
  const whole = Math.min(room.width, room.height * ratio)
  if (moment.kind === 'peek')
    return {
      width: Math.max(whole, Math.min(room.width, NARROWEST_PEEK)),
      height: whole / ratio,
    }
  const width = ratio < TALLEST_WHOLE ? room.width : whole
  return { width, height: width / ratio }
}
