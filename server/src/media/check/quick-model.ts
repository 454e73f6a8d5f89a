import { readFileSync } from 'node:fs'
import { loadGraphModelSync } from '@tensorflow/tfjs-converter'
import { image, type Tensor, type Tensor4D } from '@tensorflow/tfjs-core'
import { checkFile } from './files'

const SIDE = 224

/** MobileNetV2Mid sees every frame, so it stays in memory. */
export function loadQuickModel(): (picture: Tensor4D) => Tensor {
  const model = loadGraphModelSync([
    JSON.parse(readFileSync(checkFile('quick.json'), 'utf8')),
    readFileSync(checkFile('quick.bin')).buffer,
  ])
  return (picture) =>
    model.predict(image.resizeBilinear(picture, [SIDE, SIDE], true)) as Tensor
}
