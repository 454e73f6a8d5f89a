// What can be told of a received file before it is answered. Nothing here decodes a picture.
import { readAnimation } from './animation'
import { isCutOff } from './cut-off'
import { FileFault } from './faults'
import { readPhotoHeader } from './pixels'
import { type EncodePlan, planEncode, probeVideo, type Trim } from './probe'

/** An avatar may move: its first frame is used. */
export async function inspectPhoto(
  file: string,
  use: 'photo' | 'avatar' = 'photo'
): Promise<void> {
  const { format, pages = 1 } = await readPhotoHeader(file)
  if (use === 'photo' && pages > 1 && format !== 'heif')
    throw new FileFault('moving_picture')
  if (await isCutOff(file, format)) throw new FileFault('damaged_photo')
}

export async function inspectClip(file: string, trim: Trim): Promise<EncodePlan> {
  return planEncode((await readAnimation(file)) ?? (await probeVideo(file)), trim)
}
