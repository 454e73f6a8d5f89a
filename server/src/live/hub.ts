import { type ServerEvent, SOCKET_UNAUTHORIZED } from '@moments/core'
import type { Viewer } from '../accounts/sessions'

/** One signed-in socket. */
export type Listener = {
  viewer: Viewer
  watched: Set<string>
  send: (json: string) => void
  close: (code: number, reason: string) => void
}

/** Who is connected, and which moments they have on screen. */
export class Hub {
  readonly #byUser = new Map<number, Set<Listener>>()
  readonly #byMoment = new Map<string, { owner: number; listeners: Set<Listener> }>()

  add(listener: Listener): void {
    const user = listener.viewer.pk
    this.#byUser.set(user, (this.#byUser.get(user) ?? new Set()).add(listener))
  }

  remove(listener: Listener): void {
    for (const momentId of listener.watched) this.unwatch(listener, momentId)
    const own = this.#byUser.get(listener.viewer.pk)
    if (own?.delete(listener) && own.size === 0) this.#byUser.delete(listener.viewer.pk)
  }

  watch(listener: Listener, momentId: string, owner: number): void {
    const audience = this.#byMoment.get(momentId) ?? { owner, listeners: new Set() }
    audience.listeners.add(listener)
    this.#byMoment.set(momentId, audience)
    listener.watched.add(momentId)
  }

  unwatch(listener: Listener, momentId: string): void {
    listener.watched.delete(momentId)
    const listeners = this.#byMoment.get(momentId)?.listeners
    if (listeners?.delete(listener) && listeners.size === 0)
      this.#byMoment.delete(momentId)
  }

  watchersOf(momentId: string): Listener[] {
    return [...(this.#byMoment.get(momentId)?.listeners ?? [])]
  }

  watchedMomentsOf(owner: number): string[] {
    return [...this.#byMoment]
      .filter(([, audience]) => audience.owner === owner)
      .map(([id]) => id)
  }

  listenersOf(user: number): Listener[] {
    return [...(this.#byUser.get(user) ?? [])]
  }

  isOnline(user: number): boolean {
    return this.#byUser.has(user)
  }

  onlineUsers(): number[] {
    return [...this.#byUser.keys()]
  }

  send(user: number, event: ServerEvent): void {
    for (const listener of this.listenersOf(user)) listener.send(JSON.stringify(event))
  }

  /** Closes the sockets of one token, or all of a user's. */
  signOut(user: number, tokenHash?: string): void {
    for (const listener of this.listenersOf(user)) {
      if (tokenHash && listener.viewer.tokenHash !== tokenHash) continue
      listener.close(SOCKET_UNAUTHORIZED, 'Sign in to continue.')
    }
  }
}
