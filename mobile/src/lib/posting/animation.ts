import { SECOND } from '@moments/core'
import type { Bytes, Size } from './captured'

type Frames = Size & { delaysMs: number[] }

const textAt = (bytes: Uint8Array, at: number): string =>
  String.fromCharCode(...bytes.subarray(at, at + 4))

/** Little-endian. Past the end of a cut-off file it reads zeros. */
const numberAt = (bytes: Uint8Array, at: number, length = 1): number =>
  bytes.subarray(at, at + length).reduceRight((sum, byte) => sum * 256 + byte, 0)

const GIF = { extension: 0x21, timing: 0xf9, picture: 0x2c }

function gifFrames(bytes: Uint8Array): Frames {
  const paletteBytes = (flags: number): number => (flags & 0x80 ? 6 << (flags & 7) : 0)
  const delaysMs: number[] = []
  let delayMs = 0
  let at = 13 + paletteBytes(numberAt(bytes, 10))
  while (bytes[at] === GIF.extension || bytes[at] === GIF.picture) {
    if (bytes[at] === GIF.picture) {
      delaysMs.push(delayMs)
      at += 11 + paletteBytes(numberAt(bytes, at + 9))
    } else {
      if (bytes[at + 1] === GIF.timing) delayMs = 10 * numberAt(bytes, at + 4, 2)
      at += 2
    }
    while (bytes[at]) at += 1 + (bytes[at] ?? 0)
    at++
  }
  return { width: numberAt(bytes, 6, 2), height: numberAt(bytes, 8, 2), delaysMs }
}

function webpFrames(bytes: Uint8Array): Frames {
  const delaysMs: number[] = []
  for (let at = 12; at < bytes.length; ) {
    if (textAt(bytes, at) === 'ANMF') delaysMs.push(numberAt(bytes, at + 20, 3))
    const length = numberAt(bytes, at + 4, 4)
    at += 8 + length + (length % 2)
  }
  const [width, height] = [1 + numberAt(bytes, 24, 3), 1 + numberAt(bytes, 27, 3)]
  return { width, height, delaysMs }
}

/** Players show a frame with next to no delay for a tenth of a second. */
const shownMs = (delayMs: number): number => (delayMs <= 10 ? 100 : delayMs)

/** The size and length of a GIF or WebP that moves. Null for any other picture. */
export async function measureAnimation(
  file: Bytes
): Promise<(Size & { seconds: number }) | null> {
  const head = await file.read(0, Math.min(12, file.size))
  const isGif = textAt(head, 0) === 'GIF8'
  if (!isGif && textAt(head, 8) !== 'WEBP') return null
  const bytes = await file.read(0, file.size)
  const { delaysMs, ...size } = isGif ? gifFrames(bytes) : webpFrames(bytes)
  const totalMs = delaysMs.reduce((sum, delayMs) => sum + shownMs(delayMs), 0)
  return delaysMs.length > 1 ? { ...size, seconds: totalMs / SECOND } : null
}
