import { APP_SCHEME } from '@moments/core'
import { router } from 'expo-router'
import { openAuthSessionAsync } from 'expo-web-browser'
import { Platform } from 'react-native'

/** Shows the issuer's page. Its answer arrives at the /oidc screen. */
export async function visitIssuer(url: string): Promise<void> {
  const result = await openAuthSessionAsync(url, `${APP_SCHEME}://oidc`)
  // Android delivers the answer as a deep link, which the router follows by itself.
  if (result.type === 'success' && Platform.OS === 'ios')
    router.push(`/oidc${new URL(result.url).search}`)
}
