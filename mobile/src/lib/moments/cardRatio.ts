/** A card and its smiley fit on one screen. The feed crops beyond these; Moment detail does not. */
const TALLEST = 3 / 4
const WIDEST = 1.91

/** Width over height. Square until the server has measured it. */
export const trueRatio = (width: number | null, height: number | null): number =>
  width && height ? width / height : 1

export function cardRatio(width: number | null, height: number | null): number {
  return Math.min(WIDEST, Math.max(TALLEST, trueRatio(width, height)))
}
