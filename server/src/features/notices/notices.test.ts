import { DAY, HOUR, MINUTE } from '@moments/core'
import { expect, test } from 'vitest'
import { everyItem, listen, photo, range, startCast } from '../../../test'
import { NEXT_TICS } from './tics'

const iso = (ms) => new Date(ms).toISOString()

async function missed(person, since, kind, more = '') {
  const { items } = await person.ok(`GET /notices/missed?since=${iso(since)}${more}`)
  return items.filter((notice) => notice.kind === kind)
}

test('missed tics come as one notice, led by the closest call', async () => {
  const { world, owner, friend, stranger } = await startCast()
  const left = world.now()
  const [first, second] = [await owner.publish(photo), await owner.publish(photo)]
  const { heard } = await listen(owner)
  await stranger.tic(first, 2)
  world.advance(1)
  const [{ notice }] = await heard('notice')
  expect(await missed(owner, left, 'tic')).toEqual([notice])

  world.advance(DAY - 17 * MINUTE)
  const rescuedAt = world.now()
  await friend.tic(second, 4)
  await friend.tic(first, 1)
  world.advance(1)
  expect((await heard('notice'))[1].notice.body).toBe(
    'That saved your moment with 17 min left.'
  )
  expect(await missed(owner, left, 'tic')).toMatchObject([
    {
      title: '🔥 @friend and 1 other gave you +4 h 30 min',
      body: '@friend saved your moment with 17 min left.',
      momentId: second.id,
    },
  ])
  expect(await missed(owner, left, 'tic', `&until=${iso(rescuedAt)}`)).toEqual([notice])
  expect(await missed(owner, world.now(), 'tic')).toEqual([])
  expect(await missed(friend, left, 'tic')).toEqual([])

  await owner.ok('POST /blocks', { userId: friend.id })
  expect(JSON.stringify(await missed(owner, left, 'tic'))).not.toContain('friend')
})

test('the hour-left notice waits for its owner while the moment can be saved', async () => {
  const { world, owner, friend } = await startCast()
  const left = world.now()
  const [saved, lost] = [await owner.publish(photo), await owner.publish(photo)]
  const endings = () => missed(owner, left, 'endingSoon')
  world.advance(23 * HOUR - 1)
  expect(await endings()).toEqual([])
  world.advance(43 * MINUTE + 1)
  await world.minuteJob()
  await friend.tic(saved, 4)
  expect(await endings()).toMatchObject([
    {
      id: `ending:${lost.id}:${Date.parse(lost.publishedAt)}`,
      body: 'It has 17 min left. Ask your friends for time.',
    },
  ])
  expect(await missed(friend, left, 'endingSoon')).toEqual([])
  await owner.ok('PATCH /me/notifications', { endingSoon: false })
  expect(await endings()).toEqual([])
  await owner.ok('PATCH /me/notifications', { endingSoon: true })
  world.advance(17 * MINUTE)
  expect(await endings()).toEqual([])
})

test("the theme's notice comes with its banner, and waits until it is answered or over", async () => {
  const { world, owner, friend } = await startCast()
  const left = world.now()
  const { id, revealAt, endsAt } = await owner.ok('GET /theme/today')
  expect(await missed(owner, left, 'theme')).toEqual([])
  const { heard } = await listen(friend)
  world.goTo(revealAt)
  await friend.ok('GET /theme/today')
  await friend.ok('GET /theme/today')
  expect(await heard('notice')).toMatchObject([{ notice: { id: `theme:${id}` } }])

  expect(await missed(owner, left, 'theme')).toMatchObject([{ id: `theme:${id}` }])
  expect(await missed(owner, world.now() + 1, 'theme')).toEqual([])
  await owner.publish(photo, { themeId: id })
  expect(await missed(owner, left, 'theme')).toEqual([])
  world.goTo(endsAt)
  expect(await missed(friend, left, 'theme')).toEqual([])
})

test('tics from when the toggle was off are never announced', async () => {
  const { world, owner, friend, stranger } = await startCast()
  const moment = await owner.publish(photo)
  const left = world.now()
  await owner.ok('PATCH /me/notifications', { tics: false })
  await stranger.tic(moment, 1)
  world.advance(MINUTE)
  await owner.ok('PATCH /me/notifications', { tics: true })
  await friend.tic(moment, 2)
  world.advance(MINUTE)
  await owner.ok('PATCH /me/notifications', { tics: true })
  const onlyFriends = [{ title: expect.stringContaining('@friend gave you +1 h') }]
  expect(await missed(owner, left, 'tic')).toMatchObject(onlyFriends)
  expect(await everyItem(owner, `/notices?since=${iso(left)}`)).toMatchObject(onlyFriends)
})

test('tics on several moments page oldest first, and a page reads no more as they grow', async () => {
  const { world, owner } = await startCast()
  const since = world.now()
  const moments = [await owner.publish(photo), await owner.publish(photo)]
  const { db } = world.ctx
  let reads = 0
  db.sqlite.function('counted', (value) => (++reads ? value : null))
  const countingSql = NEXT_TICS.replace(
    'WHERE moment = m.pk',
    'WHERE counted(giver) AND moment = m.pk'
  )
  const expected = []
  const readsPerPage = []
  for (const round of range(3)) {
    const givers = world.crowd(25, `round${round}`)
    for (const moment of moments) {
      await Promise.all(givers.map((giver) => giver.tic(moment, 1)))
      expected.push(
        ...range(25).map((n) => `tic:${moment.id}:${(round * 25 + n + 1) * 30}`)
      )
    }
    reads = 0
    db.all(countingSql, { viewer: owner.pk, at: since, pk: 0, total: 0 })
    readsPerPage.push(reads)
    world.advance(1)
  }
  expect(readsPerPage).toEqual([42, 42, 42])
  const all = await everyItem(owner, `/notices?since=${iso(since)}`)
  expect(all.map(({ id }) => id)).toEqual(expected)
})
