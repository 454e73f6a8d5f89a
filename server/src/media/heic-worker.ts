import { readFile } from 'node:fs/promises'
import decode from 'heic-decode'
import type { HeicPixels } from './heic'

/** A HEIC file is a row of boxes, each starting with its size. 1 means a 64-bit size follows. */
function isCutOff(heic: Buffer): boolean {
  let end = 0
  while (end + 16 <= heic.length) {
    const size = heic.readUInt32BE(end)
    const isPictureData = heic.toString('latin1', end + 4, end + 8) === 'mdat'
    end +=
      size === 1
        ? Math.max(16, Number(heic.readBigUInt64BE(end + 8)))
        : size || heic.length - end
    // Some phones append data that is not a box, so only the picture's own box counts.
    if (isPictureData && end > heic.length) return true
  }
  return false
}

export default async function decodeHeic(file: string): Promise<HeicPixels> {
  const buffer = await readFile(file)
  // The decoder would fill the missing tiles with black, without a word.
  if (isCutOff(buffer)) throw new Error('The file ends inside its picture data.')
  return decode({ buffer })
}
