import { MAX_FILE, type MomentKind } from '@moments/core'
import { AppError } from '@/lib/server/http'

/** A photo or clip fresh from the camera or the library. */
export type Captured = {
  kind: MomentKind
  uri: string
  /** Null for a photo, and for a clip that this device cannot read. */
  seconds: number | null
}

export type Size = { width: number; height: number }
export type Trim = { startSec: number; endSec: number }

/** A file that is read piece by piece, so that a long clip is never in memory. */
export type Bytes = {
  size: number
  read: (start: number, end: number) => Promise<Uint8Array>
}
export type WriteAt = (data: Uint8Array<ArrayBuffer>, position: number) => void

/** After the server's own pass, a higher figure shows no more. */
export const PHOTO_QUALITY = 0.85

/** Says at once what the server would say only after a long upload. */
export function refuseOversize(kind: MomentKind, bytes: number): void {
  if (bytes > MAX_FILE[kind].bytes) throw new AppError(MAX_FILE[kind].refusal, 413)
}

export function refuseMissingFile(): never {
  throw new AppError("This device has cleared the draft's file.", 410)
}
