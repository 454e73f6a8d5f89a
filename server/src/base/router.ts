import {
  type BodyOf,
  type QueryOf,
  type ReplyOf,
  type RouteName,
  type RouteSpec,
  routes,
} from '@moments/core'
import { type Express, json, type Request, type Response } from 'express'
import { notFound } from './errors'
import { sendJson } from './send-json'

/** The signed-in person behind a request or a socket. */
export type Viewer = {
  pk: number
  handle: string | null
  friendsCount: number
  tokenHash: string
  lastUsedAt: number
}

type Call<Name extends RouteName> = {
  viewer: (typeof routes)[Name] extends { public: true } ? undefined : Viewer
  params: Record<'id' | 'key' | 'code', string>
  query: QueryOf<Name>
  body: BodyOf<Name>
  req: Request
  res: Response
}

/** A reply that is already serialised. */
export type Json<Value> = string & { parsesTo?: Value }

type Handler<Needs, Name extends RouteName> = (
  needs: Needs,
  call: Call<Name>
) => ReplyOf<Name> extends undefined
  ? void | Promise<void>
  : ReplyOf<Name> | Json<ReplyOf<Name>> | Promise<ReplyOf<Name>>

export type AllHandlers<Needs> = { [Name in RouteName]: Handler<Needs, Name> }
/** Some routes, and the parts of the server that they need. */
export type Handlers<Needs> = Partial<AllHandlers<Needs>>

/** Mounts core's route table. A route needs a token unless the table says otherwise. */
export function mountApi<Needs>(
  app: Express,
  needs: Needs,
  handlers: AllHandlers<Needs>,
  viewerOf: (req: Request, acceptMediaCookie: boolean) => Viewer
): void {
  const readJson = json({ limit: '32kb' })
  for (const [name, spec] of Object.entries<RouteSpec>(routes)) {
    const [method, path] = name.toLowerCase().split(' ') as ['get', string]
    const handle = handlers[name as RouteName] as (needs: Needs, call: object) => unknown
    app[method](
      `/api${path}`,
      spec.body ? [readJson] : [],
      async (req: Request, res: Response) => {
        // A file's route writes its own, all at once, which is quicker.
        if (spec.raw !== 'file')
          res
            .setHeader('Cache-Control', 'no-store')
            .setHeader('X-Content-Type-Options', 'nosniff')
        const reply = await handle(needs, {
          viewer: spec.public ? undefined : viewerOf(req, spec.raw === 'file'),
          params: req.params,
          query: spec.query?.parse(req.query),
          body: spec.body?.parse(req.body),
          req,
          res,
        })
        if (spec.reply)
          sendJson(req, res, typeof reply === 'string' ? reply : JSON.stringify(reply))
        else if (!spec.raw) res.status(204).end()
      }
    )
  }
  app.use('/api', () => {
    throw notFound()
  })
}
