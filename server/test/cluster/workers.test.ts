import { Redis } from 'ioredis'
import { expect, onTestFinished, test } from 'vitest'
import { BUILT_SERVER, spawnServer } from '../../dev/process'
import { startValkey } from '../../dev/services'
import { clockClip, eventually, listen, PEEK, photo, range, uploadForm } from '..'
import { wrapFfmpeg } from '../ffmpeg-wrapper'
import { startProcess, tempFolder } from '../real-process'
import { startBucket } from './cluster'

const clip = await clockClip(8)
const WAIT = 'while [ -s "$(dirname "$0")/encode" ]; do sleep 0.1; done'

/** Valkey and Garage. Each worker has one core, and an ffmpeg that can be made to wait. */
async function startServices() {
  const [garage, valkey] = [await startBucket(), await startValkey()]
  onTestFinished(() => valkey.stop())
  const env = { ...garage.env, ...valkey.env }
  const { set, PATH } = wrapFfmpeg()
  async function startWorker() {
    const command = ['taskset', '--cpu-list', '0', BUILT_SERVER, 'worker']
    const worker = await spawnServer({ ...env, PATH, DATA_DIR: tempFolder() }, command)
    onTestFinished(() => worker.stop('SIGKILL'))
    return worker
  }
  return { valkey, env, startWorker, setEncode: (lines) => set('encode', lines) }
}

const logged = (worker, { id }, message) =>
  worker
    .output()
    .split('\n')
    .filter((line) => line.includes(id) && line.includes('peekOpening'))
    .filter((line) => line.includes(message)).length
const problemsOf = async (client) =>
  (await client.ok('GET /health')).problems.map(({ message }) => message).join()

test('uploads wait for Valkey and for a worker, those from before the bucket too', async () => {
  const { valkey, env, startWorker } = await startServices()
  const broken = wrapFfmpeg()
  broken.set('encode', 'exit 1')
  const server = await startProcess({ env: { PATH: broken.PATH } })
  const [poster] = server.people
  const onDisk = await poster.upload(clip, PEEK)
  await Promise.all([server.stop(), valkey.stop()])

  // From here on, the API process could encode no upload if it tried.
  await server.start({ ...env, PATH: broken.PATH })
  const waiting = await poster.upload(photo)
  await poster.ok('PUT /me/avatar', uploadForm(photo))
  expect(await problemsOf(poster)).toContain('Valkey cannot be reached')
  await valkey.start()
  await eventually(async () => expect(await problemsOf(poster)).toContain('No worker'))
  expect((await poster.moment(waiting)).status).toBe('pending')

  const { heard } = await listen(poster)
  const worker = await startWorker()
  for (const moment of [onDisk, waiting]) {
    const { status, mediaKey } = await poster.verdictOn(moment)
    expect([status, (await poster.download(mediaKey)).length > 1000]).toEqual([
      'live',
      true,
    ])
  }
  await eventually(async () =>
    expect((await poster.ok('GET /me')).avatarKey).toBeTruthy()
  )
  expect((await heard('upload.progress')).some(({ percent }) => percent > 0)).toBe(true)

  await valkey.stop()
  expect(await Promise.all([worker.stop(), server.stop()])).toEqual([0, 0])
})

test('turns stay fair, and a delete, an emptied Valkey or a stop calls a task off', async () => {
  const { valkey, env, startWorker, setEncode } = await startServices()
  const [server, worker] = [await startProcess({ env }), await startWorker()]
  const [poster, stranger] = server.people
  setEncode(WAIT)
  const backlog = []
  for (const _ of range(3)) backlog.push(await poster.upload(clip, PEEK))
  const short = await stranger.upload(clip, PEEK)
  const untilLogged = (moment, message, times = 1) =>
    eventually(() =>
      expect(logged(worker, moment, message)).toBeGreaterThanOrEqual(times)
    )
  await untilLogged(short, 'began')
  await untilLogged(backlog[0], 'began')
  expect(logged(worker, backlog[1], 'began')).toBe(0)

  for (const { id } of backlog.toReversed()) await poster.ok(`DELETE /moments/${id}`)
  await untilLogged(backlog[0], 'called off')

  const client = new Redis(valkey.env.VALKEY_URL)
  await client.flushall().finally(() => client.disconnect())
  await untilLogged(short, 'called off')
  await untilLogged(short, 'began', 2)

  expect(await worker.stop()).toBe(0)
  setEncode('')
  await startWorker()
  expect(await stranger.verdictOn(short)).toMatchObject({
    status: 'live',
    durationSec: 8,
  })
})
