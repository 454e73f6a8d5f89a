// The upload path of the real process, while its tools, disk and clock misbehave.
import { once } from 'node:events'
import { readFileSync, rmSync, writeFileSync } from 'node:fs'
import { request } from 'node:http'
import { join } from 'node:path'
import { json } from 'node:stream/consumers'
import { HOUR } from '@moments/core'
import { expect, onTestFinished, test } from 'vitest'
import { announce, beginUpload, claim, sendChunk } from '../../../dev/resumable'
import { clockClip, eventually, outcome, PEEK, photo, uploadForm } from '../../../test'
import { wrapFfmpeg } from '../../../test/ffmpeg-wrapper'
import { startProcess } from '../../../test/real-process'
import { Db, databaseFile } from '../../base/db'
import { mediaFolder } from '../../media/store/disk'
import { MAX_FAILURES } from './process'

const clip = await clockClip(8)

/** A server whose ffmpeg, free space and clock each follow a file that `set` writes. */
async function startOnBadDay() {
  const { folder, set, PATH } = wrapFfmpeg()
  writeFileSync(
    join(folder, 'preload.cjs'),
    `const fs = require('node:fs')
     const given = (name) => Number(fs.readFileSync(__dirname + '/' + name, 'utf8'))
     const now = Date.now
     Date.now = () => now() + given('clock')
     fs.statfsSync = () => ({ bavail: given('freeMb'), blocks: 1e6, bsize: 2 ** 20 })
     require('node:module').syncBuiltinESMExports()`
  )
  set('clock', 0)
  set('freeMb', 100_000)
  const server = await startProcess({
    env: {
      PATH,
      NODE_OPTIONS: `--require "${folder}/preload.cjs"`,
    },
  })
  const db = new Db(databaseFile(server.DATA_DIR))
  onTestFinished(() => db.close())
  const failures = () => db.value('SELECT failures FROM upload_jobs')
  return { server, poster: server.people[0], db, set, failures }
}

const FAIL = 'echo "Flux capacitor is not calibrated" >&2; exit 1'

test('a clip outlasts an ffmpeg that fails strangely, then is killed, and a clock set back', async () => {
  const { poster, db, set, failures } = await startOnBadDay()
  set('encode', FAIL)
  const pending = await poster.upload(clip, PEEK)
  await eventually(() => expect(failures()).toBeGreaterThan(1))
  set('encode', 'kill -9 $$')
  const before = failures()
  await eventually(() => expect(failures()).toBeGreaterThan(before))
  expect(await poster.moment(pending)).toMatchObject({ status: 'pending' })

  set('encode', '')
  set('clock', -HOUR)
  expect(await poster.verdictOn(pending)).toMatchObject({
    status: 'live',
    durationSec: 8,
  })
  await eventually(() => expect(db.all('SELECT * FROM upload_jobs')).toEqual([]))
})

test('"moments retry-uploads" publishes what was set aside, and a lost file is owned up to', async () => {
  const { server, poster, db, set } = await startOnBadDay()
  set('encode', FAIL)
  const [kept, lost] = [await poster.upload(clip, PEEK), await poster.upload(clip, PEEK)]
  await eventually(async () => {
    db.run('UPDATE upload_jobs SET failures = ?, run_at = 0', MAX_FAILURES - 1)
    for (const moment of [kept, lost])
      expect((await poster.moment(moment)).rejection?.code).toBe('our_fault')
  })
  expect(readFileSync(join(mediaFolder(server.DATA_DIR, kept.id), 'source'))).toEqual(
    clip
  )

  set('encode', '')
  rmSync(mediaFolder(server.DATA_DIR, lost.id), { recursive: true })
  expect(await server.command('retry-uploads')).toContain(': 2.')
  expect((await poster.verdictOn(kept)).status).toBe('live')
  expect((await poster.verdictOn(lost)).rejection.code).toBe('files_lost')
})

test('on a full disk uploads are refused and jobs wait, until space is freed', async () => {
  const { poster, set } = await startOnBadDay()
  const id = await beginUpload(poster, photo.length)
  const whole = await beginUpload(poster, photo.length)
  await sendChunk(poster, whole, 0, photo)

  set('freeMb', 100)
  const form = uploadForm(photo, { kind: 'photo' })
  for (const route of ['POST /moments', 'PUT /me/avatar'])
    expect(await outcome(poster, route, form)).toMatchObject({
      status: 507,
      code: 'disk_full',
    })
  expect((await announce(poster, 10)).status).toBe(507)
  expect((await sendChunk(poster, id, 0, photo)).status).toBe(507)
  const waiting = await claim(poster, whole)
  expect((await poster.ok('GET /upload-progress')).items).toEqual([
    { momentId: waiting.id, state: 'waiting', percent: null },
  ])

  set('freeMb', 100_000)
  expect((await poster.verdictOn(waiting)).status).toBe('live')
  expect((await sendChunk(poster, id, 0, photo)).status).toBe(204)
})

test('one account cannot store more than its allowance', async () => {
  const { poster } = await startOnBadDay()
  await poster.upload(photo)
  await poster.upload(photo)
  for (const _ of [1, 2]) await beginUpload(poster, 2 ** 30 - photo.length)
  expect(await outcome(poster, 'POST /moments', uploadForm(clip, PEEK))).toMatchObject({
    status: 429,
    code: 'allowance_used',
  })
})

test('emptying tmp/ breaks no upload, whether it is arriving, being encoded or still to come', async () => {
  const { server, poster, set } = await startOnBadDay()
  const tmp = join(server.DATA_DIR, 'tmp')
  const form = new Response(uploadForm(clip, PEEK))
  const body = Buffer.from(await form.arrayBuffer())
  const arriving = request(`${server.url}/api/moments`, {
    method: 'POST',
    headers: {
      ...Object.fromEntries(form.headers),
      authorization: `Bearer ${poster.token}`,
    },
  })
  arriving.write(body.subarray(0, 5000))
  await eventually(() => expect(server.files()).toHaveLength(1))
  rmSync(tmp, { recursive: true, force: true })

  set('encode', `rm -rf "${tmp}"; : > "$(dirname "$0")/encode"`)
  const [reply] = await once(arriving.end(body.subarray(5000)), 'response')
  expect((await poster.verdictOn(await json(reply))).status).toBe('live')
  rmSync(tmp, { recursive: true, force: true })
  expect((await poster.publish(photo)).status).toBe('live')
})
