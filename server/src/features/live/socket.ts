import type { IncomingMessage, Server } from 'node:http'
import {
  clientMessage,
  SECOND,
  type ServerEvent,
  SOCKET_UNAUTHORIZED,
} from '@moments/core'
import { type WebSocket, WebSocketServer } from 'ws'
import { iso } from '../../base/clock'
import { bearerToken } from '../../base/cookies'
import { ApiError, invalid, signedOut, toRefusal } from '../../base/errors'
import type { Connection } from '../../base/hub'
import type { Limits } from '../../base/limits'
import { isStillSignedIn, type SessionNeeds, viewerOfToken } from '../../records/sessions'
import { type LiveNeeds, watch } from './announce'

type Needs = LiveNeeds & SessionNeeds & { limits: Limits }

const HEARTBEAT_MS = 20 * SECOND
const MAX_MESSAGE_BYTES = 8 * 1024
/** A message past this is cut off unread, so it gets no explanation. */
const MAX_READ_BYTES = 64 * 1024
const MAX_UNREAD_BYTES = 1024 * 1024
const MAX_SOCKETS_PER_USER = 20

function handleConnection(needs: Needs, socket: WebSocket, req: IncomingMessage): void {
  let connection: Connection | undefined
  let answered = true

  function close(code: number, reason: string): void {
    if (connection) needs.hub.remove(connection)
    socket.close(code, reason)
  }

  function send(json: string): void {
    socket.send(json)
    if (socket.bufferedAmount < MAX_UNREAD_BYTES) return
    needs.log.warn('closed a socket that was not reading')
    close(1013, 'Too many unread events.')
  }

  function signIn(token: string): ServerEvent {
    const viewer = viewerOfToken(needs, token)
    if (!viewer) throw signedOut()
    if (needs.hub.connectionsOf(viewer.pk).length >= MAX_SOCKETS_PER_USER) {
      throw new ApiError(429, 'rate_limited', 'Too many open sockets.')
    }
    connection = { viewer, watched: new Set(), send, close }
    needs.hub.add(connection)
    return { type: 'ready', serverTime: iso(needs.clock()) }
  }

  /** A refusal closes the socket with 4000 plus its HTTP status. */
  async function respond(answer: () => ServerEvent): Promise<void> {
    try {
      if (connection) await needs.limits.spend('socketMessages', connection.viewer.pk)
      if (socket.readyState === socket.OPEN) send(JSON.stringify(answer()))
    } catch (error) {
      const cause =
        error instanceof SyntaxError ? invalid('', 'Messages are JSON.') : error
      const { status, message } = toRefusal(cause, needs.log)
      close(4000 + status, message.slice(0, 100))
    }
  }

  const heartbeat = setInterval(() => {
    if (!answered) return socket.terminate()
    if (!connection || !isStillSignedIn(needs, connection.viewer))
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
      if (!connection) return signIn(message.type === 'auth' ? message.token : '')
      if (message.type === 'watch') return watch(needs, connection, message.momentIds)
      return { type: 'pong', serverTime: iso(needs.clock()) }
    })
  )
  socket.on('error', ({ message }) =>
    needs.log.debug({ reason: message }, 'socket failed')
  )
  socket.on('close', () => {
    clearInterval(heartbeat)
    if (connection) needs.hub.remove(connection)
  })

  const token = bearerToken(req)
  if (token) void respond(() => signIn(token))
}

/** Gives the function that ends every socket. */
export function serveSockets(needs: Needs, server: Server): () => void {
  const sockets = new WebSocketServer({
    server,
    path: '/api/socket',
    maxPayload: MAX_READ_BYTES,
  })
  sockets.on('connection', (socket, req) => handleConnection(needs, socket, req))
  return () => {
    sockets.close()
    for (const socket of sockets.clients) socket.terminate()
  }
}
