import type { Moment, MomentKind, TicLevel } from '@moments/core'
import type { Db } from '../db/db'
import { isBlocked } from '../people/sql'
import type { Rejection } from './rejections'

/** A stored moment, with the facts about one viewer that access and display need. */
export type MomentRecord = {
  pk: number
  id: string
  owner: number
  ownerId: string
  handle: string
  displayName: string
  avatarKey: string | null
  ownerActive: 0 | 1
  kind: MomentKind
  status: Moment['status']
  hidden: 0 | 1
  width: number | null
  height: number | null
  placeholder: string | null
  durationSec: number | null
  overlayText: string | null
  mentions: string | null
  themeId: string | null
  themePrompt: string | null
  createdAt: number
  publishedAt: number | null
  revivedAt: number | null
  expiresAt: number | null
  totalTicMinutes: number
  rejection: Rejection | null
  blocked: 0 | 1
  myTicLevel: TicLevel | null
}

const select = (from: string): string => `
  SELECT m.pk, m.id, m.owner, u.id AS ownerId, u.handle, u.display_name AS displayName,
    u.avatar_key AS avatarKey, m.owner_active AS ownerActive, m.kind, m.status, m.hidden,
    m.width, m.height, m.placeholder, m.duration_sec AS durationSec,
    m.overlay_text AS overlayText, m.mentions, m.theme_id AS themeId, th.prompt AS themePrompt,
    m.created_at AS createdAt, m.published_at AS publishedAt, m.revived_at AS revivedAt,
    m.expires_at AS expiresAt, m.total_tic_minutes AS totalTicMinutes, m.rejection,
    ${isBlocked('m.owner')} AS blocked, t.level AS myTicLevel
  FROM ${from}
  CROSS JOIN users u ON u.pk = m.owner
  LEFT JOIN themes th ON th.id = m.theme_id
  LEFT JOIN tics t ON t.moment = m.pk AND t.giver = :viewer`

const BY_ID = `${select('moments m')} WHERE m.id = :id`
const BY_PKS = select(
  'json_each(:pks) wanted CROSS JOIN moments m ON m.pk = wanted.value'
)

/** The viewer to name when the server reads a moment for its own purposes. */
export const NOBODY = 0

export function findRecord(db: Db, viewer: number, id: string): MomentRecord | undefined {
  return db.get<MomentRecord>(BY_ID, { viewer, id })
}

/** In the order given. */
export function findRecords(db: Db, viewer: number, pks: number[]): MomentRecord[] {
  return db.all<MomentRecord>(BY_PKS, { viewer, pks: JSON.stringify(pks) })
}
