import { crc32, deflateSync } from 'node:zlib'
import { SECOND } from '@moments/core'
import { Piscina } from 'piscina'
import sharp, { type ResizeOptions } from 'sharp'
import { packagePath } from '../base/paths'
import { FileFault } from './faults'

export type HeicPixels = { width: number; height: number; data: Uint8ClampedArray }

/** The decoder holds hundreds of megabytes, so it ends when idle. */
const decoder = new Piscina<string, HeicPixels | null>({
  filename: packagePath('dist/server/src/heic-worker.js'),
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: 2 * SECOND,
})

/** sharp can convert pixels to a profile, but cannot label pixels that are already in one. */
function withProfile(png: Buffer, profile: Buffer): Buffer {
  const afterHeader = 33
  const body = Buffer.concat([Buffer.from('iCCPicc\0\0'), deflateSync(profile)])
  const chunk = Buffer.alloc(body.length + 8)
  chunk.writeUInt32BE(body.length - 4)
  body.copy(chunk, 4)
  chunk.writeUInt32BE(crc32(body), body.length + 4)
  return Buffer.concat([png.subarray(0, afterHeader), chunk, png.subarray(afterHeader)])
}

/** The decoder drops the colour profile, which would dull Display P3 photos, so it is put back. */
export async function heicAsPng(
  file: string,
  profile: Buffer | undefined,
  size: ResizeOptions,
  signal: AbortSignal
): Promise<Buffer> {
  const pixels = await decoder.run(file, { signal })
  if (!pixels) throw new FileFault('damaged_photo')
  const { data, width, height } = pixels
  const png = await sharp(data, { raw: { width, height, channels: 4 } })
    .resize(size)
    .png({ compressionLevel: 0 })
    .toBuffer()
  return profile ? withProfile(png, profile) : png
}
