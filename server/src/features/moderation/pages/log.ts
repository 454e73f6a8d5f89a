import { type Html, html } from '../../../base/html'
import { lastDecisionOn } from '../../../records/moderation-log'
import { type Action, UNDOING } from '../actions'
import { accountLink, button, type Office, timeOf } from './parts'

export type Entry = {
  pk: number
  moderator: number
  action: Action
  subjectId: string
  person: number | null
  reason: string | null
  at: number
}

/** Selects entries as `q`, and ends inside a WHERE clause. */
export const ENTRIES = `SELECT q.pk, q.moderator, q.action, q.subject_id AS subjectId, q.person,
  q.reason, q.created_at AS at FROM moderation_log q WHERE true`

const DEEDS: Record<Action, string> = {
  approve: 'Approved an upload by',
  reject: 'Rejected an upload by',
  dismiss: 'Dismissed reports about',
  uphold: 'Upheld reports about',
  remove: 'Removed a moment by',
  restore: 'Restored a moment by',
  removeAvatar: 'Removed the avatar of',
  suspend: 'Suspended',
  reinstate: 'Reinstated',
}

export function entryView(office: Office, entry: Entry): Html {
  const { db } = office
  const { action, subjectId, reason } = entry
  const undoing =
    lastDecisionOn(db, subjectId)?.pk === entry.pk && (UNDOING[action] ?? null)
  return html`<div class="entry"><div>
    <p>${DEEDS[action]} ${accountLink(db, entry.person)}</p>
    ${reason && html`<p dir="auto">${reason}</p>`}
    <small>By ${accountLink(db, entry.moderator)}, ${timeOf(office, entry.at)}</small>
    </div>${undoing && button(office, undoing, subjectId, 'Undo')}</div>`
}

/** The result of what the moderator has just done. */
export function resultView(office: Office, pk: number): Html {
  const entry = office.db.get<Entry>(`${ENTRIES} AND q.pk = ?`, pk)
  return entry ? html`<div role="status">${entryView(office, entry)}</div>` : html``
}
