import { rmSync } from 'node:fs'
import { availableParallelism } from 'node:os'
import { DAY, HOUR, MINUTE } from '@moments/core'
import fc from 'fast-check'
import { expect, test, vi } from 'vitest'
import { asHeic } from '../../../dev/heic'
import {
  clockClip,
  eventually,
  listen,
  PEEK,
  photo,
  range,
  startCast,
  startWorld,
  uploadForm,
} from '../../../test'
import { Db } from '../../base/db'
import { StoreDown } from '../../base/locations'
import { Outage } from '../../media/faults'
import { mediaFolder } from '../../media/store/disk'
import { recordsOf } from '../../records/events'
import { createMoment } from '../../records/moments/write'
import { addJob, endTurn, nextJob, removeJob } from '../../records/upload-jobs'
import { slotsFor } from '../../records/upload-lanes'
import { closeAccount, createAccount, liftSuspension } from '../../records/users'
import { MAX_FAILURES } from './process'
import { retryUploads } from './upkeep'

const jobs = (world) => world.ctx.db.all('SELECT * FROM upload_jobs')

/** Keeps each task of these types from the real runner until it is let go. */
function holdTasks(world, ...types) {
  const { media } = world.ctx
  const run = media.run.bind(media)
  const held = []
  media.run = async (task, options) => {
    if (types.includes(task.type))
      await new Promise((go, fail) => {
        held.push({ ...task, ...options, go, fail })
        options.signal.addEventListener('abort', fail)
      })
    return run(task, options)
  }
  return held
}

/** Fails the one job that there is, again and again, without the waits between. */
async function failAttempts(world, held, count, error) {
  for (const attempt of range(count)) {
    await eventually(() => expect(held).toHaveLength(1))
    const { id, fail } = held.pop()
    fail(error)
    await eventually(() => {
      const [job] = jobs(world)
      expect(job.set_aside_at !== null || job.run_at > world.now()).toBe(true)
    })
    if (attempt === count - 1) return
    world.advance(MINUTE)
    world.ctx.events.raise('job.added', { mediaId: id })
  }
}

test("nobody's job waits for more than one turn of each other account", () => {
  const records = recordsOf(new Db(':memory:'))
  const { db } = records
  const owners = range(4).map((n) => createAccount(records, `${n}`, '2001-02-03', null))
  const blank = { key: null, width: null, height: null, placeholder: null, themeId: null }
  const row = {
    ...blank,
    kind: 'peek',
    audience: 'friends',
    overlayText: null,
    mentions: null,
  }
  let count = 0
  const steps = fc.array(fc.constantFrom(...owners, 'work'), {
    maxLength: 60,
    size: 'max',
  })
  fc.assert(
    fc.property(steps, (script) => {
      const passedBy = new Map(owners.map((owner) => [owner, []]))
      const isWaiting = (owner) =>
        db.value('SELECT 1 FROM upload_jobs WHERE owner = ?', owner)
      for (const step of [...script, ...script.map(() => 'work')]) {
        if (step !== 'work') {
          createMoment(records, `${++count}`, { ...row, owner: step })
          addJob(records, { mediaId: `${count}`, kind: 'peek', lane: 'openings' })
          continue
        }
        const job = nextJob(records, 'openings', [], 1)
        if (!job) continue
        for (const other of owners.filter(
          (owner) => owner !== job.owner && isWaiting(owner)
        )) {
          expect(passedBy.get(other)).not.toContain(job.owner)
          passedBy.get(other).push(job.owner)
        }
        passedBy.set(job.owner, [])
        removeJob(records, job.mediaId)
        endTurn(db, job)
      }
      expect(db.all('SELECT * FROM upload_jobs')).toEqual([])
    })
  )
})

test("a clip does not wait behind a stranger's, whose owner hears how far theirs are", async () => {
  const { world, owner, stranger } = await startCast()
  const held = holdTasks(world, 'peekOpening')
  const { heard } = await listen(owner)
  const clip = await clockClip(2)
  const backlog = []
  for (const _ of range(slotsFor(availableParallelism()).openings + 2))
    backlog.push((await owner.upload(clip, PEEK)).id)
  const short = await stranger.upload(clip, PEEK)
  held.find(({ id }) => id === short.id).go()
  expect(await stranger.verdictOn(short)).toMatchObject({ status: 'live' })

  held[0].onProgress(0.42)
  const working = { momentId: backlog[0], state: 'working', percent: 40 }
  const waiting = { momentId: backlog.at(-1), state: 'waiting', percent: null }
  const { items } = await owner.ok('GET /upload-progress')
  expect(items).toEqual(expect.arrayContaining([working, waiting]))
  expect(await heard('upload.progress')).toEqual(
    expect.arrayContaining(
      [working, waiting].map((one) => ({ type: 'upload.progress', ...one }))
    )
  )
  expect(await stranger.ok('GET /upload-progress')).toEqual({ items: [] })

  await owner.ok(`DELETE /moments/${backlog[0]}`)
  expect(held[0].signal.aborted).toBe(true)
})

test('HEICs are answered before they are decoded, and no JPEG waits behind them', async () => {
  const { world, owner } = await startCast()
  const held = holdTasks(world, 'photo')
  const heic = await asHeic(photo, 300, 200)
  const pending = await owner.upload(heic)
  expect(pending).toMatchObject({ status: 'pending', width: null })
  for (const other of world.crowd(availableParallelism() + 1)) await other.upload(heic)
  const jpeg = await owner.upload(photo)
  held.find(({ id }) => id === jpeg.id).go()
  expect(await owner.verdictOn(jpeg)).toMatchObject({ status: 'live' })
  held[0].go()
  expect(await owner.verdictOn(pending)).toMatchObject({ status: 'live', width: 300 })
})

