import type { BodyOf, SessionBody } from '@moments/core'
import * as openid from 'openid-client'
import type { Logger } from 'pino'
import { ApiError, invalid } from '../../base/errors'
import type { Issuer, Settings } from '../../base/settings'

export type OidcNeeds = { settings: Settings; publicUrl: string; log: Logger }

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
    state: start.state,
    code_challenge: start.codeChallenge,
    code_challenge_method: 'S256',
  }).href
}

/** Redeems the issuer's code. Only the app that holds the PKCE verifier can. */
export async function oidcSubject(
  needs: OidcNeeds,
  credential: Extract<SessionBody, { provider: 'oidc' }>['credential']
): Promise<string> {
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
