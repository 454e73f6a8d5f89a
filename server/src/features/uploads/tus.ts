import { randomUUID } from 'node:crypto'
import { MAX_FILE, TUS_PATH } from '@moments/core'
import { MemoryLocker, Server, TUS_RESUMABLE } from '@tus/server'
import type { Express, Request as ExpressRequest } from 'express'
import { requireRoomFor } from '../../base/disk-space'
import { ApiError } from '../../base/errors'
import type { Limits } from '../../base/limits'
import { authenticate, requireProfile, type SessionNeeds } from '../../records/sessions'
import type { Intake } from './incoming'
import { OwnUploads, requireResumable } from './tus-store'

/** How long a request whose connection has died may keep an upload from its successor. */
const TAKE_OVER_MS = 50

/** The body is read only as fast as it is written. The library's own adapter would buffer it. */
function asWebRequest(req: ExpressRequest): Request {
  const streams = req.method === 'POST' || req.method === 'PATCH'
  return new Request(`http://localhost${TUS_PATH}`, {
    method: req.method,
    headers: req.headers as Record<string, string>,
    body: streams ? req.iterator({ destroyOnReturn: false }) : null,
    duplex: 'half',
  } as RequestInit)
}

/** Serves tus 1.0. Nothing that was uploaded can be read back, and no other origin is let in. */
export function mountTus(
  app: Express,
  needs: Intake & SessionNeeds & { limits: Limits }
): void {
  const locker = new MemoryLocker()

  app.options(TUS_PATH, (_req, res) => {
    res.status(204).set({
      'Tus-Version': TUS_RESUMABLE,
      'Tus-Extension': new OwnUploads(needs, 0).extensions.join(','),
      'Tus-Max-Size': String(MAX_FILE.peek.bytes),
    })
    res.end()
  })

  app.all(`${TUS_PATH}{/:id}`, async (req, res, next) => {
    const { id } = req.params as { id?: string }
    if (!(id ? ['HEAD', 'PATCH', 'DELETE'] : ['POST']).includes(req.method)) return next()
    res.set({ 'Cache-Control': 'no-store', 'Tus-Resumable': TUS_RESUMABLE })
    const viewer = authenticate(needs, req, false)
    requireProfile(viewer)
    if (id) await requireResumable(needs, viewer.pk, id)
    else await needs.limits.spend('uploads', viewer.pk)
    if (req.method === 'PATCH') requireRoomFor(needs.settings)

    let failure: unknown
    const reply = await new Server({
      path: TUS_PATH,
      datastore: new OwnUploads(needs, viewer.pk),
      locker,
      lockDrainTimeout: TAKE_OVER_MS,
      relativeLocation: true,
      allowedOrigins: [],
      namingFunction: () => randomUUID(),
      getFileIdFromRequest: () => id,
      onResponseError: (_request, error) => {
        if (!('status_code' in error)) failure = error
        return undefined
      },
    }).handleWeb(asWebRequest(req))

    // What is left of a body that was only partly read cannot be told from the next request.
    if (!req.complete) res.set('Connection', 'close')
    if (failure) throw failure
    if (!reply.ok) {
      const status = reply.status === 501 ? 400 : reply.status
      throw new ApiError(status, 'upload_refused', (await reply.text()).trim())
    }
    for (const name of ['Location', 'Upload-Offset', 'Upload-Length'])
      if (reply.headers.has(name)) res.set(name, reply.headers.get(name) as string)
    res.status(reply.status).end()
  })
}
