import * as tf from '@tensorflow/tfjs'
import '@tensorflow/tfjs-backend-wasm'
import { load, type NSFWJS } from 'nsfwjs'
import type { CheckTask } from './checker'
import { FRAME_SIDE } from './frame'
import { type Verdict, verdictFor } from './verdict'

// nsfwjs announces each model on the console, which would break the log's JSON lines.
console.info = (): void => {}
tf.enableProdMode()
await tf.setBackend('wasm')

const quick = await load('MobileNetV2Mid')
let careful: NSFWJS | undefined

/** "Sexy" is left out: it fires on sportswear. */
async function score(model: NSFWJS, image: tf.Tensor3D): Promise<number> {
  return (await model.classify(image))
    .filter(({ className }) => className === 'Porn' || className === 'Hentai')
    .reduce((sum, { probability }) => sum + probability, 0)
}

export async function judge({ frame, thresholds }: CheckTask): Promise<Verdict> {
  const image = tf.tensor3d(new Float32Array(frame), [FRAME_SIDE, FRAME_SIDE, 3])
  const askCareful = async (): Promise<number> => {
    careful ??= await load('InceptionV3')
    return score(careful, image)
  }
  try {
    return await verdictFor(await score(quick, image), askCareful, thresholds)
  } finally {
    image.dispose()
  }
}
