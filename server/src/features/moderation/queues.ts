import type { Page } from '@moments/core'
import { iso } from '../../base/clock'
import type { Db } from '../../base/db'
import { type Html, html } from '../../base/html'
import { PAGE_LIMIT, pageOf } from '../../base/paging'
import { AVATAR, mediaKey, WHOLE } from '../../media/keys'
import { findMoment, NO_VIEWER } from '../../records/moments/read'
import type { Action } from './actions'

type Queue = { title: string; read: (db: Db, before: number) => Page<Html> }

/** `sql` calls its main table `q`, and ends inside a WHERE clause. */
function queue<Row>(title: string, sql: string, show: (row: Row, db: Db) => Html): Queue {
  const paged = `SELECT q.pk, ${sql} AND q.pk < ? ORDER BY q.pk DESC LIMIT ${PAGE_LIMIT}`
  return {
    title,
    read: (db, before) =>
      pageOf(
        db.all<Row & { pk: number }>(paged, before),
        (row) => [row.pk],
        (row) => html`<article>${show(row, db)}</article>`
      ),
  }
}

function button(label: string, action: Action, id: string): Html {
  return html`<form method="post"><input type="hidden" name="id" value="${id}">
    <button name="action" value="${action}">${label}</button></form>`
}

function picture(key: string): Html {
  return html`<img src="/moderation/media/${key}" alt="The picture under review">`
}

function momentView(db: Db, id: string): Html {
  const moment = findMoment(db, NO_VIEWER, id)
  if (!moment?.width) return html`<p>The moment has been deleted.</p>`
  const key = mediaKey(id, WHOLE[moment.kind])
  const media =
    moment.kind === 'photo'
      ? picture(key)
      : html`<video controls preload="metadata" src="/moderation/media/${key}"></video>`
  return html`${media}${moment.overlayText && html`<blockquote dir="auto">${moment.overlayText}</blockquote>`}`
}

type Upload = { id: string; handle: string; status: string }
const UPLOAD = 'q.id, q.status, u.handle'

function uploadView({ id, handle, status }: Upload, media: Html): Html {
  return html`<h2>@${handle}</h2>${media}<div class="actions">
    ${button('Approve', 'approve', id)}${status !== 'rejected' && button('Reject', 'reject', id)}</div>`
}

function momentQueue(title: string, where: string): Queue {
  return queue<Upload>(
    title,
    `${UPLOAD} FROM moments q JOIN users u ON u.pk = q.owner WHERE ${where}`,
    (row, db) => uploadView(row, momentView(db, row.id))
  )
}

type Report = Record<'id' | 'reason' | 'targetId', string> &
  Record<
    'note' | 'reporter' | 'target' | 'targetName' | 'avatarKey' | 'momentId',
    string | null
  >

function reportView(report: Report, db: Db): Html {
  const { momentId, targetId } = report
  const avatarKey = !momentId && report.avatarKey
  return html`<h2>@${report.target} (<bdi>${report.targetName}</bdi>): ${report.reason}</h2>
    <p>Reported by @${report.reporter}</p>
    ${report.note && html`<blockquote dir="auto">${report.note}</blockquote>`}
    ${momentId && momentView(db, momentId)}${avatarKey && picture(avatarKey)}
    <div class="actions">
      ${button('Dismiss', 'dismiss', report.id)}
      ${momentId && button('Remove moment', 'remove', momentId)}
      ${avatarKey && button('Remove avatar', 'removeAvatar', targetId)}
      ${button('Suspend account', 'suspend', targetId)}
    </div>`
}

export const QUEUES = {
  reports: queue(
    'Open reports',
    `q.id, q.reason, q.note, r.handle AS reporter, t.id AS targetId, t.handle AS target,
       t.display_name AS targetName, t.avatar_key AS avatarKey, m.id AS momentId
     FROM reports q JOIN users r ON r.pk = q.reporter JOIN users t ON t.pk = q.target
     LEFT JOIN moments m ON m.pk = q.moment WHERE q.status = 'open'`,
    reportView
  ),
  held: momentQueue('Held uploads', "q.status = 'pending' AND q.held = 1"),
  rejected: momentQueue(
    'Rejected uploads',
    "q.status = 'rejected' AND q.rejection = 'guidelines'"
  ),
  avatars: queue<Upload>(
    'Avatars',
    `${UPLOAD} FROM avatars q JOIN users u ON u.pk = q.owner WHERE q.status IN ('held', 'rejected')`,
    (row) => uploadView(row, picture(mediaKey(row.id, AVATAR)))
  ),
  suspended: queue<{ id: string; handle: string }>(
    'Suspended accounts',
    'q.id, q.handle FROM users q WHERE q.suspended_at IS NOT NULL AND q.deleted_at IS NULL',
    ({ id, handle }) => html`<h2>@${handle}</h2>${button('Reinstate', 'reinstate', id)}`
  ),
  log: queue<{ handle: string; action: string; subject: string; at: number }>(
    'Log',
    `u.handle, q.action, q.subject_id AS subject, q.created_at AS at
     FROM moderation_log q JOIN users u WHERE u.pk = q.moderator`,
    ({ handle, action, subject, at }) =>
      html`${iso(at)} @${handle}: ${action} <code>${subject}</code>`
  ),
} satisfies Record<string, Queue>
