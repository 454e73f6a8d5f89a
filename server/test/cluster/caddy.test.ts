import { writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { Upload } from 'tus-js-client'
import { expect, onTestFinished, test } from 'vitest'
import { freePort, startService } from '../../dev/services'
import { packagePath } from '../../src/base/paths'
import { Client, clockClip, listen, PEEK, photo, readClock, statusOf } from '..'
import { startProcess, tempFolder } from '../real-process'
import { startBucket } from './cluster'

async function startCaddy(env) {
  const [port, HOME] = [await freePort(), tempFolder()]
  const config = join(HOME, 'Caddyfile')
  writeFileSync(
    config,
    `{\n admin off\n default_bind 127.0.0.1\n}\nimport ${packagePath('deploy/Caddyfile')}`
  )
  const SITE = `http://127.0.0.1:${port}`
  const caddy = await startService(['caddy', 'run', '--config', config], port, {
    ...env,
    HOME,
    SITE,
  })
  onTestFinished(() => caddy.stop())
  return SITE
}

test.each(['disk', 'bucket'])(
  'through Caddy: the socket, a resumable upload, and media from the %s',
  async (where) => {
    const bucket = where === 'bucket' ? (await startBucket()).env : {}
    const server = await startProcess({
      env: { ...bucket, TRUST_PROXY: '1', PROXY_SENDS_MEDIA: 'true' },
    })
    const site = await startCaddy({
      ...bucket,
      UPSTREAM: server.url,
      DATA_DIR: server.DATA_DIR,
    })
    const [poster, viewer] = server.people.map(
      ({ token, user }) => new Client(site, token, user)
    )

    const clip = await clockClip(10)
    const uploadId = await new Promise((resolve, onError) => {
      const upload = new Upload(clip, {
        endpoint: `${site}/api/uploads`,
        headers: { authorization: `Bearer ${poster.token}` },
        chunkSize: 200_000,
        onError,
        onSuccess: () => resolve(upload.url.split('/').at(-1)),
      })
      upload.start()
    })
    const form = new FormData()
    for (const [name, value] of Object.entries({ ...PEEK, uploadId }))
      form.set(name, value)
    const peek = await poster.verdictOn(await poster.ok('POST /moments', form))
    const { heard } = await listen(poster)
    expect(
      (await readClock(await viewer.download((await viewer.moment(peek)).mediaKey)))
        .frames
    ).toHaveLength(90)

    const picture = await poster.publish(photo)
    await viewer.tic(picture, 1)
    expect(await heard('moment.expiresAt')).toHaveLength(1)
    const route = `GET /media/${picture.mediaKey}`
    expect(
      await server.people[1].download(picture.mediaKey),
      'the server sends no bytes'
    ).toHaveLength(0)
    const whole = await viewer.download(picture.mediaKey)
    const part = await viewer.fetch(`${route}?acl`, undefined, {
      range: 'bytes=5-24',
      'x-amz-meta-a': 'b',
    })
    expect([part.status, Object.fromEntries(part.headers)]).toMatchObject([
      206,
      {
        'content-type': 'image/jpeg',
        'cache-control': 'private, max-age=3600',
        'content-range': `bytes 5-24/${whole.length}`,
      },
    ])
    expect(Buffer.from(await part.arrayBuffer())).toEqual(whole.subarray(5, 25))
    expect(
      [...part.headers.keys()].filter((name) => /^x-(store|accel|amz)/.test(name))
    ).toEqual([])

    await poster.ok('POST /blocks', { userId: viewer.id })
    expect(await statusOf(viewer, route)).toBe(404)
    const asked = await fetch(`${site}/disk/moments.sqlite`, {
      headers: { 'x-accel-redirect': '/disk/moments.sqlite' },
    })
    expect(await asked.text()).not.toContain('SQLite format')
  }
)
