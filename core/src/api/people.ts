import * as z from 'zod'
import { id, listOf, pageQuery, typedName } from './fields'
import type { RouteTable } from './route-spec'

/** All that one user ever learns of another. */
export const person = z.object({
  id,
  handle: z.string(),
  displayName: z.string(),
  avatarKey: z.string().nullable(),
})
export type Person = z.infer<typeof person>

/** A person, and how they stand with the viewer. */
export const acquaintance = person.extend({
  relation: z.enum(['self', 'none', 'friends', 'incoming', 'outgoing']),
  requestId: id.nullable().describe('Set while a request is incoming or outgoing.'),
})
export type Acquaintance = z.infer<typeof acquaintance>

export const suggestion = acquaintance.extend({ mutualCount: z.int() })
export type Suggestion = z.infer<typeof suggestion>

export const MIN_SEARCH_LENGTH = 2
/** How long a declined request cannot be sent again. */
export const DECLINE_DAYS = 30

export const handleSearch = pageQuery.extend({
  q: typedName('Type part of a handle.')
    .max(100, 'That is longer than any handle.')
    .default('')
    .describe('The start of a handle.'),
})

export const requestsQuery = pageQuery.extend({
  direction: z.enum(['incoming', 'outgoing']).default('incoming'),
})

export const userIdBody = z.object({ userId: id })

export const friendRequest = z.object({
  id,
  status: z.enum(['pending', 'accepted', 'declined']),
})
export type FriendRequest = z.infer<typeof friendRequest>

const acquaintances = listOf(acquaintance)

export const peopleApi = {
  'GET /users': {
    summary: 'Search by 2 or more characters of a handle; under 18, by all of it',
    query: handleSearch,
    reply: acquaintances,
  },
  'GET /users/:id': { summary: 'One person', reply: acquaintance },
  'GET /friends': {
    summary: 'Friends, by handle',
    query: handleSearch,
    reply: acquaintances,
  },
  'DELETE /friends/:id': { summary: 'Remove a friend, by user id' },
  'GET /friend-suggestions': {
    summary: 'Up to 10 people with whom you have friends in common',
    reply: listOf(suggestion),
  },
  'GET /friend-requests': {
    summary: 'Open requests',
    query: requestsQuery,
    reply: acquaintances,
  },
  'POST /friend-requests': {
    summary: 'Ask to be friends. Crossed requests make a friendship',
    body: userIdBody,
    reply: friendRequest,
  },
  'POST /friend-requests/:id/accept': {
    summary: 'Accept a request',
    reply: friendRequest,
  },
  'POST /friend-requests/:id/decline': {
    summary: 'Decline a request',
    reply: friendRequest,
  },
  'DELETE /friend-requests/:id': { summary: 'Cancel a request that you sent' },
  'POST /invites/:code': {
    summary: 'Follow an invite link: sends its owner a request',
    reply: acquaintance,
  },
  'GET /blocks': {
    summary: 'People you have blocked',
    query: pageQuery,
    reply: listOf(person),
  },
  'POST /blocks': { summary: 'Block someone', body: userIdBody },
  'DELETE /blocks/:id': { summary: 'Unblock someone, by user id' },
} as const satisfies RouteTable
