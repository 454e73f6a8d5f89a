import {
  type ClientMessage,
  MAX_WATCHED,
  SECOND,
  type ServerEvent,
  SOCKET_UNAUTHORIZED,
} from '@moments/core'
import { shallowEqual } from 'react-redux'
import { createSignal } from '@/lib/util/signal'
import { apiUrl, callApi } from './http'
import { syncClock } from './serverClock'

const HEARTBEAT_MS = 20 * SECOND
const ANSWER_MS = 8 * SECOND
const MAX_BACKOFF_MS = 30 * SECOND
const WATCH_DELAY_MS = 250
/** How long a launch waits for the socket before it fetches without one. */
const FIRST_TRY_MS = 3 * SECOND

export const serverEvents = createSignal<ServerEvent>()

/** The server can be reached anew, or the user asks to try: whatever failed may work now. */
export const retries = createSignal()

const onScreen: string[] = []
let ending: string[] = []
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

/** Follows these too, in the room that the moments on screen leave. Replaces the last such list. */
export function watchEndings(ids: string[]): void {
  if (shallowEqual(ids, ending)) return
  ending = ids
  screenChanges.emit()
}

export type Connection = {
  /** Tests the connection now, as after a sleep. */
  checkNow: () => void
  /** Starts a new one, as after a gap in the network, in which events may have been lost. */
  reopen: () => void
  close: () => void
}

/** Keeps a socket open, reconnecting with backoff. Each new one announces itself with `ready`. */
export function connect(token: string, report: (reachable: boolean) => void): Connection {
  let socket: WebSocket | undefined
  let ready = false
  let closed = false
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
    const newestFirst = new Set([...[...onScreen].reverse(), ...ending])
    if (ready) send({ type: 'watch', momentIds: [...newestFirst].slice(0, MAX_WATCHED) })
  }

  function drop(): void {
    const old = socket
    socket = undefined
    ready = false
    old?.close()
  }

  /** Some networks let requests through but no sockets, so only a request can tell. */
  async function probe(): Promise<void> {
    const answered = await callApi('GET /health', { timeoutMs: ANSWER_MS }).then(
      () => true,
      () => false
    )
    if (!ready && !closed) report(answered)
  }

  function retry(): void {
    drop()
    void probe()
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
    // Following them anew brings the moments on screen again, with their owners as they now are.
    if (event.type === 'people.changed') {
      send({ type: 'watch', momentIds: [] })
      sendWatched()
    }
    if (event.type === 'ready') {
      ready = true
      sendWatched()
    }
    serverEvents.emit(event)
    if (event.type !== 'ready') return
    report(true)
    retries.emit()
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
  const firstTry = setTimeout(() => !ready && probe(), FIRST_TRY_MS)
  return {
    checkNow,
    reopen() {
      drop()
      open()
    },
    close() {
      closed = true
      clearTimeout(firstTry)
      stopWatching()
      clearTimeout(timer)
      clearTimeout(watchTimer)
      drop()
    },
  }
}
