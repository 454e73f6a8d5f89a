import { createHash, randomBytes, randomUUID } from 'node:crypto'
import { existsSync, readFileSync, truncateSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { buffer } from 'node:stream/consumers'
import { expect, test } from 'vitest'
import { readSettings } from '../src/base/settings'
import { MediaGone } from '../src/media/faults'
import { bucketOf, sha256Of } from '../src/media/store/s3'
import { MediaStore } from '../src/media/store/store'
import { clockClip, eventually, PEEK, photo, readClock, startCast, statusOf } from '.'
import { tempFolder } from './real-process'

/** What any store must do. `env` gives the settings that choose it. */
export function storeSuite(env) {
  const open = () => new MediaStore(tempFolder(), bucketOf(readSettings(env())))
  const running = new AbortController().signal
  const withFiles = (store, files, work) =>
    store.inWorkspace((folder) => {
      for (const [name, bytes] of Object.entries(files))
        writeFileSync(join(folder, name), bytes)
      return work(folder)
    })
  async function add(store, files) {
    const id = randomUUID()
    await withFiles(store, files, (folder) => store.moveIn(folder, id))
    return id
  }

  test('files are kept, listed, read, lent and removed, each id by itself', async () => {
    const store = open()
    const [one, two] = [randomBytes(3e6), Buffer.alloc(0)]
    const [id, other] = [
      await add(store, { one, two }),
      await add(store, { one: 'other' }),
    ]
    await withFiles(store, { three: '3' }, (folder) =>
      store.keep(join(folder, 'three'), id, running)
    )
    expect((await store.list(id)).sort()).toEqual(['one', 'three', 'two'])
    expect((await buffer(await store.read(id, 'one'))).equals(one)).toBe(true)
    expect(await store.withFile(id, 'two', async (path) => readFileSync(path))).toEqual(
      two
    )

    await store.remove(id, 'one')
    expect([await store.has(id, 'one'), await store.has(id, 'two')]).toEqual([
      false,
      true,
    ])
    await expect(store.read(id, 'one')).rejects.toBeInstanceOf(MediaGone)
    await expect(store.withFile(id, 'one', async () => {})).rejects.toBeInstanceOf(
      MediaGone
    )
    for (const _again of [false, true]) await store.remove(id)
    expect([await store.list(id), await store.list(other)]).toEqual([[], ['one']])
  })

  test('a file that is finished after its media was removed is not kept', async () => {
    const store = open()
    const id = await add(store, { source: 'x' })
    await store.remove(id)
    const late = withFiles(store, { late: 'y' }, (folder) =>
      store.keep(join(folder, 'late'), id, running)
    )
    await expect(late).rejects.toBeInstanceOf(MediaGone)
    expect([await store.list(id), existsSync(store.disk.path(id))]).toEqual([[], false])
  })

  test('a large file goes in and comes out in bounded memory', async () => {
    const [store, id, size] = [open(), randomUUID(), 400 * 2 ** 20]
    const expected = createHash('sha256')
    for (let megabyte = 0; megabyte < 400; megabyte++)
      expected.update(Buffer.alloc(2 ** 20))
    const before = process.memoryUsage().arrayBuffers
    let peak = 0
    const sampler = setInterval(() => {
      peak = Math.max(peak, process.memoryUsage().arrayBuffers - before)
    }, 20)
    await withFiles(store, { large: '' }, (folder) => {
      truncateSync(join(folder, 'large'), size)
      return store.moveIn(folder, id)
    })
    expect(await sha256Of(await store.read(id, 'large'))).toBe(expected.digest('hex'))
    clearInterval(sampler)
    expect(peak).toBeLessThan(size / 2)
  })

  test('the server authorises each request, honours Range, and deletes what it stored', async () => {
    const { world, owner, friend } = await startCast({ env: env() })
    const [picture, peek] = [
      await owner.publish(photo),
      await owner.publish(await clockClip(10), PEEK),
    ]
    const route = `GET /media/${picture.mediaKey}`
    const whole = await friend.download(picture.mediaKey)
    const part = await friend.fetch(route, undefined, { range: 'bytes=10-19' })
    expect([part.status, Object.fromEntries(part.headers)]).toMatchObject([
      206,
      {
        'content-type': 'image/jpeg',
        'content-range': `bytes 10-19/${whole.length}`,
        'cache-control': 'private, max-age=3600',
      },
    ])
    expect(Buffer.from(await part.arrayBuffer())).toEqual(whole.subarray(10, 20))
    expect(await statusOf(friend, route, undefined, { range: 'bytes=99999999-' })).toBe(
      416
    )
    expect(
      (await readClock(await friend.download((await friend.tic(peek, 1)).mediaKey)))
        .frames
    ).toHaveLength(300)

    await owner.ok('POST /blocks', { userId: friend.id })
    expect([await statusOf(friend, route), await statusOf(world.visitor, route)]).toEqual(
      [404, 401]
    )
    for (const { id } of [picture, peek]) {
      await owner.ok(`DELETE /moments/${id}`)
      await eventually(async () => expect(await world.ctx.store.list(id)).toEqual([]))
    }
  })
}
