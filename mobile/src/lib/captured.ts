import type { MomentKind } from '@moments/core'

/** A photo or clip fresh from the camera or the library. */
export type Captured = {
  kind: MomentKind
  uri: string
  /** Null for a photo, and for a clip that this device cannot read. */
  seconds: number | null
}

export type UploadRequest = {
  method: 'POST' | 'PUT'
  url: string
  headers: Record<string, string>
  fields: Record<string, string>
  signal: AbortSignal
  onProgress: (fraction: number) => void
}
