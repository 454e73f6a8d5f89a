import type { Suggestion } from '@moments/core'
import type { Calendar } from '../../base/clock'
import { adultsBornBy, isAdultToday } from '../../records/ages'
import type { Records } from '../../records/events'
import { ACQUAINTANCE, PERSON_VISIBLE } from '../../records/people'

const MAX_SUGGESTIONS = 10
/** Candidates come from a bounded sample, so that the cost does not grow with the graph. */
const NEWEST_FRIENDS = 50
const FRIENDS_OF_EACH = 200

const SUGGESTIONS = `
  WITH near AS MATERIALIZED (
    SELECT s.friend FROM friend_spans s CROSS JOIN users u ON u.pk = s.friend
    WHERE s.user = :viewer AND s.until IS NULL AND u.active
    ORDER BY s.since DESC LIMIT ${NEWEST_FRIENDS}),
  candidates AS MATERIALIZED (
    SELECT theirs.value AS pk, count(*) AS paths FROM near, json_each((
      SELECT json_group_array(friend) FROM (
        SELECT friend FROM friends WHERE user = near.friend
        ORDER BY friend DESC LIMIT ${FRIENDS_OF_EACH}))) theirs
    GROUP BY 1),
  chosen AS MATERIALIZED (
    SELECT u.pk FROM candidates c CROSS JOIN users u ON u.pk = c.pk
    WHERE u.pk != :viewer AND (NOT :isAdult OR u.birth_date <= :adultsBornBy)
      AND NOT EXISTS (SELECT 1 FROM friend_spans WHERE user = :viewer AND friend = c.pk)
      AND NOT EXISTS (SELECT 1 FROM friend_requests WHERE requester = :viewer AND addressee = c.pk)
      AND NOT EXISTS (SELECT 1 FROM friend_requests WHERE requester = c.pk AND addressee = :viewer)
      AND ${PERSON_VISIBLE}
    ORDER BY c.paths DESC, c.pk DESC LIMIT ${MAX_SUGGESTIONS})
  SELECT ${ACQUAINTANCE}, (
    SELECT count(*) FROM friends theirs
    CROSS JOIN friends mine ON mine.user = :viewer AND mine.friend = theirs.friend
    CROSS JOIN users mutual ON mutual.pk = theirs.friend
    WHERE theirs.user = u.pk AND mutual.active) AS mutualCount
  FROM chosen CROSS JOIN users u ON u.pk = chosen.pk ORDER BY mutualCount DESC, u.handle`

/** Friends of friends with whom the viewer has no history. Never someone under 18 for an adult. */
export function suggestFriends(needs: Records & Calendar, viewer: number): Suggestion[] {
  return needs.db.all(SUGGESTIONS, {
    viewer,
    isAdult: Number(isAdultToday(needs, viewer)),
    adultsBornBy: adultsBornBy(needs),
  })
}
