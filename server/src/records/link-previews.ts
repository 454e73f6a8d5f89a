// What anyone who holds a link may learn without signing in.

import { type LinkPreview, parseLink } from '@moments/core'
import { type Calendar, iso } from '../base/clock'
import type { Db } from '../base/db'
import { isAdultToday } from './ages'
import { accessTo } from './moments/access'
import { findMoment, NO_VIEWER } from './moments/read'

type Needs = Calendar & { db: Db }
type Sender = {
  owner: number
  handle: string
  displayName: string
  expiresAt: number | null
}

function momentSender({ db, clock }: Needs, id: string): Sender | undefined {
  const moment = findMoment(db, NO_VIEWER, id)
  return moment && accessTo(NO_VIEWER, moment, clock()) !== 'none' ? moment : undefined
}

function inviteSender({ db }: Needs, code: string): Sender | undefined {
  return db.get<Sender>(
    `SELECT pk AS owner, handle, display_name AS displayName, NULL AS expiresAt
     FROM users WHERE invite_code = ? AND active AND handle IS NOT NULL`,
    code
  )
}

/** Null alike for a link that is unknown and for one that has ended, or is hidden or deleted. */
export function previewOf(needs: Needs, path: string): LinkPreview | null {
  const link = parseLink(path)
  const sender =
    link && (link.kind === 'moment' ? momentSender : inviteSender)(needs, link.id)
  if (!sender) return null
  return {
    handle: sender.handle,
    displayName: isAdultToday(needs, sender.owner) ? sender.displayName : null,
    expiresAt: sender.expiresAt === null ? null : iso(sender.expiresAt),
    serverTime: iso(needs.clock()),
  }
}
