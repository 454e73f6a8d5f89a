import { spawnSync } from 'node:child_process'
import { rmSync } from 'node:fs'
import { join } from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import Sqlite from 'better-sqlite3'
import { expect, test, vi } from 'vitest'
import {
  Client,
  clockClip,
  everyItem,
  outcome,
  PEEK,
  photo,
  range,
  readClock,
  SAMPLE_PASSWORD,
  sunriseClip,
  uploadForm,
} from '..'
import { startProcess, tempFolder } from '../real-process'
import { litestream, startCluster } from './cluster'

const inTime = (check) => vi.waitFor(check, { timeout: 180_000, interval: 20 })
const isEncoding = ({ pid }) =>
  spawnSync('pgrep', ['-P', `${pid}`, '-x', 'ffmpeg']).status === 0

test('a killed worker, an emptied Valkey and a stopped store lose nothing, and tics go on', async () => {
  const cluster = await startCluster()
  const server = await startProcess({ people: 1500, env: cluster.env })
  const [poster, viewer, ...givers] = server.people
  const [target, doomed] = [await poster.publish(photo), await poster.publish(photo)]
  const clip = await sunriseClip(1, 12)
  let [tics, over] = [0, false]
  const ticking = (async () => {
    for (; !over && tics < givers.length; await sleep(250))
      await givers[tics++].tic(target, 1)
  })()
  const expectWhole = async (pending) => {
    const peek = await poster.verdictOn(pending)
    expect(peek).toMatchObject({ status: 'live', durationSec: 12 })
    const { mediaKey } = await viewer.tic(peek, 4)
    await inTime(async () =>
      expect((await readClock(await viewer.download(mediaKey))).frames).toHaveLength(360)
    )
  }

  const interrupted = await poster.upload(clip, PEEK)
  const busy = await inTime(
    () => cluster.workers.find(isEncoding) ?? expect.unreachable()
  )
  await busy.stop('SIGKILL')
  await expectWhole(interrupted)

  await cluster.workers.find((worker) => worker !== busy).stop()
  const queued = await Promise.all([poster.upload(clip, PEEK), poster.upload(photo)])
  await cluster.valkey.stop()
  await cluster.valkey.start()
  await Promise.all(range(2).map(cluster.startWorker))
  await expectWhole(queued[0])
  expect(await poster.verdictOn(queued[1])).toMatchObject({ status: 'live' })

  const stranded = await poster.upload(clip, PEEK)
  await cluster.garage.stop('SIGTERM')
  const minute = sleep(60_000)
  expect(
    await outcome(poster, 'POST /moments', uploadForm(photo, { kind: 'photo' }))
  ).toMatchObject({ status: 503 })
  await poster.ok(`DELETE /moments/${doomed.id}`)
  await inTime(async () =>
    expect((await poster.ok('GET /health')).problems).toContainEqual(
      expect.objectContaining({ code: 'store_down' })
    )
  )
  await minute
  await cluster.garage.start()
  await expectWhole(stranded)

  over = true
  await ticking
  expect((await poster.moment(target)).totalTicMinutes).toBe(30 * tics)
  expect(await everyItem(poster, '/feed')).toHaveLength(5)
  expect(server.files().filter((file) => file.startsWith('media/'))).toEqual([])
})

test("with the API's data folder deleted, the documented restore brings everything back", async () => {
  const cluster = await startCluster()
  const server = await startProcess({ env: cluster.env })
  const copies = litestream(cluster.garage, server.DATA_DIR)
  const replicating = await copies.replicate()
  const [poster, giver] = [await Client.signUp(server.url, 'poster'), server.people[0]]
  server.people.push(poster)
  const moments = [
    await poster.publish(photo),
    await poster.publish(await clockClip(20), PEEK),
  ]
  for (const moment of moments) await giver.tic(moment, 2)
  const everything = () =>
    Promise.all(
      moments.flatMap((moment) => [
        poster.moment(moment),
        poster.ok(`GET /moments/${moment.id}/tics`),
        poster.download(moment.mediaKey).then((bytes) => bytes.toString('base64')),
      ])
    )
  const before = await everything()
  // Waits out the window of loss, by trying a restore elsewhere.
  await inTime(async () => {
    const trial = join(tempFolder(), 'trial.sqlite')
    await copies.restore('-o', trial)
    const counts =
      'SELECT (SELECT count(*) FROM tics) AS tics, (SELECT count(*) FROM upload_jobs) AS jobs'
    expect(new Sqlite(trial).prepare(counts).get()).toEqual({ tics: 2, jobs: 0 })
  })

  await Promise.all([server.stop('SIGKILL'), replicating.stop('SIGKILL')])
  rmSync(server.DATA_DIR, { recursive: true })
  await copies.restore()
  await server.start(cluster.env)
  expect(await everything()).toEqual(before)
  const credential = { login: 'poster', password: SAMPLE_PASSWORD }
  expect(
    (await poster.ok('POST /auth/session', { provider: 'password', credential })).user.id
  ).toBe(poster.id)
  expect(await poster.publish(photo)).toMatchObject({ status: 'live' })
})
