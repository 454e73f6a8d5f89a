import type { IncomingMessage, Server } from 'node:http'
import {
  clientMessage,
  SECOND,
  type ServerEvent,
  SOCKET_UNAUTHORIZED,
} from '@moments/core'
import { type WebSocket, WebSocketServer } from 'ws'
import {
  bearerToken,
  isStillSignedIn,
  signedOut,
  viewerOfToken,
} from '../accounts/sessions'
import type { Context } from '../context'
import { ApiError, explain, invalid } from '../http/errors'
import { iso } from '../http/iso'
import { watch } from './announce'
import type { Listener } from './hub'

const HEARTBEAT_MS = 20 * SECOND
const MAX_MESSAGE_BYTES = 8 * 1024
/** A message past this is cut off unread, so it gets no explanation. */
const MAX_READ_BYTES = 64 * 1024
const MAX_UNREAD_BYTES = 1024 * 1024
const MAX_SOCKETS_PER_USER = 20

function attend(ctx: Context, socket: WebSocket, req: IncomingMessage): void {
  let listener: Listener | undefined
  let answered = true

  function close(code: number, reason: string): void {
    if (listener) ctx.hub.remove(listener)
    socket.close(code, reason)
  }

  function send(json: string): void {
    socket.send(json)
    if (socket.bufferedAmount < MAX_UNREAD_BYTES) return
    ctx.log.warn('closed a socket that was not reading')
    close(1013, 'Too many unread events.')
  }

  function signIn(token: string): ServerEvent {
    const viewer = viewerOfToken(ctx, token)
    if (!viewer) throw signedOut()
    if (ctx.hub.listenersOf(viewer.pk).length >= MAX_SOCKETS_PER_USER) {
      throw new ApiError(429, 'rate_limited', 'Too many open sockets.')
    }
    listener = { viewer, watched: new Set(), send, close }
    ctx.hub.add(listener)
    return { type: 'ready', serverTime: iso(ctx.clock()) }
  }

  /** A refusal closes the socket with 4000 plus its HTTP status. */
  async function respond(answer: () => ServerEvent): Promise<void> {
    try {
      if (listener) await ctx.limits.spend('socketMessages', listener.viewer.pk)
      if (socket.readyState === socket.OPEN) send(JSON.stringify(answer()))
    } catch (error) {
      const cause =
        error instanceof SyntaxError ? invalid('', 'Messages are JSON.') : error
      const { status, message } = explain(cause, ctx.log)
      close(4000 + status, message.slice(0, 100))
    }
  }

  const heartbeat = setInterval(() => {
    if (!answered) return socket.terminate()
    if (!listener || !isStillSignedIn(ctx, listener.viewer))
      close(SOCKET_UNAUTHORIZED, signedOut().message)
    answered = false
    socket.ping()
  }, HEARTBEAT_MS)

  socket.on('pong', () => {
    answered = true
  })
  socket.on('message', (data: Buffer) =>
    respond(() => {
      if (data.length > MAX_MESSAGE_BYTES)
        throw new ApiError(413, 'too_large', 'A message can be at most 8 kB.')
      const message = clientMessage.parse(JSON.parse(String(data)))
      if (!listener) return signIn(message.type === 'auth' ? message.token : '')
      if (message.type === 'watch') return watch(ctx, listener, message.momentIds)
      return { type: 'pong', serverTime: iso(ctx.clock()) }
    })
  )
  socket.on('error', ({ message }) => ctx.log.debug({ reason: message }, 'socket failed'))
  socket.on('close', () => {
    clearInterval(heartbeat)
    if (listener) ctx.hub.remove(listener)
  })

  const token = bearerToken(req)
  if (token) void respond(() => signIn(token))
}

/** Gives the function that ends every socket. */
export function serveSockets(ctx: Context, server: Server): () => void {
  const sockets = new WebSocketServer({
    server,
    path: '/api/socket',
    maxPayload: MAX_READ_BYTES,
  })
  sockets.on('connection', (socket, req) => attend(ctx, socket, req))
  return () => {
    sockets.close()
    for (const socket of sockets.clients) socket.terminate()
  }
}
