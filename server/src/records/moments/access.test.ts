import { randomUUID } from 'node:crypto'
import { DAY, HOUR, routes } from '@moments/core'
import { expect, test } from 'vitest'
import {
  clockClip,
  eventually,
  listen,
  MONDAY,
  outcome,
  PEEK,
  photo,
  startCast,
} from '../../../test'
import { ACTIONS } from '../../features/moderation/actions'

const EVERYONE = ['owner', 'friend', 'stranger']
const FRIENDS = ['owner', 'friend']
const OWNER = ['owner']

/** For each state: who may open the moment, and whose feed lists it. */
const STATES = {
  pending: { opens: OWNER, feed: OWNER, verdict: 'hold' },
  rejected: { opens: OWNER, feed: OWNER, verdict: 'reject' },
  live: { opens: EVERYONE, feed: EVERYONE, shown: true },
  locked: { opens: EVERYONE, feed: FRIENDS, shown: true },
  friendsOnly: { opens: EVERYONE, feed: FRIENDS, shown: true, audience: 'friends' },
  friendsUnlocked: { opens: EVERYONE, feed: FRIENDS, shown: true, audience: 'friends' },
  friendsRevived: { opens: EVERYONE, feed: FRIENDS, shown: true, audience: 'friends' },
  byMinor: { opens: EVERYONE, feed: FRIENDS, shown: true },
  fading: { opens: EVERYONE, feed: EVERYONE, shown: true },
  hidden: { opens: OWNER, feed: OWNER },
  removed: { opens: OWNER, feed: OWNER },
  expired: { opens: OWNER, feed: [] },
  revived: { opens: EVERYONE, feed: EVERYONE, shown: true },
  deleted: { opens: [], feed: [] },
}

const ownerUnlessDeleted = ({ opens }) => opens.slice(0, 1)
const ownerWhen =
  (...states) =>
  ({ state }) =>
    states.includes(state) ? OWNER : []

/** Every way to a moment, and who gets through. Those that change it come last. */
const WAYS = [
  { route: 'GET /feed', list: true, who: ({ feed }) => feed },
  {
    route: 'GET /users/:id/moments',
    list: true,
    id: (m) => m.ownerId,
    who: ({ shown, feed }) => (shown ? feed : []),
  },
  {
    route: 'GET /feed/fading',
    list: true,
    who: ({ state }) => (state === 'fading' ? ['friend'] : []),
  },
  {
    route: 'GET /feed/new',
    query: '?since=2020-01-01T00:00:00Z',
    list: true,
    who: ({ feed }) => feed.slice(2),
  },
  { route: 'GET /memories', list: true, who: ownerWhen('expired') },
  {
    route: 'GET /notices',
    query: '?since=2020-01-01T00:00:00Z',
    list: true,
    who: ({ state, shown }) =>
      shown || ['hidden', 'expired'].includes(state) ? OWNER : [],
  },
  { route: 'GET /moments/:id', who: ({ opens }) => opens },
  { route: 'GET /media/:key', id: (m) => m.thumbKey, who: ({ opens }) => opens },
  {
    route: 'GET /media/:key',
    id: (m) => m.mediaKey,
    who: ({ state, opens }) => (state === 'locked' ? OWNER : opens),
  },
  {
    route: 'GET /media/:key',
    id: (m) => `${m.id}_first8s.mp4`,
    who: ({ state }) => (state === 'locked' ? EVERYONE : []),
  },
  { route: 'GET /moments/:id/tics', who: ownerUnlessDeleted },
  {
    route: 'GET /moments/:id/story',
    who: ({ state, opens, audience, shown }) =>
      !shown && state !== 'expired'
        ? []
        : opens.slice(0, audience || state === 'byMinor' ? 1 : 2),
    refusal: ({ opens }, name) => opens.includes(name) && 'story_not_allowed',
  },
  { route: 'GET /moments/:id/export', who: ownerUnlessDeleted },
  {
    route: 'POST /moments/:id/tics',
    body: () => ({ level: 1 }),
    who: ({ opens }) => opens.slice(1),
  },
  {
    route: 'POST /revivals',
    body: (m) => ({ momentId: m.id }),
    who: ownerWhen('expired'),
  },
  { route: 'DELETE /moments/:id', who: ownerUnlessDeleted },
]

const NO_WAY_TO_A_MOMENT = `
  GET /health, GET /server, POST /auth/session, DELETE /auth/session, POST /auth/oidc/start,
  GET /auth/oidc/callback, GET /me, PATCH /me, DELETE /me, PUT /me/avatar, DELETE /me/avatar,
  GET /me/notifications, PATCH /me/notifications, PUT /device-token, GET /users, GET /users/:id,
  GET /friends, DELETE /friends/:id, GET /friend-requests, POST /friend-requests,
  POST /friend-requests/:id/accept, POST /friend-requests/:id/decline,
  DELETE /friend-requests/:id, POST /invites/:code, GET /blocks, POST /blocks,
  DELETE /blocks/:id, POST /reports, POST /moments, GET /theme/today,
  GET /drafts/:key, DELETE /drafts/:key, GET /upload-progress, GET /notices/missed, POST /auth/recovery,
  POST /me/recovery-code, PUT /me/password, DELETE /me/other-sessions, POST /me/invite,
  GET /me/waiting, GET /reports, GET /friend-suggestions, GET /me/export`
  .trim()
  .split(/,\s+/)

