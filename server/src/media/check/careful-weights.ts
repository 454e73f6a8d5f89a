import { openSync, readSync } from 'node:fs'
import { type io, type Tensor, tensor, util } from '@tensorflow/tfjs-core'
import { checkFile } from './files'

/** Reads one named weight at a time from the model's file, which has a byte for each value. */
export function weightReader(
  manifest: io.WeightsManifestConfig
): (name: string) => Tensor {
  let end = 0
  const places = manifest
    .flatMap(({ weights }) => weights)
    .map((weight) => {
      const size = util.sizeFromShape(weight.shape)
      end += size
      return { ...weight, size, start: end - size }
    })
  const file = openSync(checkFile('careful.bin'), 'r')
  // The engine copies what it is given, so these serve every weight and leave no garbage.
  const bytes = new Uint8Array(Math.max(...places.map(({ size }) => size)))
  const values = new Float32Array(bytes.length)

  return (name) => {
    const place = places.find((weight) => weight.name === name)
    if (place?.quantization?.dtype !== 'uint8') throw new Error(`No bytes for ${name}.`)
    const { size, start, shape } = place
    const { scale = 1, min = 0 } = place.quantization
    if (readSync(file, bytes, 0, size, start) < size)
      throw new Error(`${name} is cut off.`)
    for (let at = 0; at < size; at++) values[at] = (bytes[at] as number) * scale + min
    return tensor(values.subarray(0, size), shape)
  }
}
