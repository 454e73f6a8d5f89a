import type { MomentKind } from '@moments/core'

export type Size = { width: number; height: number }

/** A phone's screenshot is still shown whole. Taller photos scroll. */
const TALLEST_WHOLE = 9 / 21

/** How wide to draw media of this ratio in a room: whole if it can be made out, else edge to edge. */
export function widthToShow(kind: MomentKind, ratio: number, room: Size): number {
  const scrolls = kind === 'photo' && ratio < TALLEST_WHOLE
  return scrolls ? room.width : Math.min(room.width, room.height * ratio)
}
