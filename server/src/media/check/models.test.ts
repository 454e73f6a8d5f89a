import * as tf from '@tensorflow/tfjs'
import '@tensorflow/tfjs-backend-wasm'
import { load } from 'nsfwjs'
import { pino } from 'pino'
import sharp from 'sharp'
import { afterAll, expect, test, vi } from 'vitest'
import { sandPhoto, scenePhoto } from '../../../dev/scenes'
import { startModels } from './checker'
import { AS_FRAME, FRAME_SIDE } from './frame'

const models = startModels(pino({ level: 'silent' }))
afterAll(() => models.destroy())

test.each([
  ['quick', 'MobileNetV2Mid'],
  ['careful', 'InceptionV3'],
])('the %s model scores as nsfwjs does with %s', async (model, name) => {
  vi.spyOn(console, 'info').mockReturnValue()
  tf.enableProdMode()
  await tf.setBackend('wasm')
  const reference = await load(name)
  const scores = []
  for (const picture of await Promise.all([sandPhoto(), scenePhoto(1), scenePhoto(2)])) {
    const frame = await sharp(picture).resize(AS_FRAME).removeAlpha().raw().toBuffer()
    const classes = await reference.classify(
      tf.tensor3d(new Float32Array(frame), [FRAME_SIDE, FRAME_SIDE, 3])
    )
    const chance = (wanted) => classes.find((it) => it.className === wanted).probability
    const score = await models.run({ model, frame })
    expect(score / (chance('Porn') + chance('Hentai'))).toBeCloseTo(1, 4)
    scores.push(score)
  }
  expect(new Set(scores).size).toBe(3)
})
