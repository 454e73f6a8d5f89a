// Writes the files that the content check reads as it runs. nsfwjs ships its models as scripts
// full of base64, which would stay in memory beside the weights.
import { copyFileSync, mkdirSync, writeFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import { join } from 'node:path'
import { InceptionV3Model } from 'nsfwjs/models/inception_v3'
import { MobileNetV2MidModel } from 'nsfwjs/models/mobilenet_v2_mid'

const require = createRequire(import.meta.url)
const ENGINE = '@tensorflow/tfjs-backend-wasm/wasm-out/tfjs-backend-wasm-threaded-simd'

const MODELS = { quick: MobileNetV2MidModel, careful: InceptionV3Model }

/** @param {string} folder @returns {Promise<void>} */
export default async function writeCheckFiles(folder) {
  mkdirSync(folder, { recursive: true })
  for (const [name, { modelJson, weightBundles }] of Object.entries(MODELS)) {
    const shards = await Promise.all(weightBundles.map((load) => load()))
    const weights = shards.map((shard) => Buffer.from(shard.default, 'base64'))
    writeFileSync(join(folder, `${name}.bin`), Buffer.concat(weights))
    writeFileSync(
      join(folder, `${name}.json`),
      JSON.stringify((await modelJson()).default)
    )
  }
  copyFileSync(
    join(require.resolve('nsfwjs'), '../../../LICENSE'),
    join(folder, 'nsfwjs-LICENSE')
  )

  copyFileSync(require.resolve(`${ENGINE}.js`), join(folder, 'engine.cjs'))
  copyFileSync(require.resolve(`${ENGINE}.wasm`), join(folder, 'engine.wasm'))
  const threadScript = require(`${ENGINE}.worker.js`).wasmWorkerContents
  writeFileSync(join(folder, 'engine-thread.cjs'), threadScript.replaceAll('\n', '\\n'))
}
