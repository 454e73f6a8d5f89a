import { rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { MAX_PHOTO_PIXELS } from '@moments/core'
import { encode as blurhash } from 'blurhash'
import sharp, { type Raw, type ResizeOptions, type Sharp } from 'sharp'
import { FRAME_SIDE } from './check/frame'
import { readCodedColour, toSrgb } from './coded-colour'
import { FileFault, refuseDamagedPhoto } from './faults'
import { heicAsPng } from './heic'
import { AVATAR, SOURCE, THUMB, WHOLE } from './keys'

// Every upload is a new file, so libvips's cache would only hold memory and open files.
sharp.cache(false)
// One thread a picture leaves cores for requests and the check.
sharp.concurrency(1)

export const PHOTO_SIDE = 1440
const THUMB_SIDE = 480
const AVATAR_SIDE = 320

/** What a card needs in order to hold its place before the picture arrives. */
export type PictureInfo = { width: number; height: number; placeholder: string }

const within = (side: number): ResizeOptions => ({
  width: side,
  height: side,
  fit: 'inside',
  withoutEnlargement: true,
})

type Source = { image: Sharp; shrinksOnLoad: boolean }

/** A folder's source, upright and opaque, if it is a photo within the limits. */
async function openSource(folder: string): Promise<Source> {
  const source = join(folder, SOURCE)
  const about = await sharp(source, { limitInputPixels: false })
    .metadata()
    .catch(({ message }: Error) => {
      throw new FileFault(
        /unsupported image format/.test(message) ? 'not_a_photo' : 'damaged_photo'
      )
    })
  if (!['jpeg', 'png', 'webp', 'heif'].includes(about.format))
    throw new FileFault('not_a_photo')
  if (about.width * about.height > MAX_PHOTO_PIXELS)
    throw new FileFault('too_many_pixels')

  const input =
    about.compression === 'hevc'
      ? await heicAsPng(source, about.icc, within(PHOTO_SIDE))
      : source
  // Many phones write JPEGs that draw a harmless warning, which the default would refuse.
  const image = sharp(input, {
    autoOrient: true,
    failOn: 'error',
    limitInputPixels: MAX_PHOTO_PIXELS,
  }).flatten({ background: 'white' })
  const colour = about.format === 'heif' && !about.icc && (await readCodedColour(source))
  if (colour) {
    const png = image
      .resize(within(PHOTO_SIDE))
      .toColourspace('rgb16')
      .png({ compressionLevel: 0 })
    return {
      image: sharp(await toSrgb(await png.toBuffer().catch(refuseDamagedPhoto), colour)),
      shrinksOnLoad: false,
    }
  }
  return { image, shrinksOnLoad: about.format === 'jpeg' && !about.isProgressive }
}

/** Bare sRGB pixels: nothing made from them can carry a location or an embedded video. */
async function decode(
  image: Sharp,
  size: ResizeOptions
): Promise<{ data: Buffer; raw: Raw }> {
  const { data, info } = await image
    .clone()
    .resize(size)
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(refuseDamagedPhoto)
  const { width, height, channels } = info
  return { data, raw: { width, height, channels } }
}

/** A picture as the check sees it. */
export async function frameOf(image: Sharp): Promise<Buffer> {
  return (await decode(image, { width: FRAME_SIDE, height: FRAME_SIDE, fit: 'fill' }))
    .data
}

async function saveJpeg(image: Sharp, path: string): Promise<void> {
  await writeFile(path, await image.jpeg({ quality: 82 }).toBuffer())
}

async function placeholderOf(image: Sharp): Promise<string> {
  const side = 16
  const pixels = await image
    .resize(side, side, { fit: 'fill' })
    .ensureAlpha()
    .raw()
    .toBuffer()
  return blurhash(new Uint8ClampedArray(pixels), side, side, 4, 3)
}

/**
 * Replaces a folder's source picture with a thumbnail and, for a photo, its feed size.
 * `onFrame` gets the check's frame as early as it can be had.
 */
export async function renderPicture(
  folder: string,
  kind: keyof typeof WHOLE,
  onFrame?: (frame: Buffer) => void
): Promise<PictureInfo> {
  const source = await openSource(folder)
  const early = onFrame && source.shrinksOnLoad
  const [{ data, raw }] = await Promise.all([
    decode(source.image, within(PHOTO_SIDE)),
    early && frameOf(source.image).then(onFrame),
  ])
  const image = (): Sharp => sharp(data, { raw })
  const [placeholder] = await Promise.all([
    placeholderOf(image()),
    onFrame && !early && frameOf(image()).then(onFrame),
    saveJpeg(image().resize(within(THUMB_SIDE)), join(folder, THUMB)),
    kind === 'photo' && saveJpeg(image(), join(folder, WHOLE.photo)),
    rm(join(folder, SOURCE)),
  ])
  return { width: raw.width, height: raw.height, placeholder }
}

export async function renderAvatar(folder: string): Promise<void> {
  const { image } = await openSource(folder)
  const { data, raw } = await decode(image, { width: AVATAR_SIDE, height: AVATAR_SIDE })
  await saveJpeg(sharp(data, { raw }), join(folder, AVATAR))
  await rm(join(folder, SOURCE))
}
