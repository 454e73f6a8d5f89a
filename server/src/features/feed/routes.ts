import { type FeedPage, PAGE_SIZE, type Page } from '@moments/core'
import { iso } from '../../base/clock'
import { PAGE_LIMIT, pageOf, readCursor, TOP } from '../../base/paging'
import type { Handlers, Json, Viewer } from '../../base/router'
import { type PageNeeds, presentPage } from '../../records/moments/pages'
import { requireAcquaintance, userPk } from '../../records/people'
import {
  circleSlots,
  everyoneElseSlots,
  fadingSlots,
  idsFromOthersSince,
  personSlots,
  type Slot,
} from './queries'

const CIRCLE = 0
const EVERYONE_ELSE = 1

function feedPage(needs: PageNeeds, viewer: Viewer, cursor?: string): Json<FeedPage> {
  const { db } = needs
  const now = needs.clock()
  const latestGraph = db.value('SELECT version FROM friend_graph') as number
  const [phase, at, pk, graph] = readCursor<[number, number, number, number]>(cursor, [
    CIRCLE,
    TOP,
    TOP,
    latestGraph,
  ])
  const list = { viewer: viewer.pk, now, graph, at, pk }
  const circle = phase === CIRCLE ? circleSlots(db, list, viewer.friendsCount) : []
  const others =
    circle.length < PAGE_LIMIT
      ? everyoneElseSlots(db, phase === CIRCLE ? { ...list, at: TOP } : list)
      : []
  const page = pageOf(
    [...circle, ...others],
    (slot) => [circle.includes(slot) ? CIRCLE : EVERYONE_ELSE, slot.at, slot.pk, graph],
    (slot) => slot.pk
  )
  const circleCount = Math.min(circle.length, PAGE_SIZE)
  return presentPage(needs, viewer.pk, { ...page, circleCount }, now)
}

const pageOfSlots = (slots: Slot[]): Page<number> =>
  pageOf(
    slots,
    (slot) => [slot.at, slot.pk],
    (slot) => slot.pk
  )

export const feedRoutes = {
  'GET /feed': (needs, { viewer, query }) =>
    needs.db.snapshot(() => feedPage(needs, viewer, query.cursor)),

  'GET /feed/fading': (needs, { viewer, query }) => {
    const now = needs.clock()
    const [at, pk] = readCursor<[number, number]>(query.cursor, [0, 0])
    const slots = fadingSlots(needs.db, { viewer: viewer.pk, now, at, pk })
    return presentPage(needs, viewer.pk, pageOfSlots(slots), now)
  },

  'GET /feed/new': ({ db, clock }, { viewer, query }) => {
    const list = { viewer: viewer.pk, now: clock(), since: Date.parse(query.since) }
    return { ids: idsFromOthersSince(db, list), serverTime: iso(list.now) }
  },

  'GET /users/:id/moments': (needs, { viewer, params, query }) => {
    const { db } = needs
    const now = needs.clock()
    const owner = userPk(db, params.id)
    requireAcquaintance(db, viewer.pk, owner)
    const [at, pk] = readCursor(query.cursor, [TOP, TOP])
    const slots = personSlots(db, { viewer: viewer.pk, now, at, pk }, owner)
    return presentPage(needs, viewer.pk, pageOfSlots(slots), now)
  },
} satisfies Handlers<PageNeeds>
