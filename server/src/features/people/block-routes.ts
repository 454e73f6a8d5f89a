import type { Person } from '@moments/core'
import { invalid } from '../../base/errors'
import { PAGE_LIMIT, pageOf, readCursor } from '../../base/paging'
import type { Handlers } from '../../base/router'
import { addBlock, removeBlock } from '../../records/blocks'
import type { Records } from '../../records/events'
import { PERSON, userPk } from '../../records/people'

export const blockRoutes = {
  'GET /blocks': ({ db }, { viewer, query }) => {
    const [after] = readCursor<[string]>(query.cursor, [''])
    const rows = db.all<Person>(
      `SELECT ${PERSON} FROM blocks b CROSS JOIN users u ON u.pk = b.blocked
       WHERE b.blocker = ? AND u.active AND u.handle > ? ORDER BY u.handle LIMIT ${PAGE_LIMIT}`,
      viewer.pk,
      after
    )
    // A block closes all of a person's media, their avatar included.
    return pageOf(
      rows,
      ({ handle }) => [handle],
      (row) => ({ ...row, avatarKey: null })
    )
  },

  'POST /blocks': (needs, { viewer, body }) => {
    const { db } = needs
    const blocked = userPk(db, body.userId)
    if (blocked === viewer.pk) throw invalid('userId', 'You cannot block yourself.')
    addBlock(needs, viewer.pk, blocked)
  },

  'DELETE /blocks/:id': (needs, { viewer, params }) =>
    removeBlock(needs, viewer.pk, userPk(needs.db, params.id)),
} satisfies Handlers<Records>
