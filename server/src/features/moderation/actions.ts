import type { Db } from '../../base/db'
import { ApiError } from '../../base/errors'
import { applyAvatarVerdict, takeDownAvatar } from '../../records/avatars'
import type { RecordsAndMedia } from '../../records/media-folders'
import { lastDecisionOn, logDecision } from '../../records/moderation-log'
import {
  applyMomentVerdict,
  deleteMoment,
  rejectMoment,
  undoRemoval,
} from '../../records/moments/write'
import { userPk } from '../../records/people'
import {
  type Case,
  caseOfReport,
  dismissCase,
  overturnReports,
  upholdCase,
} from '../../records/reports'
import { closeAccount, liftSuspension } from '../../records/users'

type Deed = (needs: RecordsAndMedia, id: string, reason?: string | null) => unknown

const caseOfMoment = (db: Db, id: string): Case & { moment: number } =>
  db.get('SELECT owner AS target, pk AS moment FROM moments WHERE id = ?', id) as never

/** A moment that its owner deleted was kept only for this decision. */
function closeCase(decide: typeof dismissCase): Deed {
  return (needs, id) => {
    const reported = caseOfReport(needs.db, id)
    decide(needs, reported)
    const withdrawn = needs.db.value<string>(
      'SELECT id FROM moments WHERE pk = ? AND withdrawn_at IS NOT NULL',
      reported.moment
    )
    return withdrawn && deleteMoment(needs, withdrawn)
  }
}

/** Each takes the id of its subject. A case goes by the id of any of its reports. */
export const ACTIONS = {
  approve: (needs, id) =>
    applyMomentVerdict(needs, id, 'approve') || applyAvatarVerdict(needs, id, 'approve'),
  reject: (needs, id) =>
    applyMomentVerdict(needs, id, 'reject') || applyAvatarVerdict(needs, id, 'reject'),

  dismiss: closeCase(dismissCase),
  uphold: closeCase(upholdCase),

  remove: (needs, id) => {
    upholdCase(needs, caseOfMoment(needs.db, id))
    rejectMoment(needs, id, 'removed')
  },
  restore: (needs, id) => {
    const { moment } = caseOfMoment(needs.db, id)
    overturnReports(needs, moment)
    undoRemoval(needs, moment)
  },

  removeAvatar: (needs, id) => {
    const target = needs.db.value('SELECT owner FROM avatars WHERE id = ?', id) as number
    upholdCase(needs, { target, moment: null })
    takeDownAvatar(needs, id)
  },

  // Cases on the person's moments stay open: each moment still needs its own decision.
  suspend: (needs, id, reason = null) => {
    const target = userPk(needs.db, id)
    upholdCase(needs, { target, moment: null })
    closeAccount(needs, target, 'suspended', reason)
  },
  reinstate: (needs, id) => liftSuspension(needs, userPk(needs.db, id)),
} satisfies Record<string, Deed>

export type Action = keyof typeof ACTIONS

/** The actions that ask first, and take a reason. */
export const GRAVE_ACTIONS = ['remove', 'removeAvatar', 'suspend'] as const
export type GraveAction = (typeof GRAVE_ACTIONS)[number]

export const UNDOING: Partial<Record<Action, Action>> = {
  reject: 'approve',
  remove: 'restore',
  removeAvatar: 'approve',
  suspend: 'reinstate',
}

const ownerIn = (table: string, where: string): string => `
  SELECT owner FROM ${table} q JOIN users u ON u.pk = owner
  WHERE q.id = :id AND u.deleted_at IS NULL AND (${where})`
const HELD = `${ownerIn('moments', "status = 'pending' AND held")}
  UNION ALL ${ownerIn('avatars', "status = 'held'")}`
const OPEN_CASE = "SELECT target FROM reports WHERE id = :id AND status = 'open'"

/** For each action, the person concerned, if it can be done to `:id` now. */
const APPLIES: Record<Action, string> = {
  approve: `${HELD} UNION ALL ${ownerIn('moments', "status = 'rejected' AND rejection = 'guidelines'")}
    UNION ALL ${ownerIn('avatars', "status = 'rejected'")}`,
  reject: HELD,
  dismiss: OPEN_CASE,
  uphold: `${OPEN_CASE} AND NOT EXISTS (SELECT 1 FROM moments
    WHERE pk = moment AND status IN ('live', 'expired')
      AND (SELECT deleted_at IS NULL FROM users WHERE pk = owner))`,
  remove: ownerIn('moments', "status IN ('live', 'expired')"),
  restore: ownerIn('moments', "status = 'rejected' AND rejection = 'removed'"),
  removeAvatar: ownerIn('avatars', "status = 'approved'"),
  suspend: 'SELECT pk FROM users WHERE id = :id AND active',
  reinstate:
    'SELECT pk FROM users WHERE id = :id AND suspended_at IS NOT NULL AND deleted_at IS NULL',
}

export function personConcerned(db: Db, action: Action, id: string): number | undefined {
  return db.value(APPLIES[action], { id })
}

export function settled(): ApiError {
  return new ApiError(409, 'settled', 'That has already been dealt with.')
}

export type Order = { moderator: number; action: Action; id: string; reason?: string }

function reportedFor(db: Db, id: string): string | null {
  return db.value(
    `SELECT 'Reported for ' || replace(group_concat(DISTINCT r.reason), ',', ', ')
     FROM reports one JOIN reports r ON r.target = one.target AND r.moment IS one.moment
     WHERE one.id = ? AND r.status = 'open'`,
    id
  ) as string | null
}

/** Gives the entry in the log. Sending a form twice gives the first entry again. */
export async function act(needs: RecordsAndMedia, order: Order): Promise<number> {
  const { db } = needs
  const { moderator, action, id } = order
  const person = personConcerned(db, action, id)
  if (!person) {
    const last = lastDecisionOn(db, id)
    if (last?.action === action) return last.pk
    throw settled()
  }
  if (action === 'suspend' && person === moderator)
    throw new ApiError(403, 'own_account', 'You cannot suspend your own account.')
  const reason = order.reason ?? reportedFor(db, id)
  const deed: Deed = ACTIONS[action]
  const [entry, removingFiles] = db.transaction((): [number, unknown] => [
    logDecision(needs, { moderator, action, subjectId: id, person, reason }),
    deed(needs, id, reason),
  ])
  await removingFiles
  return entry
}
