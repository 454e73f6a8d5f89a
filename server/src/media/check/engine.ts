import { createRequire } from 'node:module'
import { availableParallelism } from 'node:os'
import type { Worker } from 'node:worker_threads'
import { BackendWasm, setThreadsCount } from '@tensorflow/tfjs-backend-wasm'
import {
  enableProdMode,
  registerBackend,
  removeBackend,
  setBackend,
} from '@tensorflow/tfjs-core'
import { checkFile } from './files'

/** The engine has eight threads ready, and would wait for ever on a ninth. */
const MAX_THREADS = 4

/**
 * Runs TensorFlow.js on half of the machine's cores. Its threaded WebAssembly works in Node, but
 * its own loader hands the threads their script as a browser would, and so this takes its place.
 */
export async function startEngine(): Promise<void> {
  const wasm = await createRequire(import.meta.url)(checkFile('engine.cjs'))({
    locateFile: (name: string): string =>
      checkFile(name.endsWith('.wasm') ? 'engine.wasm' : 'engine-thread.cjs'),
  })
  wasm.tfjs = {
    initWithThreadsCount: wasm._init_with_threads_count,
    getThreadsCount: wasm._get_threads_count,
    registerTensor: wasm._register_tensor,
    disposeData: wasm._dispose_data,
  }
  setThreadsCount(Math.min(MAX_THREADS, Math.ceil(availableParallelism() / 2)))
  enableProdMode()
  removeBackend('wasm')
  registerBackend('wasm', () => new BackendWasm(wasm))
  await setBackend('wasm')
  const spare: Worker[] = wasm.PThread.unusedWorkers.splice(0)
  await Promise.all(spare.map((thread) => thread.terminate()))
}
