import { APP_SCHEME } from '@moments/core'
import { router } from 'expo-router'
import { openAuthSessionAsync } from 'expo-web-browser'
import { Platform } from 'react-native'

export const RETURN_URL = `${APP_SCHEME}://oidc`

let answer = ''

/** The query that the issuer sent back, exactly as it was sent. */
export const issuerAnswer = (): string => answer

/** Gives the screen to open. The answer goes round the router, which decodes a query twice. */
export function receiveAnswer(url: string): '/oidc' {
  answer = /\?([^#]*)/.exec(url)?.[1] ?? ''
  return '/oidc'
}

/** Shows the issuer's page, in a session that on iOS keeps no cookies for the next person. */
export async function visitIssuer(url: string): Promise<void> {
  const result = await openAuthSessionAsync(url, RETURN_URL, {
    preferEphemeralSession: true,
  })
  // Android delivers the answer as a deep link, which the router follows by itself.
  if (result.type === 'success' && Platform.OS === 'ios')
    router.push(receiveAnswer(result.url))
}
