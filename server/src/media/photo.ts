import { rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { MAX_PHOTO_PIXELS } from '@moments/core'
import { encode as blurhash } from 'blurhash'
import sharp, { type ResizeOptions, type Sharp } from 'sharp'
import { FileFault } from '../moments/rejections'
import { heicAsPng } from './heic'
import { AVATAR, SOURCE, THUMB, WHOLE } from './keys'

// Every upload is a new file, so libvips's cache would only hold memory and open files.
sharp.cache(false)

export const PHOTO_SIDE = 1440
const THUMB_SIDE = 480
const AVATAR_SIDE = 320

/** What a card needs in order to hold its place before the picture arrives. */
export type Look = { width: number; height: number; placeholder: string }

const within = (side: number): ResizeOptions => ({
  width: side,
  height: side,
  fit: 'inside',
  withoutEnlargement: true,
})

/**
 * Decodes a folder's source once, to upright sRGB pixels, and removes it: nothing made from
 * bare pixels can carry a location or an embedded video.
 */
async function decodeSource(
  folder: string,
  size: ResizeOptions
): Promise<{ image: Sharp; width: number; height: number }> {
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
  const { data, info } = await sharp(input, {
    autoOrient: true,
    failOn: 'error',
    limitInputPixels: MAX_PHOTO_PIXELS,
  })
    .resize(size)
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(() => {
      throw new FileFault('damaged_photo')
    })
  await rm(source)
  const { width, height, channels } = info
  return { image: sharp(data, { raw: { width, height, channels } }), width, height }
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

/** Replaces a folder's source picture with a thumbnail and, for a photo, its feed size. */
export async function renderPicture(
  folder: string,
  kind: keyof typeof WHOLE
): Promise<Look> {
  const { image, width, height } = await decodeSource(folder, within(PHOTO_SIDE))
  const [placeholder] = await Promise.all([
    placeholderOf(image.clone()),
    saveJpeg(image.clone().resize(within(THUMB_SIDE)), join(folder, THUMB)),
    kind === 'photo' && saveJpeg(image, join(folder, WHOLE.photo)),
  ])
  return { width, height, placeholder }
}

export async function renderAvatar(folder: string): Promise<void> {
  const { image } = await decodeSource(folder, {
    width: AVATAR_SIDE,
    height: AVATAR_SIDE,
  })
  await saveJpeg(image, join(folder, AVATAR))
}
