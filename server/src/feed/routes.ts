import type { MomentPage } from '@moments/core'
import type { Viewer } from '../accounts/sessions'
import type { Context } from '../context'
import { PAGE_LIMIT, pageOf, readCursor, TOP } from '../http/paging'
import type { Handlers, Json } from '../http/router'
import { presentPage } from '../moments/pages'
import { requireAcquaintance, userPk } from '../people/people'
import { circleSlots, everyoneElseSlots, personSlots } from './queries'

const CIRCLE = 0
const EVERYONE_ELSE = 1

function feedPage(ctx: Context, viewer: Viewer, cursor?: string): Json<MomentPage> {
  const { db } = ctx
  const now = ctx.clock()
  const latestGraph = db.value('SELECT version FROM friend_graph') as number
  const [phase, at, pk, graph] = readCursor<[number, number, number, number]>(cursor, [
    CIRCLE,
    TOP,
    TOP,
    latestGraph,
  ])
  const vantage = { viewer: viewer.pk, now, graph, at, pk }
  const circle = phase === CIRCLE ? circleSlots(db, vantage, viewer.friendsCount) : []
  const others =
    circle.length < PAGE_LIMIT
      ? everyoneElseSlots(db, phase === CIRCLE ? { ...vantage, at: TOP } : vantage)
      : []
  const page = pageOf(
    [...circle, ...others],
    (slot) => [circle.includes(slot) ? CIRCLE : EVERYONE_ELSE, slot.at, slot.pk, graph],
    (slot) => slot.pk
  )
  return presentPage(ctx, viewer.pk, page, now)
}

export const feedRoutes = {
  'GET /feed': (ctx, { viewer, query }) =>
    ctx.db.snapshot(() => feedPage(ctx, viewer, query.cursor)),

  'GET /users/:id/moments': (ctx, { viewer, params, query }) => {
    const { db } = ctx
    const now = ctx.clock()
    const owner = userPk(db, params.id)
    requireAcquaintance(db, viewer.pk, owner)
    const [at, pk] = readCursor(query.cursor, [TOP, TOP])
    const slots = personSlots(db, { viewer: viewer.pk, now, at, pk }, owner)
    const page = pageOf(
      slots,
      (slot) => [slot.at, slot.pk],
      (slot) => slot.pk
    )
    return presentPage(ctx, viewer.pk, page, now)
  },
} satisfies Handlers
