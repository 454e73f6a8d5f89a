import type { MomentPage, Page, TicLevel } from '@moments/core'
import { iso } from '../../base/clock'
import type { Json } from '../../base/router'
import type { Records } from '../events'
import { accessTo } from './access'
import type { MomentCache } from './cache'
import { presentMoment } from './present'
import type { MomentRecord } from './read'

export type PageNeeds = Records & { momentCache: MomentCache }

const OWN_TICS = `
  SELECT t.moment, t.level FROM json_each(:pks) listed
  CROSS JOIN tics t ON t.moment = listed.value AND t.giver = :viewer`

/** Fills in a page of moment pks. Whatever SQL chose them, the access rule has the last word. */
export function presentPage<Listing extends Page<number>>(
  needs: PageNeeds,
  viewer: number,
  { items: pks, ...rest }: Listing,
  now: number
): Json<MomentPage & Omit<Listing, 'items'>> {
  const { db, momentCache } = needs
  const blockedUsers = momentCache.blockedWith(viewer)
  const tics = db.all<{ moment: number; level: TicLevel }>(OWN_TICS, {
    viewer,
    pks: JSON.stringify(pks),
  })
  const items: string[] = []
  for (const cached of momentCache.list(pks)) {
    const { pk, owner, mentions } = cached.record
    const myTicLevel = tics.find(({ moment }) => moment === pk)?.level ?? null
    const blocked = blockedUsers.includes(owner) ? 1 : 0
    const isPersonal = owner === viewer || myTicLevel || blocked || mentions
    const record: MomentRecord = isPersonal
      ? { ...cached.record, myTicLevel, blocked }
      : cached.record
    if (accessTo(viewer, record, now) === 'none') continue
    const json =
      (!isPersonal && cached.json) ||
      JSON.stringify(presentMoment(needs, viewer, record, now))
    // JSON.stringify gives a rope of pieces. The copy is one piece, which is quicker to read.
    if (!isPersonal) cached.json ??= Buffer.from(json).toString()
    items.push(json)
  }
  return `{"items":[${items}],${JSON.stringify({ ...rest, serverTime: iso(now) }).slice(1)}`
}
