import { storage } from './storage'

/** `storage`, as redux-persist wants it. */
export const disk = {
  getItem: async (key: string): Promise<string | undefined> => storage.getString(key),
  setItem: async (key: string, value: string): Promise<void> => storage.set(key, value),
  removeItem: async (key: string): Promise<boolean> => storage.remove(key),
}
