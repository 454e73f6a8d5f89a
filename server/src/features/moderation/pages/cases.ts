import { type Html, html } from '../../../base/html'
import { PAGE_LIMIT, pageOf, readCursor } from '../../../base/paging'
import { splitKey } from '../../../media/keys'
import type { Case } from '../../../records/reports'
import {
  accountHeading,
  accountLink,
  accountOf,
  avatarPicture,
  button,
  type List,
  momentView,
  type Office,
  quote,
  timeOf,
} from './parts'

/** More reporters than this add nothing to a decision, and are only counted. */
const MAX_SHOWN = 20

type OpenCase = Case & { reportId: string; momentId: string | null; reporters: number }
type Report = { reporter: number; reason: string; note: string | null; at: number }

function reportsView(office: Office, reported: OpenCase): Html {
  const { db } = office
  const reports = db.all<Report>(
    `SELECT reporter, replace(group_concat(DISTINCT reason), ',', ', ') AS reason,
       group_concat(note, char(10)) AS note, min(created_at) AS at
     FROM reports WHERE target = :target AND moment IS :moment AND status = 'open'
     GROUP BY reporter ORDER BY note IS NULL, min(pk) LIMIT ${MAX_SHOWN}`,
    reported
  )
  const { reporters, momentId } = reported
  return html`<h3>${reporters === 1 ? '1 person' : `${reporters} people`} reported this ${momentId ? 'moment' : 'account'}</h3>
    ${reports.map(
      ({ reporter, reason, note, at }) => html`
      <p>${accountLink(db, reporter)}: ${reason} <small>${timeOf(office, at)}</small></p>${quote(note)}`
    )}`
}

function caseView(office: Office, reported: OpenCase): Html {
  const { reportId, momentId, target } = reported
  const { id, avatarKey, state } = accountOf(office.db, target)
  const shown = momentId
    ? momentView(office, momentId)
    : avatarKey && avatarPicture(avatarKey)
  const removal = momentId
    ? button(office, 'remove', momentId)
    : avatarKey && button(office, 'removeAvatar', splitKey(avatarKey).id)
  return html`<article>${accountHeading(office.db, target)}${shown}${reportsView(office, reported)}
    <div class="row">${button(office, 'dismiss', reportId)}${removal}
      ${(momentId || state) && button(office, 'uphold', reportId)}
      ${button(office, 'suspend', id)}</div></article>`
}

/** Hidden moments first, since their owners are waiting; then the oldest case. */
export const openCases: List = (office, cursor) => {
  const [rank, after] = readCursor<[number, number]>(cursor, [0, 0])
  const cases = office.db.all<OpenCase & { rank: number; first: number }>(
    `SELECT r.target, r.moment, m.id AS momentId, count(DISTINCT r.reporter) AS reporters,
       iif(m.hidden AND m.status != 'deleted', 0, 1) AS rank, min(r.pk) AS first, r.id AS reportId
     FROM reports r LEFT JOIN moments m ON m.pk = r.moment WHERE r.status = 'open'
     GROUP BY r.target, r.moment HAVING (rank, first) > (:rank, :after)
     ORDER BY rank, first LIMIT ${PAGE_LIMIT}`,
    { rank, after }
  )
  return pageOf(
    cases,
    ({ rank, first }) => [rank, first],
    (reported) => caseView(office, reported)
  )
}
