import type { Context } from '../context'
import type { Db } from '../db/db'

export const REQUESTS_BETWEEN =
  '((requester = :a AND addressee = :b) OR (requester = :b AND addressee = :a))'

function nextGraphVersion(db: Db): number {
  return db.value(
    'UPDATE friend_graph SET version = version + 1 RETURNING version'
  ) as number
}

export function tellBoth({ hub }: Context, a: number, b: number): void {
  for (const user of [a, b]) hub.send(user, { type: 'people.changed' })
}

export function beginFriendship(db: Db, a: number, b: number): void {
  db.run(
    'INSERT INTO friend_spans (user, friend, since) VALUES (:a, :b, :since), (:b, :a, :since)',
    {
      a,
      b,
      since: nextGraphVersion(db),
    }
  )
}

/** Also drops any request between the two. */
export function endFriendship(ctx: Context, a: number, b: number): void {
  const { db } = ctx
  const changes = db.transaction(
    () =>
      db.run(`DELETE FROM friend_requests WHERE ${REQUESTS_BETWEEN}`, { a, b }) +
      db.run(
        `UPDATE friend_spans SET until = :until, ended_at = :now
         WHERE ((user = :a AND friend = :b) OR (user = :b AND friend = :a)) AND until IS NULL`,
        { a, b, until: nextGraphVersion(db), now: ctx.clock() }
      )
  )
  if (changes) tellBoth(ctx, a, b)
}
