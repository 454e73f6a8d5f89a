import type { PictureSize } from '@moments/core'
import sharp, { type Raw, type Region } from 'sharp'

import { AS_FRAME, FRAME_SIDE } from './frame'

/** The length of one view of a long picture. */
const viewLength = ({ width, height }: PictureSize): number =>
  2 * Math.max(FRAME_SIDE, Math.min(width, height))

/** Whether squeezing it into one frame would leave too little to see. */
export const isLong = (size: PictureSize): boolean =>
  Math.max(size.width, size.height) > viewLength(size)

/** The whole picture, or views along a long one, each overlapping half of the next. */
function viewsOf(size: PictureSize): Region[] {
  const whole = { left: 0, top: 0, width: size.width, height: size.height }
  if (!isLong(size)) return [whole]
  const [start, side] =
    size.width > size.height ? (['left', 'width'] as const) : (['top', 'height'] as const)
  const length = viewLength(size)
  const spare = size[side] - length
  const steps = Math.ceil(spare / (length / 2))
  return Array.from({ length: steps + 1 }, (_, step) => ({
    ...whole,
    [start]: Math.round((spare * step) / steps),
    [side]: length,
  }))
}

/** All of a picture, as the check sees it. */
export async function framesOfPicture(pixels: Buffer, raw: Raw): Promise<Buffer[]> {
  const frames: Buffer[] = []
  for (const view of viewsOf(raw))
    frames.push(
      await sharp(pixels, { raw }).extract(view).resize(AS_FRAME).raw().toBuffer()
    )
  return frames
}
