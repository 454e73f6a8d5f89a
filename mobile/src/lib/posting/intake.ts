import { MAX_PEEK_SEC, type MomentKind, roundDuration } from '@moments/core'
import { measureAnimation } from './animation'
import { type Captured, refuseOversize, type Size, type Trim } from './captured'
import { dropCapture, keepDraftFile, openBytes } from './files'
import { shrinkPhoto } from './shrink'

/** A draft's file, and what this device could learn about it. */
export type DraftMedia = {
  kind: MomentKind
  file: string
  seconds: number | null
  size: Size | null
  /** A peek made from a GIF or WebP, which is shown as a picture until it is converted. */
  isAnimation: boolean
  trim: Trim | null
}

type Facts = Omit<DraftMedia, 'file' | 'trim'> & { uri: string }

/** Replaces a photo with a small copy. One that this device cannot decode stays as it is. */
export async function lightenPhoto(uri: string): Promise<Pick<Facts, 'uri' | 'size'>> {
  const small = await shrinkPhoto(uri).catch(() => null)
  if (!small) return { uri, size: null }
  dropCapture(uri)
  return { uri: small.uri, size: { width: small.width, height: small.height } }
}

async function inspect(captured: Captured): Promise<Facts> {
  const { kind, uri } = captured
  const bytes = await openBytes(uri)
  const measured = await (kind === 'photo'
    ? measureAnimation(bytes)
    : import('./clips').then(({ measureClip }) => measureClip(bytes))
  ).catch(() => null)
  if (measured) {
    const { seconds, ...size } = measured
    return { kind: 'peek', uri, seconds, size, isAnimation: kind === 'photo' }
  }
  const lighter = kind === 'photo' && (await lightenPhoto(uri))
  return { ...captured, size: null, isAnimation: false, ...lighter }
}

/** Makes a capture into a draft's file, and leaves no other copy of it behind. */
export async function takeIn(id: string, captured: Captured): Promise<DraftMedia> {
  const { uri, ...facts } = await inspect(captured)
  try {
    const isTooLong = roundDuration(facts.seconds ?? 0) > MAX_PEEK_SEC
    // Only the kept part of a long clip is sent, and that is weighed once it is cut.
    if (!isTooLong) refuseOversize(facts.kind, (await openBytes(uri)).size)
    const trim = isTooLong ? { startSec: 0, endSec: MAX_PEEK_SEC } : null
    return { ...facts, trim, file: await keepDraftFile(id, uri) }
  } finally {
    dropCapture(uri)
  }
}
