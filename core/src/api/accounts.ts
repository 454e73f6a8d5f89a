import * as z from 'zod'
import { MAX_DISPLAY_NAME_LENGTH } from '../rules/limits'
import { overflowsItsLine, showsSomething, toOwnLine, visibleLength } from '../rules/text'
import { freeText, id, timestamp, typedName } from './fields'
import { linkPreview } from './links'
import type { RouteTable } from './route-spec'

export * from './links'

export const handle = typedName('Choose a handle.').regex(
  /^[a-z0-9_]{3,20}$/,
  'A handle has 3 to 20 characters: a–z, 0–9 or _.'
)

export const displayName = freeText('The name', MAX_DISPLAY_NAME_LENGTH)
  .overwrite(toOwnLine)
  .refine(showsSomething, 'Enter a name.')
  .refine((name) => !overflowsItsLine(name), 'The name has too many marks on one letter.')

/** A handle, or the name that the account was created with, which need not be one. */
export const login = typedName('Enter your handle.')
  .min(1, 'Enter your handle.')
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

const signUp = {
  create: z.boolean().optional(),
  birthDate: birthDate.optional(),
  inviteCode: z.string().max(100).optional().describe('Needed on an invite-only server.'),
}

const deviceKey = z
  .string()
  .max(100)
  .describe(
    "Keep it and send it with each sign-in: others' wrong guesses then never slow you."
  )

export const sessionBody = z.discriminatedUnion(
  'provider',
  [
    z.object({
      provider: z.literal('password'),
      credential: passwordCredential,
      deviceKey: deviceKey.optional(),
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

export const recoveryBody = z.object({
  login,
  code: z
    .string('Enter your recovery code.')
    .min(1, 'Enter your recovery code.')
    .max(100),
  password: newPassword,
  deviceKey: deviceKey.optional(),
})

export const passwordChange = z.object({ password, newPassword })

export const oidcStartBody = z.object({
  issuerId: z.string().max(100),
  state: oidcState,
  codeChallenge: z.string().regex(/^[\w-]{43}$/),
})

/** The signed-in user's own account. Handle and name are null until it has chosen a handle. */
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
  hasPassword: z.boolean(),
  hasRecoveryCode: z.boolean(),
  createdAt: timestamp,
})
export type User = z.infer<typeof user>

export const session = z.object({
  token: z.string(),
  user,
  deviceKey: deviceKey.optional(),
})
export type Session = z.infer<typeof session>

export const profileFields = z.object({ handle, displayName })

export const serverInfo = z.object({
  publicUrl: z.string(),
  issuers: z.array(z.object({ id: z.string(), name: z.string() })),
  inviteOnly: z.boolean().describe('Whether a new account needs an invite code.'),
  contact: z.string().nullable().describe('How to reach the operator.'),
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
  'POST /auth/recovery': {
    summary: 'Set a new password with the recovery code, and end every other session',
    public: true,
    body: recoveryBody,
    reply: session,
  },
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
  'GET /links': {
    summary: "What a live moment's link or an invite link says before sign-in",
    public: true,
    query: z.object({ path: z.string().max(200).describe('/m/ID or /i/CODE') }),
    reply: linkPreview,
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
  'PUT /me/password': {
    summary: 'Change the password. Ends every other session, and the recovery code',
    body: passwordChange,
    reply: user,
  },
  'POST /me/recovery-code': {
    summary: 'Make a one-time recovery code, which replaces any earlier one',
    body: z.object({ password }),
    reply: z.object({ code: z.string() }),
  },
  'DELETE /me/other-sessions': { summary: 'Sign out every other device' },
  'POST /me/invite': { summary: 'Replace the invite link', reply: user },
} as const satisfies RouteTable
