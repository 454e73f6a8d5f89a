import * as z from 'zod'
import { MAX_DISPLAY_NAME_LENGTH } from '../rules/limits'
import { visibleLength } from '../rules/text'
import { freeText, id, timestamp, typedName } from './fields'
import type { RouteTable } from './route-spec'

export const handle = typedName('Choose a handle.').regex(
  /^[a-z0-9_]{3,20}$/,
  'A handle has 3 to 20 characters: a–z, 0–9 or _.'
)

export const displayName = freeText('The name', MAX_DISPLAY_NAME_LENGTH)
  .overwrite((name) => name.replace(/[\n\t]+/g, ' '))
  .refine((name) => /[^\p{Cf}\s]/u.test(name), 'Enter a name.')

export const login = typedName('Enter your sign-in name.')
  .min(1, 'Enter your sign-in name.')
  .max(254, 'A sign-in name can have at most 254 characters.')
  .refine(
    (name) => !/[\p{Cc}\p{Cs}]/u.test(name),
    'The sign-in name has a character that cannot be shown.'
  )

export const password = z
  .string('Enter your password.')
  .overwrite((typed) => typed.normalize('NFKC'))
  .min(1, 'Enter your password.')
  .max(1024, 'A password can have at most 1,024 characters.')

export const newPassword = password.refine(
  (typed) => visibleLength(typed) >= 8,
  'Use at least 8 characters for your password.'
)

export const birthDate = z.iso
  .date('Enter a real birth date (YYYY-MM-DD).')
  .refine((date) => date >= '1900-01-01', 'Check the year of your birth date.')

export const passwordCredential = z.object({ login, password })

const oidcState = z
  .string()
  .regex(/^(app|web)\.[\w-]{16,128}$/)
  .describe('Starts with "app." or "web.", which tells the callback where to return.')

const signUp = { create: z.boolean().optional(), birthDate: birthDate.optional() }

export const sessionBody = z.discriminatedUnion(
  'provider',
  [
    z.object({
      provider: z.literal('password'),
      credential: passwordCredential,
      ...signUp,
    }),
    z.object({
      provider: z.literal('oidc'),
      credential: z.object({
        issuerId: z.string().max(100),
        callbackQuery: z.string().max(8000).describe("The callback's query string."),
        state: oidcState,
        codeVerifier: z.string().min(43).max(128),
      }),
      ...signUp,
    }),
  ],
  'The provider must be "password" or "oidc".'
)
export type SessionBody = z.infer<typeof sessionBody>

export const oidcStartBody = z.object({
  issuerId: z.string().max(100),
  state: oidcState,
  codeChallenge: z.string().regex(/^[\w-]{43}$/),
})

/** The signed-in user's own account. Handle and name are null until Profile setup. */
export const user = z.object({
  id,
  handle: z.string().nullable(),
  displayName: z.string().nullable(),
  avatarKey: z.string().nullable(),
  avatarStatus: z
    .enum(['pending', 'rejected'])
    .nullable()
    .describe('The fate of the latest avatar, unless it was approved.'),
  birthDate: z.iso.date(),
  inviteCode: z.string(),
  inviteUrl: z.string(),
  friendsCount: z.int(),
  createdAt: timestamp,
})
export type User = z.infer<typeof user>

export const session = z.object({ token: z.string(), user })
export type Session = z.infer<typeof session>

export const profileFields = z.object({ handle, displayName })

export const serverInfo = z.object({
  publicUrl: z.string(),
  issuers: z.array(z.object({ id: z.string(), name: z.string() })),
  today: z.iso.date().describe("In the server's zone."),
  serverTime: timestamp,
})

export const accountApi = {
  'GET /server': {
    summary: 'Public address, sign-in providers and time',
    public: true,
    reply: serverInfo,
  },
  'POST /auth/session': {
    summary: 'Sign in, or create an account',
    public: true,
    body: sessionBody,
    reply: session,
  },
  'DELETE /auth/session': { summary: 'Sign out: revoke this token and its media cookie' },
  'POST /auth/oidc/start': {
    summary: "The issuer's sign-in address",
    public: true,
    body: oidcStartBody,
    reply: z.object({ url: z.string() }),
  },
  'GET /auth/oidc/callback': {
    summary: "Hand the issuer's query to /oidc on the web or moments://oidc in the app",
    public: true,
    raw: 'redirect',
  },
  'GET /me': {
    summary: 'The signed-in account. Renews the media cookie',
    reply: user,
  },
  'PATCH /me': {
    summary: 'Set the handle or name',
    body: profileFields.partial(),
    reply: user,
  },
  'DELETE /me': { summary: 'Delete the account', reply: user },
} as const satisfies RouteTable
