import { randomBytes } from 'node:crypto'
import { rmSync, writeFileSync } from 'node:fs'
import { request } from 'node:http'
import { join } from 'node:path'
import { expect, test } from 'vitest'
import { BUILT_SERVER } from '../dev/process'
import { packagePath } from '../src/base/paths'
import { clockClip, eventually, listen, outcome, PEEK, photo, range, uploadForm } from '.'
import { startProcess, tempFolder } from './real-process'

async function expectWorking({ people: [poster, giver] }) {
  expect(await giver.tic(await poster.publish(photo), 1)).toMatchObject({
    totalTicMinutes: 30,
  })
}

test('while the check worker keeps crashing nothing is approved, tics go on, and it recovers', async () => {
  const folder = tempFolder()
  const [trigger, saboteur] = [join(folder, 'crash'), join(folder, 'saboteur.cjs')]
  writeFileSync(
    saboteur,
    `if (!require('node:worker_threads').isMainThread)
       Float32Array = new Proxy(Float32Array, {
         construct: (type, args) =>
           require('node:fs').existsSync(${JSON.stringify(trigger)}) ? process.exit(1) : new type(...args),
       })`
  )
  const server = await startProcess({ env: { NODE_OPTIONS: `--require "${saboteur}"` } })
  const [poster, giver] = server.people
  const earlier = await poster.publish(photo)

  writeFileSync(trigger, '')
  const waiting = await poster.upload(photo)
  await eventually(() =>
    expect(server.output()).toMatch(/"attempts":2.*will be tried again/)
  )
  expect(await poster.moment(waiting)).toMatchObject({ status: 'pending' })
  expect(await giver.tic(earlier, 2)).toMatchObject({ totalTicMinutes: 60 })

  rmSync(trigger)
  expect(await poster.verdictOn(waiting)).toMatchObject({ status: 'live' })
})

test.each([1, 64])('the check runs on a machine with %i cores', async (cores) => {
  const pretender = `${tempFolder()}/cores.cjs`
  writeFileSync(
    pretender,
    `const os = require('node:os')
     const [cpu] = os.cpus()
     Object.assign(os, { cpus: () => Array(${cores}).fill(cpu), availableParallelism: () => ${cores} })
     require('node:module').syncBuiltinESMExports()`
  )
  await expectWorking(
    await startProcess({ env: { NODE_OPTIONS: `--require "${pretender}"` } })
  )
})

test('without ffmpeg a peek gets a clear error, and photos work', async () => {
  const server = await startProcess({
    env: { PATH: tempFolder() },
    command: [process.execPath, packagePath('dist/server/src/cli.js')],
  })
  expect(await server.people[0].ok('GET /health')).toMatchObject({
    status: 'degraded',
    problems: [{ code: 'video_unavailable', message: expect.stringContaining('ffmpeg') }],
  })
  await eventually(() => expect(server.output()).toContain('"code":"video_unavailable"'))
  const form = uploadForm(await clockClip(1), PEEK)
  expect(await outcome(server.people[0], 'POST /moments', form)).toMatchObject({
    status: 503,
    code: 'video_unavailable',
  })
  expect(server.files()).toEqual([])
  await expectWorking(server)
})

test('a failed disk write, of a file or of the database, is refused and loses nothing', async () => {
  const command = ['sh', '-c', 'ulimit -f 2000; exec "$@"', 'sh', BUILT_SERVER]
  const server = await startProcess({ people: 400, command })
  const [poster, ...givers] = server.people
  const refusal = { status: 503, code: 'storage_failed' }
  expect(
    await outcome(poster, 'POST /moments', uploadForm(randomBytes(5e6), PEEK))
  ).toMatchObject(refusal)
  expect(server.files()).toEqual([])

  const moment = await poster.publish(photo)
  const outcomes = []
  for (const giver of givers)
    outcomes.push(await outcome(giver, `POST /moments/${moment.id}/tics`, { level: 1 }))
  expect(outcomes.at(-1)).toMatchObject(refusal)
  const totalTicMinutes = 30 * outcomes.filter(({ status }) => status === 200).length
  expect((await givers[0].ok('GET /feed')).items).toMatchObject([{ totalTicMinutes }])

  await server.stop('SIGKILL')
  await server.start()
  expect(await poster.moment(moment)).toMatchObject({ totalTicMinutes })
  await expectWorking(server)
})

test('an abandoned upload leaves no file and no moment', async () => {
  const server = await startProcess()
  const [poster] = server.people
  const upload = request(`${server.url}/api/moments`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${poster.token}`,
      'content-type': 'multipart/form-data; boundary=b',
    },
  })
  upload.on('error', () => {})
  upload.write(
    '--b\r\nContent-Disposition: form-data; name="media"; filename="a"\r\n\r\n'
  )
  upload.write(randomBytes(1e6))
  await eventually(() => expect(server.files()).toHaveLength(1))
  upload.destroy()
  await eventually(() => expect(server.files()).toEqual([]))
  expect((await poster.ok('GET /feed')).items).toEqual([])
  await expectWorking(server)
})

test('a socket that never reads is closed, and others still hear', async () => {
  const server = await startProcess()
  const [poster, giver] = server.people
  const moments = await Promise.all(
    range(40).map(() => poster.publish(photo, { overlayText: '👨‍👩‍👧‍👦'.repeat(120) }))
  )
  const [deaf, attentive] = [await listen(giver), await listen(poster)]
  deaf.socket.pause()
  for (const round of range(500)) {
    deaf.socket.send(
      JSON.stringify({
        type: 'watch',
        momentIds: round % 2 ? [] : moments.map(({ id }) => id),
      })
    )
  }
  await eventually(() =>
    expect(server.output()).toContain('closed a socket that was not reading')
  )
  await giver.tic(moments[0], 1)
  expect(await attentive.heard('moment.expiresAt')).toHaveLength(1)
  deaf.socket.resume()
  expect(await deaf.closed).toBe(1013)
})
