// Finds a photo that ends too soon without decoding it, so that its sender is told at once.
import { readFile, stat } from 'node:fs/promises'
import { readBytes } from './file-bytes'

const JPEG_END = Buffer.from([0xff, 0xd9])
const START_OF_SCAN = 0xda
const MAX_BOXES = 100

/** The segments before the picture are stepped over: a thumbnail in one has an end of its own. */
function jpegIsCutOff(jpeg: Buffer): boolean {
  let at = 2
  while (at + 4 <= jpeg.length && jpeg[at] === 0xff && jpeg[at + 1] !== START_OF_SCAN)
    at += jpeg[at + 1] === 0xff ? 1 : 2 + jpeg.readUInt16BE(at + 2)
  return !jpeg.includes(JPEG_END, at)
}

/** A HEIC or AVIF is a row of boxes, each starting with its size. 1 means a 64-bit size follows. */
async function heifIsCutOff(file: string, length: number): Promise<boolean> {
  for (let end = 0, boxes = 0; end + 16 <= length && boxes < MAX_BOXES; boxes++) {
    const box = await readBytes(file, end, 16)
    const size = box.readUInt32BE()
    end +=
      size === 1 ? Math.max(16, Number(box.readBigUInt64BE(8))) : size || length - end
    // Some phones append data that is not a box, so only the picture's own box counts.
    if (box.toString('latin1', 4, 8) === 'mdat' && end > length) return true
  }
  return false
}

export async function isCutOff(file: string, format: string): Promise<boolean> {
  const { size } = await stat(file)
  if (format === 'heif') return heifIsCutOff(file, size)
  // Most files close with their end mark. One with more after it, as a motion photo has, is read.
  const tail = await readBytes(file, Math.max(0, size - 8), 8)
  if (format === 'jpeg')
    return !tail.subarray(-2).equals(JPEG_END) && jpegIsCutOff(await readFile(file))
  if (format === 'png')
    return !tail.includes('IEND') && !(await readFile(file)).includes('IEND')
  return false
}
