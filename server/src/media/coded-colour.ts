// A HEIC or AVIF may name its colour space by H.273 numbers and carry no profile. sharp takes
// those pixels for sRGB, which dulls a Display P3 photo and turns an HDR one grey.
import { createReadStream } from 'node:fs'
import { buffer } from 'node:stream/consumers'
import { runTool, splitArgs } from './ffmpeg'
import { HDR_TO_LINEAR } from './video-colour'

export type CodedColour = { primaries: number; transfer: number }

/** The boxes that describe the picture come before it. */
const HEADER_BYTES = 64 * 1024
/** BT.2020, DCI-P3 and Display P3. */
const WIDE_PRIMARIES = [9, 11, 12]
/** PQ and HLG. */
const HDR_TRANSFERS = [16, 18]
const SRGB_TRANSFER = 13

/** The file's colour space, if it is wider than sRGB. */
export async function readCodedColour(file: string): Promise<CodedColour | null> {
  const header = await buffer(createReadStream(file, { end: HEADER_BYTES }))
  const box = header.subarray(0, -4).indexOf('colrnclx')
  if (box < 0) return null
  const primaries = header.readUInt16BE(box + 8)
  return WIDE_PRIMARIES.includes(primaries)
    ? { primaries, transfer: header.readUInt16BE(box + 10) }
    : null
}

/** Converts a PNG's pixels from that space to sRGB. */
export async function toSrgb(
  png: Buffer,
  { primaries, transfer }: CodedColour
): Promise<Buffer> {
  const hdr = HDR_TRANSFERS.includes(transfer)
  const filters = [
    'format=gbrp16le',
    `setparams=color_primaries=${primaries}:color_trc=${hdr ? transfer : SRGB_TRANSFER}`,
    ...(hdr ? [HDR_TO_LINEAR] : []),
    `zscale=p=bt709:t=${SRGB_TRANSFER},format=gbrp`,
  ]
  const chunks: Buffer[] = []
  await runTool(
    'ffmpeg',
    splitArgs(
      `-f png_pipe -i pipe:0 -vf ${filters} -c:v png -compression_level 0 -f image2pipe pipe:1`
    ),
    {
      input: [png],
      onOutput: (chunk) => chunks.push(chunk),
    }
  )
  return Buffer.concat(chunks)
}
