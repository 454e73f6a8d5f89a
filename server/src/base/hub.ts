import { type ServerEvent, SOCKET_UNAUTHORIZED } from '@moments/core'
import type { Viewer } from './router'

/** One signed-in socket. */
export type Connection = {
  viewer: Viewer
  watched: Set<string>
  send: (json: string) => void
  close: (code: number, reason: string) => void
}

/** Who is connected, and which moments they have on screen. */
export class Hub {
  readonly #byUser = new Map<number, Set<Connection>>()
  readonly #byMoment = new Map<string, { owner: number; connections: Set<Connection> }>()

  add(connection: Connection): void {
    const user = connection.viewer.pk
    this.#byUser.set(user, (this.#byUser.get(user) ?? new Set()).add(connection))
  }

  remove(connection: Connection): void {
    for (const momentId of connection.watched) this.unwatch(connection, momentId)
    const own = this.#byUser.get(connection.viewer.pk)
    if (own?.delete(connection) && own.size === 0)
      this.#byUser.delete(connection.viewer.pk)
  }

  watch(connection: Connection, momentId: string, owner: number): void {
    const audience = this.#byMoment.get(momentId) ?? { owner, connections: new Set() }
    audience.connections.add(connection)
    this.#byMoment.set(momentId, audience)
    connection.watched.add(momentId)
  }

  unwatch(connection: Connection, momentId: string): void {
    connection.watched.delete(momentId)
    const connections = this.#byMoment.get(momentId)?.connections
    if (connections?.delete(connection) && connections.size === 0)
      this.#byMoment.delete(momentId)
  }

  watchersOf(momentId: string): Connection[] {
    return [...(this.#byMoment.get(momentId)?.connections ?? [])]
  }

  watchedMomentsOf(owner: number): string[] {
    return [...this.#byMoment]
      .filter(([, audience]) => audience.owner === owner)
      .map(([id]) => id)
  }

  connectionsOf(user: number): Connection[] {
    return [...(this.#byUser.get(user) ?? [])]
  }

  isOnline(user: number): boolean {
    return this.#byUser.has(user)
  }

  connectionCount(): number {
    return [...this.#byUser.values()].reduce((sum, own) => sum + own.size, 0)
  }

  onlineUsers(): number[] {
    return [...this.#byUser.keys()]
  }

  send(user: number, event: ServerEvent): void {
    for (const connection of this.connectionsOf(user))
      connection.send(JSON.stringify(event))
  }

  /** Closes the sockets of one token, or all of a user's. */
  signOut(user: number, tokenHash?: string): void {
    for (const connection of this.connectionsOf(user)) {
      if (tokenHash && connection.viewer.tokenHash !== tokenHash) continue
      connection.close(SOCKET_UNAUTHORIZED, 'Sign in to continue.')
    }
  }
}
