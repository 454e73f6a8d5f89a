import { spawn, spawnSync } from 'node:child_process'
import { once } from 'node:events'
import {
  cpSync,
  existsSync,
  readFileSync,
  rmSync,
  truncateSync,
  writeFileSync,
} from 'node:fs'
import { request } from 'node:http'
import { connect } from 'node:net'
import { join } from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import { expect, onTestFinished, test } from 'vitest'
import { BUILT_SERVER } from '../dev/process'
import { scenePhoto } from '../dev/scenes'
import { mediaFolder } from '../src/media/store/disk'
import {
  clockClip,
  eventually,
  everyItem,
  outcome,
  PEEK,
  photo,
  range,
  statusOf,
  uploadForm,
} from '.'
import { startProcess, tempFolder } from './real-process'

const canMount =
  spawnSync('unshare', ['-Urm', 'mount', '-t', 'tmpfs', 'tmpfs', '/tmp']).status === 0

/** A real file system of 60 MB, which `enter` puts a command in sight of and `path` reaches from here. */
async function smallDisk() {
  const folder = tempFolder()
  const script = 'mount -t tmpfs -o size=60m tmpfs "$0" && echo && exec cat'
  const holder = spawn('unshare', ['-Urm', 'sh', '-c', script, folder])
  onTestFinished(() => holder.kill())
  await once(holder.stdout, 'data')
  const enter = ['nsenter', '-U', '-m', '--preserve-credentials', '-t', `${holder.pid}`]
  return { folder, enter, path: (name) => `/proc/${holder.pid}/root${folder}/${name}` }
}

test.skipIf(!canMount)(
  'on a full disk uploads are refused, all else goes on, and freeing space ends it',
  async () => {
    const disk = await smallDisk()
    const server = await startProcess({ people: 3 })
    const [poster, ...givers] = server.people
    const moments = [await poster.publish(photo), await poster.publish(photo)]
    await server.stop()
    cpSync(server.DATA_DIR, disk.path('data'), { recursive: true })
    // The log is a file on the same disk, and every request writes to it.
    const script = `"$0" >> ${disk.folder}/log 2>&1 & trap 'kill $!; wait $!; exit' TERM; echo "Moments is at ${server.url}"; wait`
    const start = async () => {
      const env = {
        DATA_DIR: `${disk.folder}/data`,
        PORT: new URL(server.url).port,
        LOG_LEVEL: 'debug',
      }
      await server.start(env, [...disk.enter, 'sh', '-c', script, BUILT_SERVER])
      await eventually(() => poster.ok('GET /health'))
    }
    const problems = async () =>
      (await poster.ok('GET /health')).problems.map(({ code }) => code)
    const fill = (name) =>
      expect(() => writeFileSync(disk.path(name), Buffer.alloc(61 * 2 ** 20, 1))).toThrow(
        /ENOSPC/
      )
    await start()
    try {
      expect(await problems()).toEqual([])
      fill('filler')
      for (const _ of range(100)) await poster.ok('GET /feed')
      await eventually(() => expect(existsSync(disk.path('data/spare'))).toBe(false))

      for (const [round, giver] of givers.entries()) {
        expect(await problems()).toEqual(['disk_full'])
        expect(
          await outcome(poster, 'POST /moments', uploadForm(photo, { kind: 'photo' }))
        ).toMatchObject({ status: 507, code: 'disk_full' })
        expect(await giver.tic(moments[1], 1)).toMatchObject({
          totalTicMinutes: 30 * (round + 1),
        })
        expect((await giver.download(moments[1].mediaKey)).length).toBeGreaterThan(0)
        if (round > 0) break
        await poster.ok(`DELETE /moments/${moments[0].id}`)
        await server.stop()
        await start()
      }

      rmSync(disk.path('filler'))
      expect(await problems()).toEqual([])
      expect(await poster.publish(photo)).toMatchObject({ status: 'live' })
      expect(readFileSync(disk.path('log'), 'utf8')).toContain(
        '"method":"POST","route":"/api/moments","status":200'
      )
    } finally {
      await server.stop()
    }
  }
)

test('an interrupted backup is refused as a data folder, and so is media with no database', async () => {
  const server = await startProcess()
  const { id } = await server.people[0].publish(photo)
  // Copying a pipe that nobody writes to never ends, which holds the backup half done.
  spawnSync('mkfifo', [join(mediaFolder(server.DATA_DIR, id), 'slow')])
  const DATA_DIR = tempFolder()
  const backup = spawn(BUILT_SERVER, ['backup', DATA_DIR], {
    env: { ...process.env, DATA_DIR: server.DATA_DIR },
  })
  await eventually(() => expect(existsSync(join(DATA_DIR, 'tmp'))).toBe(true))
  backup.kill('SIGKILL')
  await server.stop()
  await expect(server.start({ DATA_DIR })).rejects.toThrow(
    'a backup that was interrupted'
  )

  rmSync(join(server.DATA_DIR, 'moments.sqlite'))
  await expect(server.start()).rejects.toThrow('has media but no database')
})

