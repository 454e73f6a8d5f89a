import { MAX_FILE, type MomentKind } from '@moments/core'
import { AppError } from '@/lib/server/http'

/** A photo or clip fresh from the camera or the library. */
export type Captured = {
  kind: MomentKind
  uri: string
  /** Null for a photo, and for a clip that this device cannot read. */
  seconds: number | null
}

/** Says at once what the server would say only after a long upload. */
export function refuseOversize(kind: MomentKind, bytes: number): void {
  if (bytes > MAX_FILE[kind].bytes) throw new AppError(MAX_FILE[kind].refusal)
}

export type UploadRequest = {
  method: 'POST' | 'PUT'
  url: string
  headers: Record<string, string>
  fields: Record<string, string>
  signal: AbortSignal
  onProgress: (fraction: number) => void
}
