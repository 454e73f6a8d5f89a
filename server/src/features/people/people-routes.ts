import {
  type Acquaintance,
  MIN_SEARCH_LENGTH,
  type Page,
  type QueryOf,
} from '@moments/core'
import type { Calendar } from '../../base/clock'
import { PAGE_LIMIT, pageOf, readCursor } from '../../base/paging'
import type { Handlers } from '../../base/router'
import { adultsBornBy } from '../../records/ages'
import type { Records } from '../../records/events'
import { endFriendship } from '../../records/friendships'
import {
  ACQUAINTANCE,
  PERSON_VISIBLE,
  requireAcquaintance,
  userPk,
} from '../../records/people'
import { isFriend } from '../../records/relations'
import { suggestFriends } from './suggestions'

/** Each ends inside a WHERE clause. */
const FINDABLE = `users u WHERE
  (u.birth_date <= :adultsBornBy OR u.handle = :q OR u.pk = :viewer OR ${isFriend('u.pk')})`
const FRIENDS = 'friends f CROSS JOIN users u ON u.pk = f.friend WHERE f.user = :viewer'

/** Matches by range, not LIKE, so no character is special. "~" sorts after any handle. */
function searchHandles(
  needs: Records & Calendar,
  viewer: number,
  among: string,
  { q, cursor }: QueryOf<'GET /users'>
): Page<Acquaintance> {
  const [after] = readCursor<[string]>(cursor, [''])
  const rows = needs.db.all<Acquaintance>(
    `SELECT ${ACQUAINTANCE} FROM users u WHERE u.pk IN (
       SELECT u.pk FROM ${among}
         AND u.handle >= max(:q, :after) AND u.handle != :after AND u.handle < :q || '~'
         AND ${PERSON_VISIBLE}
       ORDER BY u.handle LIMIT ${PAGE_LIMIT})
     ORDER BY u.handle`,
    { viewer, q, after, adultsBornBy: adultsBornBy(needs) }
  )
  return pageOf(
    rows,
    ({ handle }) => [handle],
    (row) => row
  )
}

export const peopleRoutes = {
  'GET /users': (needs, { viewer, query }) =>
    query.q.length < MIN_SEARCH_LENGTH
      ? { items: [], nextCursor: null }
      : searchHandles(needs, viewer.pk, FINDABLE, query),

  'GET /users/:id': ({ db }, { viewer, params }) =>
    requireAcquaintance(db, viewer.pk, userPk(db, params.id)),

  'GET /friends': (needs, { viewer, query }) =>
    searchHandles(needs, viewer.pk, FRIENDS, query),

  'GET /friend-suggestions': (needs, { viewer }) => ({
    items: suggestFriends(needs, viewer.pk),
    nextCursor: null,
  }),

  'DELETE /friends/:id': (needs, { viewer, params }) =>
    endFriendship(needs, viewer.pk, userPk(needs.db, params.id)),
} satisfies Handlers<Records & Calendar>
