import { execFile } from 'node:child_process'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { onTestFinished } from 'vitest'
import { clusterProgram } from '../../../scripts/cluster-programs.mjs'
import { BUILT_SERVER, spawnServer } from '../../dev/process'
import { startGarage, startService, startValkey } from '../../dev/services'
import { packagePath } from '../../src/base/paths'
import { tempFolder } from '../real-process'

function untilTestEnds(service) {
  onTestFinished(() => service.stop('SIGKILL'))
  return service
}

export const startBucket = async () => untilTestEnds(await startGarage(tempFolder()))

/** Valkey, Garage and two workers, each in a folder of its own. `env` joins an API process to them. */
export async function startCluster() {
  const [garage, valkey] = [await startBucket(), untilTestEnds(await startValkey())]
  const env = { ...garage.env, ...valkey.env }
  async function startWorker() {
    const DATA_DIR = tempFolder()
    return untilTestEnds(
      await spawnServer({ ...env, DATA_DIR }, [BUILT_SERVER, 'worker'])
    )
  }
  return {
    garage,
    valkey,
    env,
    startWorker,
    workers: await Promise.all([startWorker(), startWorker()]),
  }
}

/** The commands of the documented recipe, with the shipped configuration. */
export function litestream({ env: bucket }, DATA_DIR) {
  const env = {
    ...bucket,
    DATA_DIR,
    DATABASE_BUCKET: 'database',
    AWS_EC2_METADATA_DISABLED: 'true',
  }
  const config = ['-config', packagePath('deploy/litestream.yml')]
  return {
    replicate: async () =>
      untilTestEnds(
        await startService(['litestream', 'replicate', ...config], undefined, env)
      ),
    restore: (...options) =>
      promisify(execFile)(
        clusterProgram('litestream'),
        ['restore', ...config, ...options, join(DATA_DIR, 'moments.sqlite')],
        { env }
      ),
  }
}
