import { DAY, HOUR, MINUTE, routes } from '@moments/core'
import { expect, test } from 'vitest'
import { everyItem, idsIn, listen, photo, startCast, statusOf } from '../../../test'
import { addModerator, report } from '../../../test/office'

async function withMoment() {
  const cast = await startCast()
  const moment = await cast.owner.publish(photo)
  const staff = addModerator(cast.world)
  return {
    ...cast,
    ...staff,
    moment,
    isShown: async () => (await idsIn(cast.friend, '/feed')).includes(moment.id),
    moderatorsSee: async ({ mediaKey }) =>
      (await staff.office.get(`/media/${mediaKey}`)).ok,
  }
}

test("only three different people with profiles hide a moment, and one's repeats are one report", async () => {
  const { world, owner, friend, moment, office, isShown } = await withMoment()
  const [mine, theirs] = [await listen(owner), await listen(friend, moment)]
  const [first, second, third] = world.crowd(3)
  const ids = new Set()
  for (const note of ['One', 'Two', 'Two', ''])
    ids.add((await report(first, moment, { note })).id)
  for (const reporter of [second, world.person(null), world.person(null)])
    await report(reporter, moment)
  expect([ids.size, await isShown()]).toEqual([1, true])
  expect(await office.read()).toMatch(
    /Visible, 24:00 left.*4 people reported.*One Two @crowd_1/
  )

  await report(third, moment)
  expect([await isShown(), (await theirs.heard('moment.gone')).length]).toEqual([
    false,
    1,
  ])
  expect(await mine.heard('moment.changed')).toMatchObject([
    { moment: { underReview: true } },
  ])
  expect((await office.markup()).match(/<article/g)).toHaveLength(1)
  expect(await office.read()).toContain('Hidden until you decide')
})

test('a dismissal covers the case, returns the lost time, and those people do not count again', async () => {
  const { world, owner, moment, office, isShown } = await withMoment()
  const reporters = world.crowd(3)
  const [{ id }] = await Promise.all(reporters.map((one) => report(one, moment)))
  world.advance(30 * HOUR)
  await world.minuteJob()
  expect(await office.send({ action: 'dismiss', id })).toMatch(
    /Dismissed reports about @owner Reported for spam By @warden.*Nothing here/
  )
  expect(Date.parse((await owner.moment(moment)).expiresAt) - world.now()).toBe(DAY)

  for (const one of [...reporters, ...world.crowd(2, 'later')]) await report(one, moment)
  expect(await isShown()).toBe(true)
  await report(world.person('last'), moment)
  expect(await isShown()).toBe(false)
})

test('a hidden or removed moment cannot be revived or approved', async () => {
  const { world, owner, moment, office } = await withMoment()
  for (const reporter of world.crowd(3)) await report(reporter, moment)
  world.advance(3 * DAY)
  const revive = () => statusOf(owner, 'POST /revivals', { momentId: moment.id })
  expect([
    await revive(),
    await office.act('remove', moment.id),
    await revive(),
    await office.act('approve', moment.id),
  ]).toEqual([403, 303, 403, 409])
  expect((await owner.moment(moment)).rejection.code).toBe('removed')
  expect(await office.read()).toContain('Nothing here')
})

test('a report opens a moment to moderators only if its maker could have seen it lately', async () => {
  const { world, owner, friend, stranger, moment, office, moderatorsSee } =
    await withMoment()
  const blocked = world.person('blocked')
  world.advance(MINUTE)
  await owner.ok('POST /blocks', { userId: blocked.id })
  world.advance(MINUTE)
  const later = await owner.publish(photo)
  world.advance(DAY)
  await world.minuteJob()
  world.advance(MINUTE)

  await report(blocked, later)
  await report(world.person('newcomer'), later)
  await report(friend, { ...later, ownerId: stranger.id })
  expect(await moderatorsSee(later)).toBe(false)
  expect(await office.read()).toContain('2 people reported this account')
  await report(blocked, moment)
  expect(await moderatorsSee(moment)).toBe(true)

  world.goTo(Date.parse(later.expiresAt) + 7 * DAY + 1)
  await report(friend, later)
  expect(await moderatorsSee(later)).toBe(false)
  world.advance(-1)
  await report(friend, later)
  expect(await moderatorsSee(later)).toBe(true)
})

test.each(['dismiss', 'uphold', 'seven days'])(
  'a reported moment that is deleted is kept for moderators alone, until: %s',
  async (end) => {
    const { world, owner, friend, moment, office, moderatorsSee } = await withMoment()
    const { id } = await report(friend, moment)
    await owner.ok(`DELETE /moments/${moment.id}`)
    for (const user of [owner, friend])
      for (const path of [`/moments/${moment.id}`, `/media/${moment.mediaKey}`])
        expect(await statusOf(user, `GET ${path}`)).toBe(404)
    world.advance(7 * DAY - 1)
    await world.minuteJob()
    expect(await moderatorsSee(moment)).toBe(true)
    expect(await office.read()).toContain('Deleted by its owner')

    if (end === 'seven days') {
      world.advance(1)
      await world.minuteJob()
      expect(await office.read()).toContain('The moment has been deleted')
    } else expect(await office.act(end, id)).toBe(303)
    expect(await moderatorsSee(moment)).toBe(false)
    expect(world.files().filter((file) => file.includes(moment.id))).toEqual([])
    expect(await statusOf(owner, `GET /moments/${moment.id}`)).toBe(404)
  }
)

test('a reporter sees how each of their reports was decided, and hears of it', async () => {
  const { owner, friend, stranger, moment, office } = await withMoment()
  await report(friend, moment)
  const { id } = await report(friend, { ownerId: stranger.id }, { reason: 'other' })
  const outcomes = async () =>
    (await everyItem(friend, '/reports')).map((row) => [row.targetHandle, row.status])
  expect(await outcomes()).toEqual([
    ['stranger', 'open'],
    ['owner', 'open'],
  ])
  const { heard } = await listen(friend)
  await office.act('dismiss', id)
  await office.act('remove', moment.id)
  await stranger.ok('POST /blocks', { userId: friend.id })
  expect(await outcomes()).toEqual([
    [null, 'dismissed'],
    ['owner', 'actioned'],
  ])
  expect(await heard('me.changed')).toHaveLength(2)
  const reply = await friend.ok('GET /reports')
  expect(routes['GET /reports'].reply.parse(reply)).toEqual(reply)
  expect(await everyItem(owner, '/reports')).toEqual([])
})

test('the queue pages through every case once, hidden moments first', async () => {
  const { world, friend, moment, office } = await withMoment()
  for (const { id } of world.crowd(24, 'target')) await report(friend, { ownerId: id })
  for (const reporter of world.crowd(3)) await report(reporter, moment)
  const first = await office.markup()
  const second = await office.markup(first.match(/class="more" href="(.*?)"/)[1])
  const headings = [...(first + second).matchAll(/<h2><a[^>]*>@(\w+)/g)].map(
    ([, name]) => name
  )
  expect(headings).toEqual([
    'owner',
    ...Array.from({ length: 24 }, (_, n) => `target_${n}`),
  ])
})