test('an upload that keeps failing is set aside with its original, for 7 days', async () => {
  const { world, owner } = await startCast()
  const held = holdTasks(world, 'photo')
  const { heard } = await listen(owner)
  const pending = await owner.upload(photo)
  await failAttempts(world, held, MAX_FAILURES, new Error('Unheard of'))
  expect(await heard('upload.progress')).toContainEqual(
    expect.objectContaining({ state: 'retrying' })
  )
  expect(await heard('moment.rejected')).toMatchObject([
    { moment: { id: pending.id, rejection: { code: 'our_fault' } } },
  ])
  world.advance(7 * DAY - MINUTE)
  await world.minuteJob()
  expect([held, world.files()]).toEqual([[], [expect.stringMatching(/source$/)]])

  expect(retryUploads(world.ctx)).toContain(': 1.')
  expect(await owner.moment(pending)).toMatchObject({
    status: 'pending',
    rejection: null,
  })
  await failAttempts(world, held, MAX_FAILURES, new Error('Unheard of'))
  world.advance(7 * DAY)
  await world.minuteJob()
  expect([jobs(world), world.files()]).toEqual([[], []])
})

test.each([
  ['an outage', 'peekOpening', new Outage('down'), 'pending'],
  ['an absent store', 'peekOpening', new StoreDown('down'), 'pending'],
  ["a failure of a live peek's rest", 'peekRest', new Error('Unheard of'), 'live'],
])('%s never sets an upload aside', async (_, type, error, status) => {
  const { world, owner } = await startCast()
  const held = holdTasks(world, type)
  const peek = await owner.upload(await clockClip(12), PEEK)
  await failAttempts(world, held, MAX_FAILURES + 1, error)
  expect((await owner.moment(peek)).status).toBe(status)
  await world.restart()
  world.advance(MINUTE)
  await eventually(() => expect(jobs(world)).toEqual([]))
  const { mediaKey } = await owner.moment(peek)
  expect((await owner.download(mediaKey)).length).toBeGreaterThan(1000)
})

test('a clock that is set back holds up neither a retry nor a new upload', async () => {
  const { world, owner } = await startCast()
  world.judge = vi.fn(async () => 'approve').mockRejectedValueOnce(new Error('down'))
  const retried = await owner.upload(photo)
  await eventually(() => expect(jobs(world)).toMatchObject([{ attempts: 1 }]))
  world.advance(-HOUR)
  expect((await owner.publish(photo)).status).toBe('live')
  expect((await owner.verdictOn(retried)).status).toBe('live')
})

test('the owner of a pending upload whose files are lost is told', async () => {
  const { world, owner } = await startCast()
  const held = holdTasks(world, 'photo', 'peekOpening', 'avatar')
  const { heard } = await listen(owner)
  await owner.upload(photo)
  await owner.upload(await clockClip(2), PEEK)
  for (const { id, go } of held.splice(0)) {
    rmSync(mediaFolder(world.folder, id), { recursive: true })
    go()
  }
  await eventually(() => expect(jobs(world)).toEqual([]))
  const told = { moment: { status: 'rejected', rejection: { code: 'files_lost' } } }
  expect(await heard('moment.rejected')).toMatchObject([told, told])

  await owner.ok('PUT /me/avatar', uploadForm(photo))
  await eventually(() => expect(held).toHaveLength(1))
  rmSync(mediaFolder(world.folder, held[0].id), { recursive: true })
  held[0].go()
  await eventually(async () =>
    expect((await owner.ok('GET /me')).avatarStatus).toBeNull()
  )
})

test('nothing of a closed account is published, unless it is reinstated', async () => {
  const { world, owner, friend, stranger } = await startCast()
  const db = () => world.ctx.db
  let release = null
  const verdict = new Promise((resolve) => {
    release = resolve
  })
  world.judge = vi.fn(() => verdict)
  await owner.ok('PUT /me/avatar', uploadForm(photo))
  await eventually(() => expect(world.judge).toHaveBeenCalled())
  const [deleted, suspended] = [await owner.upload(photo), await friend.upload(photo)]
  closeAccount(world.ctx, owner.pk, 'deleted')
  closeAccount(world.ctx, friend.pk, 'suspended')
  release('approve')
  await stranger.publish(photo)
  await world.restart()
  await stranger.publish(photo)
  const statusOf = ({ id }) => db().value('SELECT status FROM moments WHERE id = ?', id)
  expect([statusOf(deleted), statusOf(suspended)]).toEqual(['pending', 'pending'])

  liftSuspension(world.ctx, friend.pk)
  await eventually(() => expect(statusOf(suspended)).toBe('live'))
  expect([statusOf(deleted), db().values('SELECT status FROM avatars')]).toEqual([
    'pending',
    ['pending'],
  ])
})

test('a delete succeeds while the store is down, and a later chore spares what is arriving', async () => {
  const world = await startWorld()
  const [owner, { store }] = [world.person('owner'), world.ctx]
  const { id } = await owner.publish(photo)
  const remove = vi.spyOn(store, 'remove').mockRejectedValue(new StoreDown('down'))
  expect(await owner.ok(`DELETE /moments/${id}`)).toMatchObject({ status: 'deleted' })
  await world.minuteJob()
  expect(await store.list(id)).not.toEqual([])
  remove.mockRestore()

  const moveIn = store.moveIn.bind(store)
  store.moveIn = (...what) => moveIn(...what).then(() => world.minuteJob())
  expect((await owner.publish(photo)).status).toBe('live')
  expect(await store.list(id)).toEqual([])
})
