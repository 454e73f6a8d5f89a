import type { MomentPage, Page, TicLevel } from '@moments/core'
import type { Context } from '../context'
import { iso } from '../http/iso'
import type { Json } from '../http/router'
import { BLOCKED_USERS } from '../people/sql'
import { sightOf } from './access'
import { present } from './present'
import type { MomentRecord } from './records'

const OWN_TICS = `
  SELECT t.moment, t.level FROM json_each(:pks) listed
  CROSS JOIN tics t INDEXED BY tics_by_giver ON t.moment = listed.value AND t.giver = :viewer`

/** Fills in a page of moment pks. Whatever SQL chose them, the access rule has the last word. */
export function presentPage<Listing extends Page<number>>(
  ctx: Context,
  viewer: number,
  { items: pks, ...rest }: Listing,
  now: number
): Json<MomentPage & Omit<Listing, 'items'>> {
  const { db } = ctx
  const blockedUsers = db.values<number>(BLOCKED_USERS, { viewer })
  const tics = db.all<{ moment: number; level: TicLevel }>(OWN_TICS, {
    viewer,
    pks: JSON.stringify(pks),
  })
  const items: string[] = []
  for (const card of ctx.cards.get(pks)) {
    const { pk, owner, mentions } = card.record
    const myTicLevel = tics.find(({ moment }) => moment === pk)?.level ?? null
    const blocked = blockedUsers.includes(owner) ? 1 : 0
    const isPersonal = owner === viewer || myTicLevel || blocked || mentions
    const record: MomentRecord = isPersonal
      ? { ...card.record, myTicLevel, blocked }
      : card.record
    if (sightOf(viewer, record, now) === 'none') continue
    const json =
      (!isPersonal && card.json) || JSON.stringify(present(ctx, viewer, record, now))
    // JSON.stringify gives a rope of pieces. The copy is one piece, which is quicker to read.
    if (!isPersonal) card.json ??= Buffer.from(json).toString()
    items.push(json)
  }
  return `{"items":[${items}],${JSON.stringify({ ...rest, serverTime: iso(now) }).slice(1)}`
}
