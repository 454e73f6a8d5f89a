import { type Html, html } from '../../../base/html'
import { PAGE_LIMIT, pageOf, readCursor, TOP } from '../../../base/paging'
import { AVATAR, mediaKey } from '../../../media/keys'
import { countWaiting, HELD_MOMENTS, uploadsIn, type Waiting } from '../waiting'
import { openCases } from './cases'
import { ENTRIES, entryView } from './log'
import {
  accountHeading,
  avatarPicture,
  button,
  type List,
  momentView,
  type Office,
} from './parts'

/** `sql` selects `q.pk` among its columns, and ends inside a WHERE clause. */
function newestFirst<Row>(sql: string, show: (office: Office, row: Row) => Html): List {
  const paged = `${sql} AND q.pk < ? ORDER BY q.pk DESC LIMIT ${PAGE_LIMIT}`
  return (office, cursor) =>
    pageOf(
      office.db.all<Row & { pk: number }>(paged, ...readCursor(cursor, [TOP])),
      (row) => [row.pk],
      (row) => show(office, row)
    )
}

function uploads(from: string, media: (office: Office, id: string) => Html): List {
  return newestFirst<{ id: string; owner: number; ownerId: string }>(
    `SELECT q.pk, q.id, q.owner, u.id AS ownerId FROM ${from}`,
    (office, { id, owner, ownerId }) => html`
      <article>${accountHeading(office.db, owner)}${media(office, id)}<div class="row">
        ${button(office, 'approve', id)}${button(office, 'reject', id)}${button(office, 'suspend', ownerId)}
      </div></article>`
  )
}

export const QUEUES = {
  reports: { tab: 'Reports', title: 'Open reports', list: openCases },
  held: { tab: 'Held', title: 'Held uploads', list: uploads(HELD_MOMENTS, momentView) },
  avatars: {
    tab: 'Avatars',
    title: 'Held and rejected avatars',
    list: uploads(uploadsIn('avatars', "q.status IN ('held', 'rejected')"), (_, id) =>
      avatarPicture(mediaKey(id, AVATAR))
    ),
  },
  rejected: {
    tab: 'Rejected',
    title: 'Rejected uploads',
    list: uploads(
      uploadsIn('moments', "q.status = 'rejected' AND q.rejection = 'guidelines'"),
      momentView
    ),
  },
  suspended: {
    tab: 'Suspended',
    title: 'Suspended accounts',
    list: newestFirst<{ pk: number; id: string }>(
      'SELECT q.pk, q.id FROM users q WHERE q.suspended_at IS NOT NULL AND q.deleted_at IS NULL',
      (office, { pk, id }) => html`<article>${accountHeading(office.db, pk)}
        <div class="row">${button(office, 'reinstate', id)}</div></article>`
    ),
  },
  log: { tab: 'Log', title: 'Log', list: newestFirst(ENTRIES, entryView) },
} satisfies Record<string, { tab: string; title: string; list: List }>

export type QueueName = keyof typeof QUEUES

export function queueView(office: Office, queue: QueueName, cursor?: string): Html {
  const { items, nextCursor } = QUEUES[queue].list(office, cursor)
  return html`${items.length > 0 ? items : html`<p>Nothing here.</p>`}
    ${nextCursor && html`<a class="more" href="?queue=${queue}&cursor=${nextCursor}">More</a>`}`
}

export function officeHeader({ db }: Office, current?: QueueName): Html {
  const waiting = countWaiting(db)
  const tabs = Object.entries(QUEUES).map(([name, { tab }]) => {
    const count = waiting[name as keyof Waiting]
    return html`<a href="/moderation?queue=${name}"${name === current && html` aria-current="page"`}>${tab}${count > 0 && html` <b>${count}</b>`}</a>`
  })
  return html`<header><a href="/moderation">Moments moderation</a>
      <form method="post" action="/moderation/sign-out"><button>Sign out</button></form></header>
    <nav aria-label="Queues">${tabs}</nav>
    <form class="row" role="search" action="/moderation">
      <input name="handle" aria-label="Handle to look up" placeholder="@handle" autocapitalize="none" spellcheck="false" required>
      <button>Look up</button></form>`
}
