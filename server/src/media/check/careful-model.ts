// Loaded whole, InceptionV3 takes 300 MB. It is seldom asked, so here each layer reads its
// weights when its turn comes, and lets them go after it.
import { readFileSync } from 'node:fs'
import * as tf from '@tensorflow/tfjs-core'
import { weightReader } from './careful-weights'
import { checkFile } from './files'

/** A layer as Keras describes it. */
type Layer = {
  name: string
  class_name: keyof typeof STEPS
  inbound_nodes: [[name: string][]]
  config: {
    strides: [number, number]
    pool_size: [number, number]
    padding: 'same' | 'valid'
    activation: keyof typeof ACTIVATIONS
    axis: number
    epsilon: number
  }
}
type Inputs = [tf.Tensor4D, ...tf.Tensor4D[]]
type Weight = <Kind extends tf.Tensor>(name: string) => Kind
type Step = (inputs: Inputs, config: Layer['config'], weight: Weight) => tf.Tensor

const ACTIVATIONS = { relu: tf.relu<tf.Tensor>, softmax: tf.softmax<tf.Tensor> }

const STEPS = {
  Conv2D: ([x], { strides, padding }, weight) =>
    tf.conv2d(x, weight<tf.Tensor4D>('kernel'), strides, padding),
  BatchNormalization: ([x], { epsilon }, weight) =>
    tf.batchNorm(
      x,
      weight('moving_mean'),
      weight('moving_variance'),
      weight('beta'),
      undefined,
      epsilon
    ),
  Activation: ([x], { activation }) => ACTIVATIONS[activation](x),
  MaxPooling2D: ([x], { pool_size, strides, padding }) =>
    tf.maxPool(x, pool_size, strides, padding),
  AveragePooling2D: ([x], { pool_size, strides, padding }) =>
    tf.avgPool(x, pool_size, strides, padding),
  Concatenate: (inputs, { axis }) => tf.concat(inputs, axis),
  Flatten: ([x]) => tf.reshape(x, [1, -1]),
  Dropout: ([x]) => tf.clone(x),
  Dense: ([x], { activation }, weight) =>
    ACTIVATIONS[activation](tf.add(tf.matMul(x, weight('kernel')), weight('bias'))),
} satisfies Record<string, Step>

const inputsOf = (layer: Layer): string[] => layer.inbound_nodes[0].map(([name]) => name)

export function loadCarefulModel(): (picture: tf.Tensor4D) => tf.Tensor {
  const model = JSON.parse(readFileSync(checkFile('careful.json'), 'utf8'))
  const [first, ...layers]: [Layer, ...Layer[]] =
    model.modelTopology.model_config.config.layers
  const readWeight = weightReader(model.weightsManifest)
  const lastToNeed = new Map(
    layers.flatMap((layer) => inputsOf(layer).map((name) => [name, layer]))
  )

  return (picture) => {
    let latest: tf.Tensor = picture
    const outputs = new Map([[first.name, latest]])
    for (const layer of layers) {
      const inputs = inputsOf(layer).map((name) => outputs.get(name)) as Inputs
      const weight = ((name) => readWeight(`${layer.name}/${name}`)) as Weight
      latest = tf.tidy(() => STEPS[layer.class_name](inputs, layer.config, weight))
      outputs.set(layer.name, latest)
      for (const name of inputsOf(layer))
        if (lastToNeed.get(name) === layer) outputs.get(name)?.dispose()
    }
    return latest
  }
}
