import { div, type Tensor4D, tensor4d, tidy } from '@tensorflow/tfjs-core'
import { loadCarefulModel } from './careful-model'
import { startEngine } from './engine'
import { FRAME_SIDE } from './frame'
import { loadQuickModel } from './quick-model'

await startEngine()
const MODELS = { quick: loadQuickModel(), careful: loadCarefulModel() }

export type Question = { model: keyof typeof MODELS; frame: Uint8Array }
type Chances = [
  drawing: number,
  hentai: number,
  neutral: number,
  porn: number,
  sexy: number,
]

/** "Sexy" is left out: it fires on sportswear. */
export function score({ model, frame }: Question): number {
  return tidy(() => {
    const pixels = tensor4d(new Float32Array(frame), [1, FRAME_SIDE, FRAME_SIDE, 3])
    const answer = MODELS[model](div<Tensor4D>(pixels, 255))
    const [[, hentai, , porn]] = answer.arraySync() as [Chances]
    return hentai + porn
  })
}

// The first run lays out the weights and takes several times as long. No upload need wait for it.
score({ model: 'quick', frame: new Uint8Array(FRAME_SIDE * FRAME_SIDE * 3) })
