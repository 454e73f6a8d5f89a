import type { MomentKind } from '@moments/core'
import type { Ref } from 'react'

/** What the server keeps of a peek. Recording more would only make the upload longer. */
export const RECORDING = { size: { width: 720, height: 1280 }, bitsPerSec: 4_000_000 }

/** What a viewfinder can do. Pictures and clips are given as URIs. */
export type CameraHandle = {
  takePhoto: () => Promise<string>
  /** Resolves when the recording ends, by `stop` or at the limit. */
  record: () => Promise<string>
  stop: () => void
}

export type CameraStatus = 'starting' | 'ready' | 'silent' | 'denied' | 'missing'

export type ViewfinderProps = {
  ref: Ref<CameraHandle>
  kind: MomentKind
  facing: 'back' | 'front'
  active: boolean
  /** `silent` is ready, but without a microphone. */
  onState: (state: CameraStatus) => void
}
