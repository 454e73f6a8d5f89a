import { MAX_PHOTO_PIXELS, type PictureSize } from '@moments/core'
import sharp, { type Metadata, type Raw, type ResizeOptions, type Sharp } from 'sharp'
import { readCodedColour, toSrgb } from './coded-colour'
import { blameDamage, FileFault } from './faults'
import { heicAsPng } from './heic'

// Every upload is a new file, so libvips's cache would only hold memory and open files.
sharp.cache(false)
// One thread a picture leaves cores for requests and the check.
sharp.concurrency(1)

/** Bare sRGB pixels: nothing made from them can carry a location or an embedded video. */
export type Pixels = { data: Buffer; raw: Raw }
export type Photo = Metadata & { file: string }

export const imageOf = ({ data, raw }: Pixels): Sharp => sharp(data, { raw })

/** What a file's header says, if it is a photo within the limits. */
export async function readPhotoHeader(file: string): Promise<Photo> {
  const about = await sharp(file, { limitInputPixels: false })
    .metadata()
    .catch((error: Error) => {
      if (/unsupported image format/.test(error.message))
        throw new FileFault('not_a_photo')
      return blameDamage(error)
    })
  if (!['jpeg', 'png', 'webp', 'gif', 'heif'].includes(about.format))
    throw new FileFault('not_a_photo')
  if (about.width * about.height > MAX_PHOTO_PIXELS)
    throw new FileFault('too_many_pixels')
  return { ...about, file }
}

/** What a decoder holds for each pixel. A plain JPEG or PNG passes through a few rows at a time. */
function bytesHeld({
  format,
  isProgressive,
  channels,
  chromaSubsampling,
}: Photo): number {
  if (format === 'heif') return 24
  if (format === 'webp' || format === 'gif') return 8
  if (!isProgressive) return 0.25
  return chromaSubsampling === '4:2:0' ? 3 : channels * 2
}

/** The memory that decoding a photo to this size, and working on the result, takes. */
export function photoMegabytes(photo: Photo, { width, height }: PictureSize): number {
  return 16 + (photo.width * photo.height * bytesHeld(photo) + width * height * 12) / 1e6
}

/** Upright and opaque, at exactly this size, by default cropped about the centre if its shape differs. */
export async function decodePhoto(
  photo: Photo,
  size: PictureSize & ResizeOptions,
  signal: AbortSignal
): Promise<Pixels> {
  const { file, format, compression, icc } = photo
  const input = compression === 'hevc' ? await heicAsPng(file, icc, size, signal) : file
  // Many phones write JPEGs that draw a harmless warning, which the default would refuse.
  let image = sharp(input, {
    autoOrient: true,
    failOn: 'error',
    limitInputPixels: MAX_PHOTO_PIXELS,
  })
    .flatten({ background: 'white' })
    .resize(size)
  const colour = format === 'heif' && !icc && (await readCodedColour(file))
  if (colour) {
    const png = image.toColourspace('rgb16').png({ compressionLevel: 0 })
    image = sharp(await toSrgb(await png.toBuffer().catch(blameDamage), colour))
  }
  const { data, info } = await image
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(blameDamage)
  const { width, height, channels } = info
  return { data, raw: { width, height, channels } }
}
