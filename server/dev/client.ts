import { setTimeout as sleep } from 'node:timers/promises'
import type { Moment, ReplyOf, RouteName, Session, TicLevel, User } from '@moments/core'

export const SAMPLE_PASSWORD = 'sample-password'

export function uploadForm(
  file: Uint8Array | Blob,
  fields: Record<string, unknown> = {}
): FormData {
  const form = new FormData()
  for (const [name, value] of Object.entries(fields)) form.set(name, String(value))
  form.set('media', new Blob([file as BlobPart]), 'upload')
  return form
}

/** One person's side of the API, for the demo, the tests and the benchmarks. */
export class Client {
  constructor(
    public url: string,
    readonly token = '',
    readonly user: User = {} as User
  ) {}

  static async signUp(
    url: string,
    handle: string,
    displayName = `Sample ${handle}`,
    birthDate = '2001-02-03'
  ): Promise<Client> {
    const { token }: Session = await new Client(url).ok('POST /auth/session', {
      provider: 'password',
      credential: { login: handle, password: SAMPLE_PASSWORD },
      create: true,
      birthDate,
    })
    return new Client(
      url,
      token,
      await new Client(url, token).ok('PATCH /me', { displayName })
    )
  }

  get id(): string {
    return this.user.id
  }

  /** `route` is a method and a path, as in "GET /feed". */
  fetch(
    route: string,
    body?: unknown,
    headers: Record<string, string> = {}
  ): Promise<Response> {
    const [method, path] = route.split(' ')
    const isJson = body !== undefined && !(body instanceof FormData)
    return fetch(`${this.url}/api${path}`, {
      method,
      redirect: 'manual',
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body:
        isJson && typeof body !== 'string' ? JSON.stringify(body) : (body as BodyInit),
    })
  }

  /** The reply of a call that must succeed. */
  async ok<Route extends string>(
    route: Route,
    body?: unknown,
    headers?: Record<string, string>
  ): Promise<Route extends RouteName ? ReplyOf<Route> : Moment> {
    const response = await this.fetch(route, body, headers)
    const text = await response.text()
    if (!response.ok) throw new Error(`${route} gave ${response.status}: ${text}`)
    return JSON.parse(text || 'null')
  }

  async download(key: string | null): Promise<Buffer> {
    const response = await this.fetch(`GET /media/${key}`)
    if (!response.ok) throw new Error(`Media gave ${response.status}`)
    return Buffer.from(await response.arrayBuffer())
  }

  upload(
    file: Uint8Array | Blob,
    fields: Record<string, unknown> = {},
    headers?: Record<string, string>
  ): Promise<Moment> {
    return this.ok(
      'POST /moments',
      uploadForm(file, { kind: 'photo', ...fields }),
      headers
    )
  }

  moment({ id }: { id: string }): Promise<Moment> {
    return this.ok(`GET /moments/${id}`)
  }

  /** Waits for a pending moment's verdict. */
  async verdictOn(pending: { id: string }): Promise<Moment> {
    for (const start = Date.now(); Date.now() - start < 300_000; await sleep(25)) {
      const moment = await this.moment(pending)
      if (moment.status !== 'pending') return moment
    }
    throw new Error('The moment is still pending.')
  }

  async publish(
    file: Uint8Array | Blob,
    fields?: Record<string, unknown>
  ): Promise<Moment> {
    return this.verdictOn(await this.upload(file, fields))
  }

  tic({ id }: { id: string }, level: TicLevel): Promise<Moment> {
    return this.ok(`POST /moments/${id}/tics`, { level })
  }

  async befriend(other: Client): Promise<void> {
    const { id } = await this.ok('POST /friend-requests', { userId: other.id })
    await other.ok(`POST /friend-requests/${id}/accept`)
  }
}
