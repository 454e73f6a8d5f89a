import { MINUTE } from '@moments/core'
import { expect, test } from 'vitest'
import { range, startCast } from '../../test'
import { forgetExpiredSessions, openSession, SESSION_MS } from './sessions'

test('64 minutes of upkeep forget every expired session, and no other', async () => {
  const { world, owner, friend } = await startCast()
  const { ctx } = world
  const openMany = ({ pk }) =>
    ctx.db.transaction(() => range(1000).map(() => openSession(ctx, pk, 'app')))
  openMany(owner)
  world.advance(SESSION_MS)
  openMany(friend)
  for (const _minute of range(64)) {
    forgetExpiredSessions(ctx)
    world.advance(MINUTE)
  }
  expect(
    ctx.db.all('SELECT user, count(*) AS count FROM sessions GROUP BY user')
  ).toEqual([{ user: friend.pk, count: 1000 }])
})
