import type { Db } from '../../base/db'
import { ApiError } from '../../base/errors'
import { PERSON_VISIBLE } from '../../records/people'
import { isFriend } from '../../records/relations'

function notAFriend(db: Db, viewer: number, userId: string): ApiError {
  const handle = db.value<string>(
    `SELECT handle FROM users u WHERE id = :userId AND ${PERSON_VISIBLE}`,
    { userId, viewer }
  )
  const message = `You can only mention your friends, and ${handle ? `@${handle}` : 'one of these people'} is not among them.`
  return new ApiError(400, 'invalid_input', message, { field: 'mentions', userId })
}

/** The mentioned people as a moment stores them. Refuses anyone who is not a friend. */
export function mentionedFriends(
  db: Db,
  viewer: number,
  ids: string[] = []
): string | null {
  const pks = ids.map((id) => {
    const sql = `SELECT pk FROM users u WHERE id = :id AND ${isFriend('u.pk')}`
    const pk = db.value<number>(sql, { id, viewer })
    if (!pk) throw notAFriend(db, viewer, id)
    return pk
  })
  return pks.length > 0 ? JSON.stringify(pks) : null
}