test('a backup copies the rest, lists the files that are missing, and fails', async () => {
  const server = await startProcess()
  const [poster] = server.people
  const [whole, half, none] = await Promise.all(range(3).map(() => poster.publish(photo)))
  // Their lighter pictures are made just after they go live.
  for (const { cardKey } of [whole, half, none]) await poster.download(cardKey)
  rmSync(join(mediaFolder(server.DATA_DIR, half.id), 'photo.jpg'))
  rmSync(mediaFolder(server.DATA_DIR, none.id), { recursive: true })
  const DATA_DIR = tempFolder()
  const failure = await server.command('backup', DATA_DIR).catch((error) => error)
  expect(failure.code).toBe(1)
  expect(failure.stderr.match(/^[\w-]+\/.+$/gm).sort()).toEqual(
    [`${half.id}/photo.jpg`, `${none.id}/photo.jpg`, `${none.id}/thumb.jpg`].sort()
  )

  await server.stop()
  await server.start({ DATA_DIR })
  expect(await everyItem(poster, '/feed')).toHaveLength(3)
  for (const key of [whole.mediaKey, half.thumbKey])
    expect(await statusOf(poster, `GET /media/${key}`)).toBe(200)
})

test('a stalled body or download is closed, and a slow upload that moves is kept', async () => {
  const server = await startProcess({ env: { IDLE_TIMEOUT_SEC: '3' } })
  const [poster] = server.people
  const moment = await poster.publish(photo)
  const size = 500e6
  truncateSync(join(mediaFolder(server.DATA_DIR, moment.id), 'photo.jpg'), size)
  const authorization = `Bearer ${poster.token}`
  const open = (line, more = '') => {
    const socket = connect(new URL(server.url).port, '127.0.0.1').on('error', () => {})
    socket.write(
      `${line} HTTP/1.1\r\nHost: here\r\nAuthorization: ${authorization}\r\n${more}\r\n`
    )
    return socket
  }
  const closed = (socket) =>
    new Promise((resolve) => socket.resume().on('close', resolve))
  const download = open(`GET /api/media/${moment.mediaKey}`).pause()
  const bodies = ['application/json', 'multipart/form-data; boundary=b'].map(
    (type, index) =>
      closed(
        open(
          ['PATCH /api/me', 'POST /api/moments'][index],
          `Content-Type: ${type}\r\nContent-Length: 900\r\n`
        )
      )
  )

  const form = new Response(uploadForm(photo, { kind: 'photo' }))
  const bytes = Buffer.from(await form.arrayBuffer())
  const slow = request(`${server.url}/api/moments`, {
    method: 'POST',
    headers: { authorization, 'content-type': form.headers.get('content-type') },
  })
  const answer = once(slow, 'response')
  for (const step of range(100)) {
    slow.write(
      bytes.subarray((bytes.length * step) / 100, (bytes.length * (step + 1)) / 100)
    )
    await sleep(100)
  }
  slow.end()
  expect((await answer)[0].resume().statusCode).toBe(200)

  await Promise.all(bodies)
  await closed(download)
  expect(download.bytesRead).toBeLessThan(size / 2)
})

test('SIGTERM under load stops the server by itself, and nothing acknowledged is lost', async () => {
  const server = await startProcess({ people: 30 })
  const [poster, ...givers] = server.people
  const target = await poster.publish(photo)
  const [clip, large] = [await clockClip(20), await scenePhoto(1, 4032, 3024)]
  const [accepted, stalled] = [[], connect(new URL(server.url).port, '127.0.0.1')]
  stalled.on('error', () => {}).write('POST /api/auth/session HTTP/1.1\r\nHost: here\r\n')
  let tics = 0
  const untilStopped = (work) => work().catch(() => {})
  const load = [
    ...givers
      .slice(0, 8)
      .map((giver, index) =>
        untilStopped(async () =>
          accepted.push([
            giver,
            await (index < 2 ? giver.upload(clip, PEEK) : giver.upload(large)),
          ])
        )
      ),
    ...givers.map((giver) =>
      untilStopped(async () => {
        await giver.tic(target, 1)
        tics++
        for (const _ of range(20_000)) await giver.ok('GET /feed')
      })
    ),
  ]
  await eventually(() => expect(accepted.length).toBeGreaterThan(2))
  expect(await server.stop('SIGTERM')).toBe(0)
  await Promise.all(load)

  await server.start()
  expect((await poster.moment(target)).totalTicMinutes).toBeGreaterThanOrEqual(30 * tics)
  for (const [owner, moment] of accepted)
    expect(await owner.verdictOn(moment)).toMatchObject({ status: 'live' })
})

test('metrics are served on their own port, and never on the public one', async () => {
  const server = await startProcess({ env: { METRICS_PORT: '0' } })
  const [poster] = server.people
  const moment = await poster.publish(photo)
  const port = server.output().match(/"port":(\d+)/)[1]
  const text = await (await fetch(`http://127.0.0.1:${port}/metrics`)).text()
  expect(text).toContain(
    'moments_request_seconds_count{method="POST",route="/api/moments",status="200"} 1'
  )
  expect(text).toMatch(/^moments_disk_free_bytes [1-9]/m)
  for (const name of [
    'sockets 0',
    'held_uploads 0',
    'queue_depth ',
    'queue_oldest_seconds ',
    'problems 0',
  ])
    expect(text).toContain(`\nmoments_${name}`)
  expect(text).not.toContain(moment.id)
  expect(await (await fetch(`${server.url}/metrics`)).text()).not.toContain(
    'moments_sockets'
  )
})