test('every route is in this table, or named as no way to a moment', () => {
  expect(
    new Set([...WAYS.map(({ route }) => route), 'GET /links', ...NO_WAY_TO_A_MOMENT])
  ).toEqual(new Set(Object.keys(routes)))
})

async function momentIn(state, { world, owner }) {
  const { verdict = 'approve', audience } = STATES[state]
  const fields = audience && { audience }
  if (state === 'byMinor')
    world.ctx.db.run("UPDATE users SET birth_date = '2009-03-05' WHERE pk = ?", owner.pk)
  world.judge = async () => verdict
  if (state === 'pending') {
    const upload = await owner.upload(photo)
    await eventually(async () => expect((await owner.moment(upload)).held).toBe(true))
    return owner.moment(upload)
  }
  const seconds = { locked: 30, friendsUnlocked: 6 }[state]
  const moment = await (seconds
    ? owner.publish(await clockClip(seconds), { ...PEEK, ...fields })
    : owner.publish(photo, fields))
  if (verdict === 'approve') await world.person('giver').tic(moment, 1)
  if (/expired|revived/i.test(state)) world.advance(7 * DAY)
  if (state === 'fading') world.advance(22 * HOUR)
  if (/revived/i.test(state)) await owner.ok('POST /revivals', { momentId: moment.id })
  if (state === 'deleted') await owner.ok(`DELETE /moments/${moment.id}`)
  if (state === 'removed') ACTIONS.remove(world.ctx, moment.id)
  for (const reporter of world.crowd(state === 'hidden' ? 3 : 2)) {
    await reporter.ok('POST /reports', {
      targetUserId: owner.id,
      momentId: moment.id,
      reason: 'spam',
    })
  }
  return moment
}

test.each(Object.keys(STATES))('who can reach a moment that is %s', async (state) => {
  const cast = await startCast({ start: MONDAY + 3 * DAY })
  const { world, owner, friend, stranger } = cast
  const [blocked, blocker, suspended, deleted] = world.crowd(4, 'former')
  for (const other of [blocked, blocker, suspended, deleted]) await owner.befriend(other)
  const waiting = await Promise.all(
    [owner, friend, stranger].map((viewer) => listen(viewer))
  )
  const moment = await momentIn(state, cast)
  for (const [index, name] of EVERYONE.entries()) {
    const posts = (await waiting[index].heard('moment.posted')).length
    const wasPublished = !STATES[state].verdict
    expect(posts, `posted, ${name}`).toBe(
      name === 'friend' && wasPublished ? 1 + /revived/i.test(state) : 0
    )
    const tics = (await waiting[index].heard('tic.received')).length
    expect(tics, `received, ${name}`).toBe(+(name === 'owner' && wasPublished))
  }
  const viewers = Object.entries({
    signedOut: world.visitor,
    suspended,
    deleted,
    blocked,
    blocker,
    stranger,
    friend,
    owner,
  })

  // Sockets open first, so losing access must also end what they already follow.
  const early = await Promise.all(viewers.map(([, viewer]) => listen(viewer, moment)))
  await owner.ok('POST /blocks', { userId: blocked.id })
  await blocker.ok('POST /blocks', { userId: owner.id })
  await deleted.ok('DELETE /me')
  ACTIONS.suspend(world.ctx, suspended.id)

  const facts = { state, ...STATES[state] }
  for (const [name, viewer] of viewers) {
    const { events } = await listen(viewer, moment)
    expect(
      events.some((event) => event.moments?.length),
      `socket, ${name}`
    ).toBe(facts.opens.includes(name))
  }

  const link = await outcome(world.visitor, `GET /links?path=/m/${moment.id}`)
  expect(link.status, 'the public link').toBe(facts.shown ? 200 : 404)
  for (const route of NO_WAY_TO_A_MOMENT.filter((name) => name.startsWith('GET')))
    for (const viewer of [friend, stranger, blocked]) {
      const path = `${route.replace(/:\w+/, owner.id)}?since=2020-01-01T00:00:00Z`
      expect(await (await viewer.fetch(path)).text(), route).not.toContain(moment.id)
    }

  const missing = await outcome(stranger, `GET /moments/${randomUUID()}`)
  for (const { route, query = '', list, id = (m) => m.id, body, who, refusal } of WAYS) {
    for (const [name, viewer] of viewers) {
      const label = `${route}, ${name}`
      const response = await viewer.fetch(
        route.replace(/:\w+/, id(moment)) + query,
        body?.(moment)
      )
      const text = await response.text()
      expect(list ? text.includes(moment.id) : response.ok, label).toBe(
        who(facts).includes(name)
      )
      if (['signedOut', 'suspended', 'deleted'].includes(name))
        expect(response.status, label).toBe(401)
      else if (!response.ok && refusal?.(facts, name))
        expect(JSON.parse(text).error.code, label).toBe(refusal(facts, name))
      else if (!response.ok && name !== 'owner')
        expect({ status: response.status, ...JSON.parse(text).error }, label).toEqual(
          missing
        )
    }
  }

  for (const [index, [name]] of viewers.entries()) {
    const ticsHeard = (await early[index].heard('moment.expiresAt')).length
    expect(ticsHeard, `events, ${name}`).toBe(
      facts.shown && facts.opens.includes(name) ? 2 : 0
    )
  }
})
