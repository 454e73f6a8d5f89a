// Copies that leave the app: a saved peek, and a photo or peek for a story.
import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { keptPhotoSize, type MomentKind, type PictureSize } from '@moments/core'
import PQueue from 'p-queue'
import { withMemoryForLong } from './budget'
import { drawLettering, type Lettering } from './caption'
import { cutName, WHOLE } from './keys'
import { toJpeg, withPhoto } from './photo'
import { decodePhoto, imageOf } from './pixels'
import { cutPeek, encodingMegabytes, overlayPeek } from './video'
import { makeOnce, type Work } from './work'

export type Copy = Lettering & {
  /** "<use>-<anything>". A new copy replaces the earlier ones for the same use. */
  name: string
  kind: MomentKind
  size: PictureSize
  /** The freeze point at which a peek's copy ends, or null for all of it. */
  seconds: number | null
}

/** One at a time, so that a row of saves does not hold up the rest of a live peek. */
const peekCopies = new PQueue({ concurrency: 1 })

async function copyPhoto(work: Work, copy: Copy, target: string): Promise<void> {
  const sizeOf = (): PictureSize => keptPhotoSize(copy.size.width, copy.size.height)
  await withPhoto(work, WHOLE.photo, sizeOf, async (photo, size) => {
    const image = imageOf(await decodePhoto(photo, size, work.signal))
    const input = await drawLettering(copy, size)
    await writeFile(target, await toJpeg(image.composite([{ input }])))
  })
}

async function copyPeek(
  { store, id, signal }: Work,
  copy: Copy,
  target: string,
  folder: string
): Promise<void> {
  const { seconds, size } = copy
  const [overlay, cut] = [join(folder, 'lettering.png'), join(folder, 'cut.mp4')]
  await writeFile(overlay, await drawLettering(copy, size))
  const isStored = seconds !== null && (await store.has(id, cutName(seconds)))
  await store.withFile(id, isStored ? cutName(seconds) : WHOLE.peek, async (peek) => {
    const mustCut = seconds !== null && !isStored
    if (mustCut) await cutPeek(peek, cut, seconds, signal)
    await withMemoryForLong(encodingMegabytes(size.width * size.height), signal, () =>
      overlayPeek(mustCut ? cut : peek, overlay, target, signal)
    )
  })
}

export async function makeCopy(work: Work, copy: Copy): Promise<void> {
  const { store, id } = work
  await makeOnce(work, copy.name, (target, folder) =>
    copy.kind === 'photo'
      ? copyPhoto(work, copy, target)
      : peekCopies.add(() => copyPeek(work, copy, target, folder))
  )
  const use = copy.name.replace(/-.*/, '-')
  for (const name of await store.list(id))
    if (name.startsWith(use) && name !== copy.name) await store.remove(id, name)
}
