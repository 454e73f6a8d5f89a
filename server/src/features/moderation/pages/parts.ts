// What the back office's pages are built from.

import { formatCountdown, type Page } from '@moments/core'
import { DateTime } from 'luxon'
import type { Calendar } from '../../../base/clock'
import type { Db } from '../../../base/db'
import { type Html, html } from '../../../base/html'
import { mediaKey, WHOLE } from '../../../media/keys'
import { statusAt } from '../../../records/moments/access'
import { findMoment, type MomentRecord, NO_VIEWER } from '../../../records/moments/read'
import { type Action, personConcerned } from '../actions'

/** `moderator` is the one who is looking. */
export type Office = Calendar & { db: Db; moderator: number }
export type List = (office: Office, cursor?: string) => Page<Html>

export type Account = {
  pk: number
  id: string
  handle: string | null
  displayName: string | null
  avatarKey: string | null
  state: 'Deleted' | 'Suspended' | null
}

export function accountOf(db: Db, pk: number): Account {
  return db.get(
    `SELECT pk, id, handle, display_name AS displayName, avatar_key AS avatarKey,
       CASE WHEN deleted_at THEN 'Deleted' WHEN suspended_at THEN 'Suspended' END AS state
     FROM users WHERE pk = ?`,
    pk
  ) as Account
}

export function nameOf({ handle, state }: Account): string {
  if (handle) return `@${handle}`
  return state === 'Deleted' ? 'a deleted account' : 'an account with no profile'
}

export function accountLink(db: Db, pk: number | null): Html {
  if (!pk) return html`someone`
  const account = accountOf(db, pk)
  return account.handle
    ? html`<a href="/moderation?handle=${account.handle}">${nameOf(account)}</a>`
    : html`${nameOf(account)}`
}

export function tag(text: string | null | false, alarming = false): Html {
  return html`${text && html`<span class="tag${alarming && ' alarm'}">${text}</span>`}`
}

export function accountHeading(db: Db, pk: number): Html {
  const { displayName, state } = accountOf(db, pk)
  return html`<h2>${accountLink(db, pk)} <small><bdi>${displayName}</bdi></small> ${tag(state, true)}</h2>`
}

export function timeOf({ settings }: Calendar, ms: number): string {
  return DateTime.fromMillis(ms, { zone: settings.TIME_ZONE, locale: 'en' }).toFormat(
    'd LLL yyyy, HH:mm'
  )
}

export function quote(text: string | null): Html {
  return html`${text && html`<blockquote dir="auto">${text}</blockquote>`}`
}

const BUTTONS: Record<Action, [label: string, look?: string]> = {
  approve: ['Approve', 'primary'],
  reject: ['Reject', 'wary'],
  dismiss: ['Dismiss'],
  uphold: ['Uphold'],
  remove: ['Remove moment', 'wary'],
  restore: ['Restore'],
  removeAvatar: ['Remove avatar', 'wary'],
  suspend: ['Suspend account', 'wary'],
  reinstate: ['Reinstate'],
}

/** A button that posts to the page that it is on, or nothing if the action cannot be done. */
export function button(office: Office, action: Action, id: string, label?: string): Html {
  const person = personConcerned(office.db, action, id)
  if (!person || (action === 'suspend' && person === office.moderator)) return html``
  const [usual, look = ''] = BUTTONS[action]
  return html`<form method="post"><input type="hidden" name="id" value="${id}">
    <button name="action" value="${action}" class="${look}">${label ?? usual}</button></form>`
}

export function avatarPicture(key: string): Html {
  return html`<img class="avatar" src="/moderation/media/${key}" alt="The avatar">`
}

function stateTag(moment: MomentRecord, now: number): Html {
  const status = statusAt(moment, now)
  if (status === 'deleted') return tag('Deleted by its owner')
  if (status === 'pending') return tag('Not published yet')
  if (status === 'rejected') return tag('Not shown to anyone')
  if (moment.hidden) return tag('Hidden until you decide', true)
  if (!moment.ownerActive) return tag('Hidden with its account')
  if (status === 'expired') return tag('Ended')
  return tag(`Visible, ${formatCountdown((moment.expiresAt as number) - now)} left`)
}

/** A moment's media and text, and who can see it now. */
export function momentView({ db, clock }: Office, id: string): Html {
  const moment = findMoment(db, NO_VIEWER, id)
  if (!moment?.width) return html`<p>The moment has been deleted.</p>`
  const source = `/moderation/media/${mediaKey(id, WHOLE[moment.kind])}`
  const media =
    moment.kind === 'photo'
      ? html`<a href="${source}"><img loading="lazy" src="${source}" alt="The photo. Opens at full size"></a>`
      : html`<video controls playsinline preload="metadata" src="${source}" aria-label="The peek"></video>`
  return html`<div class="row">${stateTag(moment, clock())}
    ${tag(moment.audience === 'friends' ? 'For friends' : 'For everyone')}</div>
    ${media}${quote(moment.overlayText)}`
}
