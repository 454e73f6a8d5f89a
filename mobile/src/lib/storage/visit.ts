const values = new Map<string, string>()

/** Values that last until the app is closed. */
export const visitStorage = {
  getItem: (key: string): string | null => values.get(key) ?? null,
  setItem: (key: string, value: string): void => void values.set(key, value),
  removeItem: (key: string): void => void values.delete(key),
}
