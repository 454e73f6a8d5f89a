import type { Acquaintance, Page, QueryOf } from '@moments/core'
import type { Db } from '../../base/db'
import { PAGE_LIMIT, pageOf, readCursor } from '../../base/paging'
import type { Handlers } from '../../base/router'
import type { Records } from '../../records/events'
import { endFriendship } from '../../records/friendships'
import {
  ACQUAINTANCE,
  PERSON_VISIBLE,
  requireAcquaintance,
  userPk,
} from '../../records/people'

/** Matches by range, not LIKE, so no character is special. "~" sorts after any handle. */
function searchHandles(
  db: Db,
  viewer: number,
  among: string,
  { q, cursor }: QueryOf<'GET /users'>
): Page<Acquaintance> {
  const [after] = readCursor<[string]>(cursor, [''])
  const rows = db.all<Acquaintance>(
    `SELECT ${ACQUAINTANCE} FROM users u WHERE u.pk IN (
       SELECT u.pk FROM ${among}
       WHERE u.handle >= max(:q, :after) AND u.handle != :after AND u.handle < :q || '~'
         AND ${PERSON_VISIBLE}
       ORDER BY u.handle LIMIT ${PAGE_LIMIT})
     ORDER BY u.handle`,
    { viewer, q, after }
  )
  return pageOf(
    rows,
    ({ handle }) => [handle],
    (row) => row
  )
}

export const peopleRoutes = {
  'GET /users': ({ db }, { viewer, query }) =>
    searchHandles(db, viewer.pk, 'users u', query),

  'GET /users/:id': ({ db }, { viewer, params }) =>
    requireAcquaintance(db, viewer.pk, userPk(db, params.id)),

  'GET /friends': ({ db }, { viewer, query }) =>
    searchHandles(
      db,
      viewer.pk,
      'friends f CROSS JOIN users u ON f.user = :viewer AND u.pk = f.friend',
      query
    ),

  'DELETE /friends/:id': (needs, { viewer, params }) =>
    endFriendship(needs, viewer.pk, userPk(needs.db, params.id)),
} satisfies Handlers<Records>
