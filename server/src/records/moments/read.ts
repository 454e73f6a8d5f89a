import type { Audience, Moment, MomentKind, TicLevel } from '@moments/core'
import type { Db } from '../../base/db'
import { isBlocked } from '../relations'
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
  audience: Audience
  held: 0 | 1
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
  giverCount: number
  lives: number
  rejection: Rejection | null
  blocked: 0 | 1
  myTicLevel: TicLevel | null
}

const COLUMNS: Record<keyof MomentRecord, string> = {
  pk: 'm.pk',
  id: 'm.id',
  owner: 'm.owner',
  ownerId: 'u.id',
  handle: 'u.handle',
  displayName: 'u.display_name',
  avatarKey: 'u.avatar_key',
  ownerActive: 'm.owner_active',
  kind: 'm.kind',
  status: 'm.status',
  audience: 'm.audience',
  held: 'm.held',
  hidden: 'm.hidden',
  width: 'm.width',
  height: 'm.height',
  placeholder: 'm.placeholder',
  durationSec: 'm.duration_sec',
  overlayText: 'm.overlay_text',
  mentions: 'm.mentions',
  themeId: 'm.theme_id',
  themePrompt: 'th.prompt',
  createdAt: 'm.created_at',
  publishedAt: 'm.published_at',
  revivedAt: 'm.revived_at',
  expiresAt: 'm.expires_at',
  totalTicMinutes: 'm.total_tic_minutes',
  giverCount: 'm.tic_count',
  lives: 'm.lives',
  rejection: 'm.rejection',
  blocked: isBlocked('m.owner'),
  myTicLevel: 't.level',
}
const NAMES = Object.keys(COLUMNS)

const select = (from: string): string => `
  SELECT json_group_array(json_array(${Object.values(COLUMNS)})) FROM ${from}
  CROSS JOIN users u ON u.pk = m.owner
  LEFT JOIN themes th ON th.id = m.theme_id
  LEFT JOIN tics t ON t.moment = m.pk AND t.giver = :viewer`

const BY_ID = `${select('moments m')} WHERE m.id = :id`
const BY_PKS = select(
  'json_each(:pks) wanted CROSS JOIN moments m ON m.pk = wanted.value'
)

function read(db: Db, sql: string, params: object): MomentRecord[] {
  return db.json<unknown[][]>(sql, params).map((row) => {
    const record: Record<string, unknown> = { ...COLUMNS }
    NAMES.forEach((name, index) => {
      record[name] = row[index]
    })
    return record as MomentRecord
  })
}

/** The viewer to name when the server reads a moment for its own purposes. */
export const NO_VIEWER = 0

export function findMoment(db: Db, viewer: number, id: string): MomentRecord | undefined {
  return read(db, BY_ID, { viewer, id })[0]
}

/** In the order given. */
export function findMoments(db: Db, viewer: number, pks: number[]): MomentRecord[] {
  return read(db, BY_PKS, { viewer, pks: JSON.stringify(pks) })
}
