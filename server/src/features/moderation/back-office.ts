import { freeText, id, MAX_NOTE_LENGTH, pageQuery, typedName } from '@moments/core'
import { type ErrorRequestHandler, Router, urlencoded } from 'express'
import * as z from 'zod'
import type { Calendar } from '../../base/clock'
import { ApiError, notFound, toRefusal } from '../../base/errors'
import { html } from '../../base/html'
import type { SendFile } from '../../base/send-file'
import { AVATAR, splitKey, WHOLE } from '../../media/keys'
import type { RecordsAndMedia } from '../../records/media-folders'
import { ACTIONS, act, GRAVE_ACTIONS } from './actions'
import { GUIDELINES } from './guidelines'
import {
  HOME,
  type OfficeSessionNeeds,
  officeSessions,
  requireModerator,
  signedInModerator,
} from './office-session'
import { accountView } from './pages/account'
import { confirmPage, refusalPage, signInPage } from './pages/forms'
import { page } from './pages/frame'
import { resultView } from './pages/log'
import type { Office } from './pages/parts'
import { officeHeader, QUEUES, queueView } from './pages/queues'

const keysOf = <Key extends string>(record: Record<Key, unknown>): Key[] =>
  Object.keys(record) as Key[]

/** Where the moderator is: in a queue, or with a handle on that account's page. */
const placeQuery = pageQuery.extend({
  queue: z.enum(keysOf(QUEUES)).default('reports'),
  handle: typedName('Type a handle.')
    .max(100, 'That is longer than any handle.')
    .default(''),
  done: z.coerce.number().default(0),
  confirm: z.enum(GRAVE_ACTIONS).optional(),
  id: id.optional(),
})
type Place = z.infer<typeof placeQuery>

const actionForm = z.object({
  action: z.enum(keysOf(ACTIONS)),
  id,
  rule: z.enum(keysOf(GUIDELINES)).optional(),
  note: freeText('The note', MAX_NOTE_LENGTH).default(''),
})
const mediaFile = z.object({ id, name: z.enum([WHOLE.photo, WHOLE.peek, AVATAR]) })

function urlOf(
  { queue, handle, cursor = '' }: Place,
  more: Record<string, string> = {}
): string {
  const place: Record<string, string> = handle
    ? { handle }
    : { queue, ...(cursor && { cursor }) }
  return `${HOME}?${new URLSearchParams({ ...place, ...more })}`
}

function placePage(office: Office, place: Place): string {
  const { queue, handle, confirm } = place
  if (confirm && place.id) return confirmPage(office, confirm, place.id, urlOf(place))
  const body = handle
    ? accountView(office, handle)
    : queueView(office, queue, place.cursor)
  return page(
    handle ? `@${handle}` : QUEUES[queue].title,
    html`${resultView(office, place.done)}${body}`,
    officeHeader(office, handle ? undefined : queue)
  )
}

/** Only what a page shows: other people's memories are private from moderators too. */
const OPEN_TO_MODERATORS = `
  SELECT 1 FROM avatars WHERE id = :id UNION ALL
  SELECT 1 FROM moments m WHERE id = :id AND width IS NOT NULL AND (
    status IN ('pending', 'rejected') OR (status = 'live' AND expires_at > :now)
    OR EXISTS (SELECT 1 FROM reports WHERE moment = m.pk AND status = 'open'))`

export function backOffice(
  needs: RecordsAndMedia & OfficeSessionNeeds & Calendar & { sendFile: SendFile }
): Router {
  const router = Router()
  router.use(
    (req, res, next) => {
      res.set('Cache-Control', 'no-store')
      const ownOrigins = [needs.publicUrl, `${req.protocol}://${req.host}`]
      if (req.method === 'POST' && !ownOrigins.includes(req.get('Origin') ?? '')) {
        throw new ApiError(403, 'cross_site', 'This form was not sent from this site.')
      }
      next()
    },
    urlencoded({ limit: '32kb' }),
    officeSessions(needs)
  )

  router.get('/', (req, res) => {
    const moderator = signedInModerator(needs, req)?.pk
    if (!moderator) return void res.send(signInPage({}))
    res.send(placePage({ ...needs, moderator }, placeQuery.parse(req.query)))
  })

  router.post('/', async (req, res) => {
    const moderator = requireModerator(needs, req).pk
    const place = placeQuery.parse(req.query)
    const { action, id, rule, note } = actionForm.parse(req.body)
    if (!rule && GRAVE_ACTIONS.some((grave) => grave === action))
      return res.redirect(303, urlOf(place, { confirm: action, id }))
    const reason = rule && [GUIDELINES[rule].title, note].filter(Boolean).join('. ')
    const entry = await act(needs, { moderator, action, id, reason })
    res.redirect(303, urlOf(place, { done: String(entry) }))
  })

  router.get('/media/:key', async (req, res) => {
    requireModerator(needs, req)
    const file = mediaFile.parse(splitKey(req.params.key))
    if (!needs.db.value(OPEN_TO_MODERATORS, { ...file, now: needs.clock() }))
      throw notFound()
    await needs.sendFile(req, res, await needs.store.locate(file.id, file.name))
  })

  const showRefusal: ErrorRequestHandler = (error, _req, res, _next) => {
    const { status, message } = toRefusal(error, needs.log)
    res.status(status).type('html').send(refusalPage(message))
  }
  return router.use(showRefusal)
}
