// Real Valkey and Garage servers on loopback, for the cluster tests and the benchmark.
import { execFile, spawn } from 'node:child_process'
import { randomBytes } from 'node:crypto'
import { once } from 'node:events'
import { writeFileSync } from 'node:fs'
import { type AddressInfo, connect, createServer } from 'node:net'
import { join } from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import { promisify } from 'node:util'
import { clusterProgram } from '../../scripts/cluster-programs.mjs'

export type Service = {
  start: () => Promise<void>
  stop: (signal?: NodeJS.Signals) => Promise<void>
}

export async function freePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1')
  await once(server, 'listening')
  const { port } = server.address() as AddressInfo
  await once(server.close(), 'close')
  return port
}

function isListening(port: number): Promise<boolean> {
  const socket = connect(port, '127.0.0.1')
  return once(socket, 'connect')
    .then(
      () => true,
      () => false
    )
    .finally(() => socket.destroy())
}

/** Starts a program with no environment but the one given, and waits for its port if it has one. */
export async function startService(
  [name = '', ...args]: string[],
  port?: number,
  env: Record<string, string> = {}
): Promise<Service> {
  const service: Service = {
    stop: async () => {},
    async start() {
      const child = spawn(clusterProgram(name), args, { env })
      const exited = once(child, 'close')
      let output = ''
      for (const stream of [child.stdout, child.stderr])
        stream.on('data', (chunk) => {
          output = (output + chunk).slice(-4000)
        })
      service.stop = async (signal = 'SIGKILL') => {
        child.kill(signal)
        await exited
      }
      for (let tries = 0; port && !(await isListening(port)); tries++) {
        if (child.exitCode !== null || tries > 1200)
          throw new Error(`${name} did not start: ${output}`)
        await sleep(50)
      }
    },
  }
  await service.start()
  return service
}

/** It keeps nothing on disk, so a restart empties it. `env` is the settings that point at it. */
export async function startValkey(): Promise<Service & { env: Record<string, string> }> {
  const port = await freePort()
  const service = await startService(
    ['valkey-server', '--bind', '127.0.0.1', '--port', `${port}`, '--save', ''],
    port
  )
  return Object.assign(service, { env: { VALKEY_URL: `redis://127.0.0.1:${port}` } })
}

/** With the buckets `media` and `database`. `env` is the settings that point at the first. */
export async function startGarage(
  folder: string
): Promise<Service & { env: Record<string, string> }> {
  const [port, rpcPort] = [await freePort(), await freePort()]
  const hex = (bytes: number): string => randomBytes(bytes).toString('hex')
  const config = join(folder, 'garage.toml')
  writeFileSync(
    config,
    `metadata_dir = "${folder}/meta"
data_dir = "${folder}/data"
db_engine = "sqlite"
replication_factor = 1
rpc_bind_addr = "127.0.0.1:${rpcPort}"
rpc_public_addr = "127.0.0.1:${rpcPort}"
rpc_secret = "${hex(32)}"
[s3_api]
s3_region = "garage"
api_bind_addr = "127.0.0.1:${port}"`
  )
  const service = await startService(['garage', '-c', config, 'server'], port)
  const garage = async (words: string): Promise<string> =>
    (
      await promisify(execFile)(clusterProgram('garage'), [
        '-c',
        config,
        ...words.split(' '),
      ])
    ).stdout
  const [node] = (await garage('node id -q')).split('@')
  const [key, secret] = [`GK${hex(12)}`, hex(32)]
  await garage(`layout assign -z here -c 10G ${node}`)
  await garage('layout apply --version 1')
  await garage(`key import --yes ${key} ${secret}`)
  for (const bucket of ['media', 'database']) {
    await garage(`bucket create ${bucket}`)
    await garage(`bucket allow --read --write ${bucket} --key ${key}`)
  }
  const S3_ORIGIN = `http://127.0.0.1:${port}`
  const env = {
    S3_ORIGIN,
    S3_URL: `${S3_ORIGIN}/media`,
    S3_REGION: 'garage',
    S3_ACCESS_KEY_ID: key,
    S3_SECRET_ACCESS_KEY: secret,
  }
  return Object.assign(service, { env })
}
