import { id, pageQuery, passwordCredential } from '@moments/core'
import { type ErrorRequestHandler, type Request, Router, urlencoded } from 'express'
import * as z from 'zod'
import { cookieOf, cookieOptions } from '../../base/cookies'
import { ApiError, notFound, signedOut, toRefusal } from '../../base/errors'
import type { Limits } from '../../base/limits'
import { readCursor, TOP } from '../../base/paging'
import type { Viewer } from '../../base/router'
import type { SendFile } from '../../base/send-file'
import { AVATAR, splitKey, WHOLE } from '../../media/keys'
import { verifyPassword } from '../../records/credentials'
import type { RecordsAndMedia } from '../../records/media-folders'
import {
  closeSession,
  openSession,
  type SessionNeeds,
  viewerOfToken,
} from '../../records/sessions'
import { ACTIONS, act } from './actions'
import { page, queueView, refusalView, signInForm } from './pages'
import { QUEUES } from './queues'

const COOKIE = 'moments_moderation'
const HOME = '/moderation'

const keysOf = <Key extends string>(record: Record<Key, unknown>): Key[] =>
  Object.keys(record) as Key[]
const queueQuery = pageQuery.extend({ queue: z.enum(keysOf(QUEUES)).default('reports') })
const actionForm = z.object({ action: z.enum(keysOf(ACTIONS)), id })
const mediaFile = z.object({ id, name: z.enum([WHOLE.photo, WHOLE.peek, AVATAR]) })

/** The moderators' pages. They have their own session, which opens nothing in the API. */
export function backOffice(
  needs: RecordsAndMedia &
    SessionNeeds & { limits: Limits; publicUrl: string; sendFile: SendFile }
): Router {
  const router = Router()
  const signedIn = (req: Request): Viewer | undefined =>
    viewerOfToken(needs, cookieOf(req, COOKIE), 'moderation')
  const moderator = (req: Request): Viewer => {
    const viewer = signedIn(req)
    if (!viewer) throw signedOut()
    return viewer
  }

  router.use(
    (req, res, next) => {
      res.set('Cache-Control', 'no-store')
      const ownOrigins = [needs.publicUrl, `${req.protocol}://${req.host}`]
      if (req.method === 'POST' && !ownOrigins.includes(req.get('Origin') ?? '')) {
        throw new ApiError(403, 'cross_site', 'This form was not sent from this site.')
      }
      next()
    },
    urlencoded({ limit: '32kb' })
  )

  router.post('/sign-in', async (req, res) => {
    await needs.limits.spend('signInsPerAddress', req.ip ?? '')
    const user = await verifyPassword(needs, passwordCredential.parse(req.body))
    if (!needs.db.value('SELECT is_moderator FROM users WHERE pk = ?', user)) {
      throw new ApiError(403, 'not_moderator', 'This account is not a moderator.')
    }
    res
      .cookie(
        COOKIE,
        openSession(needs, user, 'moderation'),
        cookieOptions(needs.publicUrl, HOME)
      )
      .redirect(303, HOME)
  })

  router.post('/sign-out', (req, res) => {
    closeSession(needs, moderator(req))
    res.clearCookie(COOKIE, cookieOptions(needs.publicUrl, HOME)).redirect(303, HOME)
  })

  router.get('/', (req, res) => {
    if (!signedIn(req)) return void res.send(page('Sign in', signInForm))
    const { queue, cursor } = queueQuery.parse(req.query)
    const { items, nextCursor } = QUEUES[queue].read(
      needs.db,
      ...readCursor(cursor, [TOP])
    )
    res.send(
      page(
        QUEUES[queue].title,
        queueView(items, nextCursor && `?queue=${queue}&cursor=${nextCursor}`)
      )
    )
  })

  router.post('/', async (req, res) => {
    const { pk } = moderator(req)
    const { queue } = queueQuery.parse(req.query)
    const form = actionForm.parse(req.body)
    await act(needs, pk, form.action, form.id)
    res.redirect(303, `${HOME}?queue=${queue}`)
  })

  router.get('/media/:key', async (req, res) => {
    moderator(req)
    const file = mediaFile.parse(splitKey(req.params.key))
    // Only what a queue shows: other people's memories are private from moderators too.
    const inQueue = needs.db.value(
      `SELECT 1 FROM avatars WHERE id = :id UNION ALL
       SELECT 1 FROM moments m WHERE id = :id AND (status IN ('pending', 'rejected')
         OR EXISTS (SELECT 1 FROM reports WHERE moment = m.pk AND status = 'open'))`,
      file
    )
    if (!inQueue) throw notFound()
    await needs.sendFile(req, res, await needs.store.locate(file.id, file.name))
  })

  const showRefusal: ErrorRequestHandler = (error, _req, res, _next) => {
    const { status, message } = toRefusal(error, needs.log)
    res
      .status(status)
      .type('html')
      .send(page('That did not work', refusalView(message)))
  }
  return router.use(showRefusal)
}
