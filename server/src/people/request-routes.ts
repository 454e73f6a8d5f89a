import { randomUUID } from 'node:crypto'
import { type Acquaintance, type FriendRequest, normalizeName } from '@moments/core'
import { requireProfile, type Viewer } from '../accounts/sessions'
import type { Context } from '../context'
import { invalid, notFound } from '../http/errors'
import { PAGE_LIMIT, pageOf, readCursor, TOP } from '../http/paging'
import type { Handlers } from '../http/router'
import { beginFriendship, REQUESTS_BETWEEN, tellBoth } from './friendships'
import { requireAcquaintance, userPk } from './people'
import { ACQUAINTANCE, PERSON_VISIBLE } from './sql'

function answer(
  ctx: Context,
  viewer: Viewer,
  id: string,
  status: 'accepted' | 'declined'
): FriendRequest {
  const { db } = ctx
  const request = db.get<{ requester: number; status: string }>(
    "SELECT requester, status FROM friend_requests WHERE id = ? AND addressee = ? AND status IN ('pending', ?)",
    id,
    viewer.pk,
    status
  )
  if (!request) throw notFound()
  requireAcquaintance(db, viewer.pk, request.requester)
  if (request.status === 'pending') {
    db.transaction(() => {
      db.run('UPDATE friend_requests SET status = ? WHERE id = ?', status, id)
      if (status === 'accepted') beginFriendship(db, viewer.pk, request.requester)
    })
    tellBoth(ctx, viewer.pk, request.requester)
  }
  return { id, status }
}

async function ask(
  ctx: Context,
  viewer: Viewer,
  addressee: number
): Promise<FriendRequest> {
  const { db } = ctx
  requireProfile(viewer)
  await ctx.limits.spend('friendRequests', viewer.pk)
  const { relation, requestId } = requireAcquaintance(db, viewer.pk, addressee)
  if (relation === 'self') throw invalid('userId', 'You cannot add yourself.')
  if (relation === 'incoming' && requestId)
    return answer(ctx, viewer, requestId, 'accepted')
  const standing = db.get<FriendRequest>(
    `SELECT id, status FROM friend_requests WHERE ${REQUESTS_BETWEEN} AND status != 'declined'`,
    { a: viewer.pk, b: addressee }
  )
  if (standing) return standing
  const id = randomUUID()
  db.run(
    `REPLACE INTO friend_requests (id, requester, addressee, status, created_at)
     VALUES (?, ?, ?, 'pending', ?)`,
    id,
    viewer.pk,
    addressee,
    ctx.clock()
  )
  tellBoth(ctx, viewer.pk, addressee)
  return { id, status: 'pending' }
}

export const requestRoutes = {
  'GET /friend-requests': ({ db }, { viewer, query }) => {
    const [before] = readCursor(query.cursor, [TOP])
    const [mine, theirs] =
      query.direction === 'incoming'
        ? ['addressee', 'requester']
        : ['requester', 'addressee']
    const rows = db.all<Acquaintance & { position: number }>(
      `SELECT r.pk AS position, ${ACQUAINTANCE}
       FROM friend_requests r JOIN users u ON u.pk = r.${theirs}
       WHERE r.${mine} = :viewer AND r.status = 'pending' AND r.pk < :before AND ${PERSON_VISIBLE}
       ORDER BY r.pk DESC LIMIT ${PAGE_LIMIT}`,
      { viewer: viewer.pk, before }
    )
    return pageOf(
      rows,
      ({ position }) => [position],
      ({ position: _, ...person }) => person
    )
  },

  'POST /friend-requests': (ctx, { viewer, body }) =>
    ask(ctx, viewer, userPk(ctx.db, body.userId)),

  'POST /friend-requests/:id/accept': (ctx, { viewer, params }) =>
    answer(ctx, viewer, params.id, 'accepted'),

  'POST /friend-requests/:id/decline': (ctx, { viewer, params }) =>
    answer(ctx, viewer, params.id, 'declined'),

  'DELETE /friend-requests/:id': (ctx, { viewer, params }) => {
    const [addressee] = ctx.db.values<number>(
      "DELETE FROM friend_requests WHERE id = ? AND requester = ? AND status = 'pending' RETURNING addressee",
      params.id,
      viewer.pk
    )
    if (!addressee) throw notFound()
    tellBoth(ctx, viewer.pk, addressee)
  },

  'POST /invites/:code': async (ctx, { viewer, params }) => {
    const inviter = ctx.db.value<number>(
      'SELECT pk FROM users WHERE invite_code = ?',
      normalizeName(params.code)
    )
    if (!inviter) throw notFound()
    if (inviter !== viewer.pk) await ask(ctx, viewer, inviter)
    return requireAcquaintance(ctx.db, viewer.pk, inviter)
  },
} satisfies Handlers
