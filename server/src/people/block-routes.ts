import type { Person } from '@moments/core'
import { invalid } from '../http/errors'
import { PAGE_LIMIT, pageOf, readCursor } from '../http/paging'
import type { Handlers } from '../http/router'
import { announceOwnerChange } from '../live/announce'
import { endFriendship } from './friendships'
import { userPk } from './people'
import { PERSON } from './sql'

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

  'POST /blocks': (ctx, { viewer, body }) => {
    const { db } = ctx
    const blocked = userPk(db, body.userId)
    if (blocked === viewer.pk) throw invalid('userId', 'You cannot block yourself.')
    db.transaction(() => {
      db.run(
        'INSERT OR IGNORE INTO blocks VALUES (?, ?, ?)',
        viewer.pk,
        blocked,
        ctx.clock()
      )
      endFriendship(ctx, viewer.pk, blocked)
    })
    for (const user of [viewer.pk, blocked]) announceOwnerChange(ctx, user)
  },

  'DELETE /blocks/:id': ({ db }, { viewer, params }) => {
    db.run(
      'DELETE FROM blocks WHERE blocker = ? AND blocked = ?',
      viewer.pk,
      userPk(db, params.id)
    )
  },
} satisfies Handlers
