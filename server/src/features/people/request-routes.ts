import { type Acquaintance, type FriendRequest, normalizeName } from '@moments/core'
import { invalid, notFound } from '../../base/errors'
import type { Limits } from '../../base/limits'
import { PAGE_LIMIT, pageOf, readCursor, TOP } from '../../base/paging'
import type { Handlers, Viewer } from '../../base/router'
import type { Records } from '../../records/events'
import { addRequest, answerRequest, cancelRequest } from '../../records/friendships'
import {
  ACQUAINTANCE,
  PERSON_VISIBLE,
  requireAcquaintance,
  userPk,
} from '../../records/people'
import { requireProfile } from '../../records/sessions'
import { inviterOf } from '../../records/users'

type Needs = Records & { limits: Limits }

async function sendRequest(
  needs: Needs,
  viewer: Viewer,
  addressee: number
): Promise<FriendRequest> {
  const { db } = needs
  requireProfile(viewer)
  await needs.limits.spend('friendRequests', viewer.pk)
  const { relation, requestId } = requireAcquaintance(db, viewer.pk, addressee)
  if (relation === 'self') throw invalid('userId', 'You cannot add yourself.')
  if (relation === 'incoming' && requestId)
    return answerRequest(needs, viewer.pk, requestId, 'accepted')
  return addRequest(needs, viewer.pk, addressee)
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

  'POST /friend-requests': (needs, { viewer, body }) =>
    sendRequest(needs, viewer, userPk(needs.db, body.userId)),

  'POST /friend-requests/:id/accept': (needs, { viewer, params }) =>
    answerRequest(needs, viewer.pk, params.id, 'accepted'),

  'POST /friend-requests/:id/decline': (needs, { viewer, params }) =>
    answerRequest(needs, viewer.pk, params.id, 'declined'),

  'DELETE /friend-requests/:id': (needs, { viewer, params }) =>
    cancelRequest(needs, viewer.pk, params.id),

  'POST /invites/:code': async (needs, { viewer, params }) => {
    const inviter = inviterOf(needs.db, normalizeName(params.code))
    if (!inviter) throw notFound()
    if (inviter !== viewer.pk) await sendRequest(needs, viewer, inviter)
    return requireAcquaintance(needs.db, viewer.pk, inviter)
  },
} satisfies Handlers<Needs>
