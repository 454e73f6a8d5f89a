import {
  type ClientMessage,
  MAX_WATCHED,
  SECOND,
  type ServerEvent,
  SOCKET_UNAUTHORIZED,
} from '@moments/core'
import { createSignal } from '@/lib/util/signal'
import { apiUrl, callApi } from './http'
import { syncClock } from './serverClock'

const HEARTBEAT_MS = 20 * SECOND
const ANSWER_MS = 8 * SECOND
const MAX_BACKOFF_MS = 30 * SECOND
const WATCH_DELAY_MS = 250

export const serverEvents = createSignal<ServerEvent>()

const onScreen: string[] = []
const screenChanges = createSignal()

/** Follows a moment's events until the given function is called. */
export function watchMoment(id: string): () => void {
  onScreen.push(id)
  screenChanges.emit()
  return () => {
    onScreen.splice(onScreen.indexOf(id), 1)
    screenChanges.emit()
  }
}

export type Connection = {
  /** Tests the connection now, as after a sleep or a change of network. */
  checkNow: () => void
  close: () => void
}

/** Keeps a socket open, reconnecting with backoff. Each new one announces itself with `ready`. */
export function connect(token: string): Connection {
  let socket: WebSocket | undefined
  let ready = false
  let failures = 0
  /** Waits for whichever comes next: the heartbeat, an answer, or another try. */
  let timer: ReturnType<typeof setTimeout> | undefined
  let watchTimer: ReturnType<typeof setTimeout> | undefined

  const send = (message: ClientMessage): void => socket?.send(JSON.stringify(message))

  function after(ms: number, step: () => void): void {
    clearTimeout(timer)
    timer = setTimeout(step, ms)
  }

  function sendWatched(): void {
    watchTimer = undefined
    if (ready)
      send({ type: 'watch', momentIds: [...new Set(onScreen.slice(-MAX_WATCHED))] })
  }

  function drop(): void {
    const old = socket
    socket = undefined
    ready = false
    old?.close()
  }

  function retry(): void {
    drop()
    after(
      Math.min(MAX_BACKOFF_MS, SECOND * 2 ** failures++) * (0.5 + Math.random() / 2),
      open
    )
  }

  function checkNow(): void {
    if (!socket) open()
    else if (ready) {
      after(ANSWER_MS, retry)
      send({ type: 'ping' })
    }
  }

  function receive(event: ServerEvent): void {
    if (event.type === 'ready' || event.type === 'pong') {
      syncClock(event.serverTime)
      after(HEARTBEAT_MS, checkNow)
    }
    if (event.type === 'watching') failures = 0
    if (event.type === 'ready') {
      ready = true
      sendWatched()
    }
    serverEvents.emit(event)
  }

  function open(): void {
    const opened = new WebSocket(apiUrl('/socket').replace(/^http/, 'ws'))
    socket = opened
    after(ANSWER_MS, retry)
    opened.onopen = () => send({ type: 'auth', token })
    opened.onmessage = ({ data }) => socket === opened && receive(JSON.parse(data))
    opened.onclose = ({ code }) => {
      if (socket !== opened) return
      // Only a 401 signs the app out, so ask for one.
      if (code === SOCKET_UNAUTHORIZED) callApi('GET /me').catch(() => {})
      retry()
    }
  }

  const stopWatching = screenChanges.on(() => {
    watchTimer ??= setTimeout(sendWatched, WATCH_DELAY_MS)
  })
  open()
  return {
    checkNow,
    close() {
      stopWatching()
      clearTimeout(timer)
      clearTimeout(watchTimer)
      drop()
    },
  }
}
