import { once } from 'node:events'
import { get } from 'node:http'
import { Readable } from 'node:stream'
import { inflateRawSync } from 'node:zlib'
import { DAY } from '@moments/core'
import { expect, test, vi } from 'vitest'
import { eventually, photo, range, startCast, statusOf } from '../../../test'

/** Each file of a zip, by its central directory. */
function unzip(zip) {
  const files = {}
  let at = zip.readUInt32LE(zip.length - 6)
  while (zip.readUInt32LE(at) === 0x02014b50) {
    const [nameLength, extra, comment] = [28, 30, 32].map((n) => zip.readUInt16LE(at + n))
    const header = zip.readUInt32LE(at + 42)
    const start =
      header + 30 + zip.readUInt16LE(header + 26) + zip.readUInt16LE(header + 28)
    const bytes = zip.subarray(start, start + zip.readUInt32LE(at + 20))
    const name = zip.toString('utf8', at + 46, at + 46 + nameLength)
    files[name] = zip.readUInt16LE(at + 10) ? inflateRawSync(bytes) : bytes
    at += 46 + nameLength + extra + comment
  }
  return files
}

async function exportOf(person) {
  const response = await person.fetch('GET /me/export')
  expect(response.headers.get('content-type')).toBe('application/zip')
  const { 'data.json': json, ...media } = unzip(Buffer.from(await response.arrayBuffer()))
  return { text: String(json), data: JSON.parse(json), media }
}

test("an export holds a person's media, moments and tics, and nothing that they may not see", async () => {
  const { world, owner, friend, stranger } = await startCast()
  const [memory, deleted] = [await owner.publish(photo), await owner.publish(photo)]
  await owner.tic(await friend.publish(photo), 2)
  await owner.tic(await stranger.publish(photo), 1)
  await friend.tic(memory, 4)
  await stranger.tic(memory, 1)
  await stranger.ok('POST /blocks', { userId: owner.id })
  await owner.ok(`DELETE /moments/${deleted.id}`)
  world.advance(2 * DAY)

  const { text, data, media } = await exportOf(owner)
  const file = `moments/2027-03-01_${memory.id}.jpg`
  expect(media).toEqual({ [file]: await owner.download(memory.mediaKey) })
  expect(data).toMatchObject({
    profile: { handle: 'owner', birthDate: '2001-02-03', notifications: { tics: true } },
    friends: ['friend'],
    moments: [{ id: memory.id, file, status: 'expired', totalTicMinutes: 210 }],
    ticsReceived: [
      { momentId: memory.id, from: 'friend', minutes: 180 },
      { momentId: memory.id, from: null, minutes: 30 },
    ],
    ticsGiven: [
      { to: 'friend', minutes: 60 },
      { to: null, minutes: 30 },
    ],
    reports: [],
  })
  expect(text).toBe(`${JSON.stringify(data, null, 2)}\n`)
  for (const secret of ['stranger', stranger.id, deleted.id])
    expect(text).not.toContain(secret)
  expect(await statusOf(world.visitor, 'GET /me/export')).toBe(401)
})

test('an export has every tic of a long list, and goes on without a missing file', async () => {
  const { world, owner } = await startCast()
  const moment = await owner.publish(photo)
  await Promise.all(world.crowd(210).map((giver) => giver.tic(moment, 1)))
  await world.ctx.store.remove(moment.id)
  const { data, media } = await exportOf(owner)
  expect([media, data.moments[0].file]).toEqual([{}, null])
  expect(new Set(data.ticsReceived.map(({ from }) => from)).size).toBe(210)
  expect(data.ticsReceived).toHaveLength(210)
})

test('a reader who stops holds one file open, and none after leaving', async () => {
  const { world, owner } = await startCast()
  for (const _ of range(3)) await owner.publish(photo)
  const opened = []
  vi.spyOn(world.ctx.store, 'read').mockImplementation(async () => {
    opened.push(new Readable({ read: () => opened[0].push(Buffer.alloc(65_536)) }))
    return opened.at(-1)
  })
  const headers = { authorization: `Bearer ${owner.token}` }
  const [response] = await once(
    get(`${world.url}/api/me/export`, { headers }),
    'response'
  )
  await eventually(() => expect(opened[0].isPaused()).toBe(true))
  response.destroy()
  await eventually(() => expect(opened.map(({ destroyed }) => destroyed)).toEqual([true]))
  expect(world.logs.filter((line) => JSON.parse(line).level >= 50)).toEqual([])
})

test('a file that fails halfway breaks the download, and not the server', async () => {
  const { world, owner } = await startCast()
  await owner.publish(photo)
  vi.spyOn(world.ctx.store, 'read').mockResolvedValueOnce(
    new Readable({
      read() {
        this.destroy(new Error('The disk failed.'))
      },
    })
  )
  await expect(exportOf(owner)).rejects.toThrow()
  expect(Object.keys((await exportOf(owner)).media)).toHaveLength(1)
})
