export type PictureSize = { width: number; height: number }

const LONG_SIDE = 1440
/** The text of a tall screenshot can still be read at this width. */
const SHORT_SIDE = 1080
const MAX_PIXELS = 12_000_000
/** The longest side that WebP, and most phones' graphics chips, can hold. */
const MAX_SIDE = 16_383

/** The size at which a photo is kept. With a `share`, every limit is that much smaller. */
export function keptPhotoSize(width: number, height: number, share = 1): PictureSize {
  const [short, long] = [Math.min(width, height), Math.max(width, height)]
  const wanted = Math.max(LONG_SIDE / long, SHORT_SIDE / short)
  const allowed = Math.min(Math.sqrt(MAX_PIXELS / (short * long)), MAX_SIDE / long)
  const scale = Math.min(1, share * Math.min(wanted, allowed))
  const scaled = (side: number): number => Math.max(1, Math.round(side * scale))
  return { width: scaled(width), height: scaled(height) }
}
