import type { MomentKind } from '@moments/core'
import type { Ref } from 'react'

/** What a viewfinder can do. Pictures and clips are given as URIs. */
export type Lens = {
  takePhoto: () => Promise<string>
  /** Settles when the recording ends, by `stop` or at the limit. */
  record: () => Promise<string>
  stop: () => void
}

export type LensState = 'starting' | 'ready' | 'silent' | 'denied' | 'missing'

export type ViewfinderProps = {
  ref: Ref<Lens>
  kind: MomentKind
  facing: 'back' | 'front'
  active: boolean
  /** `silent` is ready, but without a microphone. */
  onState: (state: LensState) => void
}
