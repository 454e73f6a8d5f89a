import * as SecureStore from 'expo-secure-store'

const KEY = 'token'
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

let token = SecureStore.getItem(KEY, OPTIONS)

export const readToken = (): string | null => token

export async function saveToken(next: string | null): Promise<void> {
  token = next
  await (next
    ? SecureStore.setItemAsync(KEY, next, OPTIONS)
    : SecureStore.deleteItemAsync(KEY, OPTIONS))
}

const ABANDONED = 'abandonedTokens'

/** Tokens that were signed out with no connection, and that the server has yet to revoke. */
export const readAbandonedTokens = (): string[] =>
  JSON.parse(SecureStore.getItem(ABANDONED, OPTIONS) ?? '[]')

export function saveAbandonedTokens(tokens: string[]): void {
  SecureStore.setItem(ABANDONED, JSON.stringify(tokens), OPTIONS)
}
