import * as z from 'zod'
import * as accounts from './accounts'
import { id, listOf, pageQuery } from './fields'
import * as moments from './moments'
import * as notices from './notices'
import * as people from './people'

export type RouteSpec = {
  summary: string
  /** Open without a token. */
  public?: true
  query?: z.ZodType
  body?: z.ZodType
  /** Text fields of a multipart body, which come before its file, `media`. */
  form?: z.ZodType
  /** A JSON reply. A route with neither this nor `raw` answers 204. */
  reply?: z.ZodType
  raw?: 'file' | 'redirect'
}

const acquaintances = listOf(people.acquaintance)

/** Every route under /api: the server mounts it, the app calls it, OpenAPI describes it. */
export const routes = {
  // Routes are matched in order, so the busiest come first.
  'GET /feed': {
    summary: "Own and friends' moments, then everyone else's",
    query: pageQuery,
    reply: moments.momentPage,
  },
  'GET /memories': {
    summary: 'Own expired moments',
    query: pageQuery,
    reply: moments.memoriesPage,
  },
  'POST /moments': {
    summary:
      'Upload a photo or peek. Repeating an Idempotency-Key header gives the same moment',
    form: moments.uploadFields,
    reply: moments.moment,
  },
  'GET /moments/:id': { summary: 'One moment', reply: moments.moment },
  'DELETE /moments/:id': {
    summary: 'Delete an own moment, with its tics and files',
    reply: moments.moment,
  },
  'GET /moments/:id/export': {
    summary: 'Owner only: the key of this peek with its text drawn on it',
    reply: z.object({ mediaKey: z.string() }),
  },
  'POST /moments/:id/tics': {
    summary: 'Give a tic. 409 means that you already gave one',
    body: moments.ticBody,
    reply: moments.moment,
  },
  'GET /moments/:id/tics': {
    summary: 'Owner only: who gave time, newest first',
    query: pageQuery,
    reply: moments.ticPage,
  },
  'GET /media/:key': {
    summary: 'A picture or clip. Takes the token or the media cookie, and Range',
    raw: 'file',
  },
  'POST /revivals': {
    summary: 'On a Thursday, bring one memory back for a day',
    body: moments.revivalBody,
    reply: moments.moment,
  },
  'GET /theme/today': { summary: "Today's theme", reply: moments.theme },

  'GET /health': {
    summary: 'Readiness',
    public: true,
    reply: z.object({ status: z.literal('ok') }),
  },
  'GET /server': {
    summary: 'Public address, sign-in providers and time',
    public: true,
    reply: accounts.serverInfo,
  },

  'POST /auth/session': {
    summary: 'Sign in, or create an account',
    public: true,
    body: accounts.sessionBody,
    reply: accounts.session,
  },
  'DELETE /auth/session': { summary: 'Sign out: revoke this token and its media cookie' },
  'POST /auth/oidc/start': {
    summary: "The issuer's sign-in address",
    public: true,
    body: accounts.oidcStartBody,
    reply: z.object({ url: z.string() }),
  },
  'GET /auth/oidc/callback': {
    summary: "Hand the issuer's query to /oidc on the web or moments://oidc in the app",
    public: true,
    raw: 'redirect',
  },

  'GET /me': {
    summary: 'The signed-in account. Renews the media cookie',
    reply: accounts.user,
  },
  'PATCH /me': {
    summary: 'Set the handle or name',
    body: accounts.profileFields.partial(),
    reply: accounts.user,
  },
  'DELETE /me': { summary: 'Delete the account', reply: accounts.user },
  'PUT /me/avatar': {
    summary: 'Upload an avatar, shown once it is checked',
    form: z.object({}),
    reply: accounts.user,
  },
  'DELETE /me/avatar': { summary: 'Remove the avatar', reply: accounts.user },
  'GET /me/notifications': {
    summary: 'Notification choices, all on at first',
    reply: notices.notificationPrefs,
  },
  'PATCH /me/notifications': {
    summary: 'Change notification choices',
    body: notices.notificationPrefs.partial(),
    reply: notices.notificationPrefs,
  },
  'PUT /device-token': { summary: 'Register this device', body: notices.deviceTokenBody },
  'GET /notices': {
    summary: 'Tics received since a time, oldest first',
    query: notices.missedQuery,
    reply: notices.noticePage,
  },

  'GET /users': {
    summary: 'Search by handle',
    query: people.handleSearch,
    reply: acquaintances,
  },
  'GET /users/:id': { summary: 'One person', reply: people.acquaintance },
  'GET /users/:id/moments': {
    summary: "A person's live moments, as the feed would list them",
    query: pageQuery,
    reply: moments.momentPage,
  },
  'GET /friends': {
    summary: 'Friends, by handle',
    query: people.handleSearch,
    reply: acquaintances,
  },
  'DELETE /friends/:id': { summary: 'Remove a friend, by user id' },
  'GET /friend-requests': {
    summary: 'Open requests',
    query: people.requestsQuery,
    reply: acquaintances,
  },
  'POST /friend-requests': {
    summary: 'Ask to be friends. Crossed requests make a friendship',
    body: people.userIdBody,
    reply: people.friendRequest,
  },
  'POST /friend-requests/:id/accept': {
    summary: 'Accept a request',
    reply: people.friendRequest,
  },
  'POST /friend-requests/:id/decline': {
    summary: 'Decline a request',
    reply: people.friendRequest,
  },
  'DELETE /friend-requests/:id': { summary: 'Cancel a request that you sent' },
  'POST /invites/:code': {
    summary: 'Follow an invite link: sends its owner a request',
    reply: people.acquaintance,
  },
  'GET /blocks': {
    summary: 'People you have blocked',
    query: pageQuery,
    reply: listOf(people.person),
  },
  'POST /blocks': { summary: 'Block someone', body: people.userIdBody },
  'DELETE /blocks/:id': { summary: 'Unblock someone, by user id' },
  'POST /reports': {
    summary: 'Report a person or their moment',
    body: people.reportBody,
    reply: z.object({ id }),
  },
} as const satisfies Record<
  `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`,
  RouteSpec
>

export type RouteName = keyof typeof routes

type Part<Name extends RouteName, Key extends string> =
  (typeof routes)[Name] extends Record<Key, infer Schema extends z.ZodType>
    ? z.output<Schema>
    : undefined

export type QueryOf<Name extends RouteName> = Part<Name, 'query'>
export type BodyOf<Name extends RouteName> = Part<Name, 'body'>
export type ReplyOf<Name extends RouteName> = Part<Name, 'reply'>
