import { type BodyOf, MINUTE, type SessionBody } from '@moments/core'
import { LRUCache } from 'lru-cache'
import * as openid from 'openid-client'
import type { Logger } from 'pino'
import type { Clock } from '../../base/clock'
import { ApiError, invalid } from '../../base/errors'
import type { Issuer, Settings } from '../../base/settings'
import { digest } from '../../records/secrets'

export type OidcNeeds = {
  settings: Settings
  publicUrl: string
  log: Logger
  clock: Clock
}
type Credential = Extract<SessionBody, { provider: 'oidc' }>['credential']

const discovered = new WeakMap<Issuer, openid.Configuration>()

const callbackUrl = (needs: OidcNeeds): string =>
  `${needs.publicUrl}/api/auth/oidc/callback`

async function configurationOf(
  needs: OidcNeeds,
  issuerId: string
): Promise<openid.Configuration> {
  const issuer = needs.settings.OIDC_ISSUERS.find(({ id }) => id === issuerId)
  if (!issuer)
    throw invalid('issuerId', 'This server does not offer that way to sign in.')
  const url = new URL(issuer.url)
  // The settings admit plain http on loopback only.
  const execute = url.protocol === 'http:' ? [openid.allowInsecureRequests] : []
  const configuration =
    discovered.get(issuer) ??
    (await openid
      .discovery(url, issuer.clientId, issuer.clientSecret, undefined, {
        execute,
        timeout: 8,
      })
      .catch(() => {
        throw new ApiError(
          503,
          'issuer_down',
          `${issuer.name} cannot be reached. Try again later.`
        )
      }))
  discovered.set(issuer, configuration)
  return configuration
}

export async function authorizationUrl(
  needs: OidcNeeds,
  start: BodyOf<'POST /auth/oidc/start'>
): Promise<string> {
  return openid.buildAuthorizationUrl(await configurationOf(needs, start.issuerId), {
    redirect_uri: callbackUrl(needs),
    scope: 'openid',
    // The issuer's own session may be the last user's, on a device that people share.
    prompt: 'login',
    state: start.state,
    code_challenge: start.codeChallenge,
    code_challenge_method: 'S256',
  }).href
}

/** Redeems the issuer's code. Only the app that holds the PKCE verifier can. */
async function redeem(needs: OidcNeeds, credential: Credential): Promise<string> {
  const configuration = await configurationOf(needs, credential.issuerId)
  const returned = new URL(callbackUrl(needs))
  returned.search = credential.callbackQuery
  const claims = await openid
    .authorizationCodeGrant(configuration, returned, {
      pkceCodeVerifier: credential.codeVerifier,
      expectedState: credential.state,
      idTokenExpected: true,
    })
    .then(
      (tokens) => tokens.claims(),
      ({ code, error }) => needs.log.warn({ code, error }, 'an issuer refused a sign-in')
    )
  if (!claims)
    throw new ApiError(401, 'wrong_credential', 'That sign-in did not finish. Try again.')
  return `oidc:${claims.iss} ${claims.sub}`
}

const OFFER_MS = 15 * MINUTE
const unused = new LRUCache<string, { subject: string; until: number }>({ max: 10_000 })

/**
 * Signs in whoever the issuer vouches for. Its code can be redeemed once, so if `signIn`
 * refuses, the answer is kept for a while: a newcomer goes on to create an account with it.
 */
export async function withOidcSubject(
  needs: OidcNeeds,
  credential: Credential,
  signIn: (subject: string) => Promise<number>
): Promise<number> {
  const key = digest(JSON.stringify(credential))
  let answer = unused.get(key)
  if (!answer || answer.until <= needs.clock())
    answer = { subject: await redeem(needs, credential), until: needs.clock() + OFFER_MS }
  unused.set(key, answer)
  const user = await signIn(answer.subject)
  unused.delete(key)
  return user
}
