// A scripted server and a fake socket. The browser tests run the same app on the real ones.
import { DAY, HOUR, moment as momentSchema } from '@moments/core'

export const iso = (fromNow = 0) => new Date(Date.now() + fromNow).toISOString()

let count = 0
const newId = () => `00000000-0000-4000-8000-${String(++count).padStart(12, '0')}`
const person = (handle) => ({
  id: newId(),
  handle,
  displayName: `Sample ${handle}`,
  avatarKey: null,
})

export const me = {
  ...person('me'),
  birthDate: '2001-02-03',
  friendsCount: 1,
  inviteUrl: 'https://moments.example/i/sample12',
}
export const friend = person('friend')

export function photoBy(owner, fields) {
  const id = newId()
  const blanks = Object.fromEntries(
    Object.entries(momentSchema.shape)
      .filter(([, field]) => field.safeParse(null).success)
      .map(([name]) => [name, null])
  )
  return momentSchema.parse({
    ...blanks,
    id,
    owner,
    ownerId: owner.id,
    kind: 'photo',
    audience: 'everyone',
    status: 'live',
    mediaKey: `${id}_photo.jpg`,
    thumbKey: `${id}_thumb.jpg`,
    width: 600,
    height: 600,
    mentions: [],
    mentioned: [],
    createdAt: iso(),
    publishedAt: iso(),
    expiresAt: iso(DAY),
    totalTicMinutes: 0,
    unlockedSec: 0,
    fullyUnlocked: true,
    underReview: false,
    ...fields,
  })
}

export function peekBy(owner) {
  const mediaKey = owner === me ? 'whole.mp4' : 'first3s.mp4'
  return photoBy(owner, {
    kind: 'peek',
    mediaKey,
    cutKey: 'first3s.mp4',
    durationSec: 40,
    unlockedSec: 3,
    fullyUnlocked: false,
  })
}

export const server = { replies: {}, calls: [], sockets: [] }

export const sent = (route) => server.calls.filter((call) => call.route.endsWith(route))

export function resetServer(feed) {
  const page = (items) => ({ items, nextCursor: null, serverTime: iso() })
  const theme = {
    id: newId(),
    revealAt: iso(5 * HOUR),
    endsAt: iso(9 * HOUR),
    prompt: null,
    upcoming: [],
  }
  server.calls = []
  server.sockets = []
  server.replies = {
    'GET /server': () => ({ issuers: [], today: iso().slice(0, 10) }),
    'POST /auth/session': () => ({ token: 'secret-token', user: me }),
    'GET /me': () => me,
    'GET /me/notifications': () => ({ tics: true, endingSoon: true, theme: true }),
    'GET /theme/today': () => theme,
    'GET /feed': () => ({ ...page(feed), circleCount: feed.length }),
    'GET /feed/new': () => ({ ids: [], serverTime: iso() }),
    [`GET /users/${me.id}/moments`]: () =>
      page(feed.filter(({ ownerId, status }) => ownerId === me.id && status === 'live')),
    ...Object.fromEntries(
      feed.map((moment) => [`GET /moments/${moment.id}`, () => moment])
    ),
  }
  globalThis.fetch = async (url, { method, body }) => {
    const route = `${method} ${new URL(url).pathname.replace('/api', '')}`
    server.calls.push({ route, body: body && JSON.parse(body) })
    const reply = (await server.replies[route]?.(new URL(url).searchParams)) ?? page([])
    return { status: reply.error?.status ?? 200, text: async () => JSON.stringify(reply) }
  }
  globalThis.WebSocket = FakeSocket
}

class FakeSocket {
  constructor() {
    server.sockets.push(this)
    setTimeout(() => this.onopen())
  }
  emit(event) {
    this.onmessage({ data: JSON.stringify(event) })
  }
  send(json) {
    const message = JSON.parse(json)
    if (message.type === 'watch') this.watched = message.momentIds
    const type = { auth: 'ready', ping: 'pong' }[message.type]
    if (type) this.emit({ type, serverTime: iso() })
  }
  close() {}
}
