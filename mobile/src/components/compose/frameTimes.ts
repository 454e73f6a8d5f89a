const FRAMES = 7
/** Enough for a strip 60 points high on a dense screen. */
export const FRAME_PIXELS = 180

export type StripProps = { uri: string; length: number }

/** The middle of each of the strip's equal parts. */
export const frameTimes = (length: number): number[] =>
  Array.from({ length: FRAMES }, (_, index) => ((index + 0.5) * length) / FRAMES)
