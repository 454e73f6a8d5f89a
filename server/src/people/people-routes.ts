import type { Acquaintance, Page, QueryOf } from '@moments/core'
import type { Db } from '../db/db'
import { PAGE_LIMIT, pageOf, readCursor } from '../http/paging'
import type { Handlers } from '../http/router'
import { endFriendship } from './friendships'
import { requireAcquaintance, userPk } from './people'
import { ACQUAINTANCE, PERSON_VISIBLE } from './sql'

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

  'DELETE /friends/:id': (ctx, { viewer, params }) =>
    endFriendship(ctx, viewer.pk, userPk(ctx.db, params.id)),
} satisfies Handlers
