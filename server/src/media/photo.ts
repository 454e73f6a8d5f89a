import { keptPhotoSize, type PictureSize } from '@moments/core'
import { encode as blurhash } from 'blurhash'
import PQueue from 'p-queue'
import type { Sharp } from 'sharp'
import { withMemory } from './budget'
import { AS_FRAME } from './check/frame'
import { Judgement } from './check/judgement'
import { framesOfPicture, isLong } from './check/picture-frames'
import type { Verdict } from './check/verdict'
import { AVATAR, CARD, SOURCE, THUMB, WHOLE } from './keys'
import {
  decodePhoto,
  imageOf,
  type Photo,
  type Pixels,
  photoMegabytes,
  readPhotoHeader,
} from './pixels'
import { keepOnce, makeOnce, together, type Work } from './work'

const THUMB_SHARE = 1 / 3
const AVATAR_SIZE = { width: 320, height: 320 }
const CARD_WIDTH = 1080
const CARD_AVIF = { quality: 54, effort: 0, chromaSubsampling: '4:2:0' }

/** What a card needs in order to hold its place before the picture arrives. */
export type PictureInfo = PictureSize & { placeholder: string }

export const toJpeg = (image: Sharp): Promise<Buffer> =>
  image.jpeg({ quality: 82 }).toBuffer()

/** Two colours across and three down. Each more costs every card of every page two bytes. */
export const PLACEHOLDER_DETAIL = [2, 3] as const

async function placeholderOf(pixels: Pixels): Promise<string> {
  const side = 16
  const tiny = await imageOf(pixels)
    .resize(side, side, { fit: 'fill' })
    .ensureAlpha()
    .raw()
    .toBuffer()
  return blurhash(new Uint8ClampedArray(tiny), side, side, ...PLACEHOLDER_DETAIL)
}

/** Stores the thumbnail of a picture, and describes it. */
export async function describePicture(work: Work, pixels: Pixels): Promise<PictureInfo> {
  const { width, height } = pixels.raw
  const thumb = imageOf(pixels).resize(keptPhotoSize(width, height, THUMB_SHARE))
  const [placeholder] = await together([
    placeholderOf(pixels),
    toJpeg(thumb).then((jpeg) => keepOnce(work, THUMB, jpeg)),
  ])
  return { width, height, placeholder }
}

/** Lends `use` a stored photo, once there is memory to decode it at the size that `sizeOf` gives. */
export function withPhoto<Result>(
  { store, id, signal }: Work,
  name: string,
  sizeOf: (width: number, height: number) => PictureSize,
  use: (photo: Photo, size: PictureSize) => Promise<Result>
): Promise<Result> {
  return store.withFile(id, name, async (file) => {
    const photo = await readPhotoHeader(file)
    const size = sizeOf(photo.autoOrient.width, photo.autoOrient.height)
    return withMemory(photoMegabytes(photo, size), signal, () => use(photo, size))
  })
}

async function showPicture(judgement: Judgement, { data, raw }: Pixels): Promise<void> {
  judgement.add(...(await framesOfPicture(data, raw)))
}

/** The upload, or the file that an earlier run has made of it. */
const sourceOr = async ({ store, id }: Work, made: string): Promise<string> =>
  (await store.has(id, made)) ? made : SOURCE

/** A plain JPEG decodes quickly at a fraction of its size, so the check need not wait for the rest. */
const hasQuickPreview = (photo: Photo): boolean =>
  photo.format === 'jpeg' && !photo.isProgressive && !isLong(photo)

export async function publishPhoto(
  work: Work
): Promise<{ info: PictureInfo; verdict: Verdict }> {
  const { store, id, signal } = work
  const judgement = new Judgement(work.judge, signal)
  const name = await sourceOr(work, WHOLE.photo)
  const info = await withPhoto(work, name, keptPhotoSize, async (photo, size) => {
    const early = hasQuickPreview(photo)
    const [pixels] = await together([
      decodePhoto(photo, size, signal),
      early &&
        decodePhoto(photo, AS_FRAME, signal).then(({ data }) => judgement.add(data)),
    ])
    const [info, jpeg] = await together([
      describePicture(work, pixels),
      toJpeg(imageOf(pixels)),
      !early && showPicture(judgement, pixels),
    ])
    await keepOnce(work, WHOLE.photo, jpeg)
    return info
  })
  await store.remove(id, SOURCE)
  return { info, verdict: await judgement.verdict() }
}

export async function publishAvatar(work: Work): Promise<{ verdict: Verdict }> {
  const { store, id, signal } = work
  const judgement = new Judgement(work.judge, signal)
  const name = await sourceOr(work, AVATAR)
  await withPhoto(
    work,
    name,
    () => AVATAR_SIZE,
    async (photo, size) => {
      const pixels = await decodePhoto(photo, size, signal)
      await showPicture(judgement, pixels)
      await keepOnce(work, AVATAR, await toJpeg(imageOf(pixels)))
    }
  )
  await store.remove(id, SOURCE)
  return { verdict: await judgement.verdict() }
}

export async function remakePhotoThumb(work: Work): Promise<void> {
  await withPhoto(work, WHOLE.photo, keptPhotoSize, async (photo, size) =>
    describePicture(work, await decodePhoto(photo, size, work.signal))
  )
}

function cardSize(width: number, height: number): PictureSize {
  const scale = Math.min(1, CARD_WIDTH / width)
  return {
    width: Math.round(width * scale),
    height: Math.max(1, Math.round(height * scale)),
  }
}

/** Each takes a thread of the pool that also reads files, so a rush must not have them all. */
const cards = new PQueue({ concurrency: 2 })

export function makeCard(work: Work): Promise<void> {
  return cards.add(() =>
    makeOnce(work, CARD, (target) =>
      withPhoto(work, WHOLE.photo, cardSize, async (photo, size) =>
        imageOf(await decodePhoto(photo, size, work.signal))
          .avif(CARD_AVIF)
          .toFile(target)
      )
    )
  )
}
