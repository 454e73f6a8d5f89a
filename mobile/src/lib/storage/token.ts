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
