import { ADULT_AGE, type OwnReport } from '@moments/core'
import { type Html, html } from '../../../base/html'
import { splitKey } from '../../../media/keys'
import { isAdultToday } from '../../../records/ages'
import { ENTRIES, type Entry, entryView } from './log'
import {
  accountLink,
  accountOf,
  avatarPicture,
  button,
  momentView,
  type Office,
  quote,
  tag,
  timeOf,
} from './parts'

const NEWEST = 'ORDER BY pk DESC LIMIT 50'
const OUTCOMES = { open: 'open', actioned: 'upheld', dismissed: 'dismissed' }

function section(title: string, items: Html[]): Html {
  return html`<h2>${title}</h2>${items.length > 0 ? items : html`<p><small>None.</small></p>`}`
}

type Report = Pick<OwnReport, 'reason' | 'status'> & {
  other: number
  moment: number | null
  note: string | null
  at: number
}

function reports(office: Office, user: number, role: 'reporter' | 'target'): Html[] {
  const [other, word] = role === 'target' ? ['reporter', 'From'] : ['target', 'About']
  const rows = office.db.all<Report>(
    `SELECT ${other} AS other, moment, reason, note, status, created_at AS at
     FROM reports WHERE ${role} = ? ${NEWEST}`,
    user
  )
  return rows.map(
    (row) => html`<div class="entry"><div>
      <p>${word} ${accountLink(office.db, row.other)}: ${row.reason}</p>${quote(row.note)}
      <small>On ${row.moment ? 'a moment' : 'the account'}, ${timeOf(office, row.at)}: ${OUTCOMES[row.status]}</small>
      </div></div>`
  )
}

function liveMoments(office: Office, user: number): Html[] {
  const ids = office.db.values<string>(
    `SELECT id FROM moments WHERE owner = ? AND status = 'live' AND expires_at > ? ${NEWEST}`,
    user,
    office.clock()
  )
  return ids.map(
    (id) => html`<article><p></p>${momentView(office, id)}
      <div class="row">${button(office, 'remove', id)}</div></article>`
  )
}

/** Shows an age band, never the birth date, and live moments, never memories. */
export function accountView(office: Office, handle: string): Html {
  const { db } = office
  const found = db.get<{ pk: number; since: number; moderates: number }>(
    'SELECT pk, created_at AS since, is_moderator AS moderates FROM users WHERE handle = ?',
    handle
  )
  if (!found) return html`<p>Nobody has this handle.</p>`
  const { pk, id, displayName, avatarKey, state } = accountOf(db, found.pk)
  const band = isAdultToday(office, pk) ? `${ADULT_AGE} or older` : `Under ${ADULT_AGE}`
  const past = db.all<Entry>(`${ENTRIES} AND q.person = ? ${NEWEST}`, pk)
  return html`<p><bdi>${displayName}</bdi> <small>joined ${timeOf(office, found.since)}</small></p>
    <p class="row">${tag(band)}${tag(state, true)}${tag(found.moderates === 1 && 'Moderator')}</p>
    ${avatarKey && avatarPicture(avatarKey)}
    <div class="row">${button(office, 'suspend', id)}${button(office, 'reinstate', id)}
      ${avatarKey && button(office, 'removeAvatar', splitKey(avatarKey).id)}</div>
    ${section('Live moments', liveMoments(office, pk))}
    ${section('Reports about them', reports(office, pk, 'target'))}
    ${section('Reports by them', reports(office, pk, 'reporter'))}
    ${section(
      'Past actions',
      past.map((entry) => entryView(office, entry))
    )}`
}
