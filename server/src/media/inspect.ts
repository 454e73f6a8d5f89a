// What can be told of a received file before it is answered. Nothing here decodes a picture.
import { keptPhotoSize } from '@moments/core'
import { readAnimation } from './animation'
import { isHeavy } from './budget'
import { isCutOff } from './cut-off'
import { FileFault } from './faults'
import { photoMegabytes, readPhotoHeader } from './pixels'
import { type EncodePlan, planEncode, probeVideo, type Trim } from './probe'

/** Says whether decoding it may have to wait for memory. An avatar may move: its first frame is used. */
export async function inspectPhoto(
  file: string,
  use: 'photo' | 'avatar' = 'photo'
): Promise<{ isHeavy: boolean }> {
  const photo = await readPhotoHeader(file)
  const { format, compression, width, height, pages = 1 } = photo
  if (use === 'photo' && pages > 1 && format !== 'heif')
    throw new FileFault('moving_picture')
  if (await isCutOff(file, format)) throw new FileFault('damaged_photo')
  const megabytes = photoMegabytes(photo, keptPhotoSize(width, height))
  return { isHeavy: compression === 'hevc' || isHeavy(megabytes) }
}

export async function inspectClip(file: string, trim: Trim): Promise<EncodePlan> {
  return planEncode((await readAnimation(file)) ?? (await probeVideo(file)), trim)
}
