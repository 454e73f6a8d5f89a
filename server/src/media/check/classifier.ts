import * as tf from '@tensorflow/tfjs'
import '@tensorflow/tfjs-backend-wasm'
import { load } from 'nsfwjs'
import { workerData } from 'piscina'
import { FRAME_SIDE } from './frame'

// nsfwjs announces each model on the console, which would break the log's JSON lines.
console.info = (): void => {}
tf.enableProdMode()
await tf.setBackend('wasm')

const model = await load(workerData)

/** "Sexy" is left out: it fires on sportswear. */
export async function score(frame: Uint8Array): Promise<number> {
  const image = tf.tensor3d(new Float32Array(frame), [FRAME_SIDE, FRAME_SIDE, 3])
  return (await model.classify(image).finally(() => image.dispose()))
    .filter(({ className }) => className === 'Porn' || className === 'Hentai')
    .reduce((sum, { probability }) => sum + probability, 0)
}
