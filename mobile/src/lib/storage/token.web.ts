const KEY = 'moments.token'

export const readToken = (): string | null => localStorage.getItem(KEY)

export async function saveToken(next: string | null): Promise<void> {
  if (next) localStorage.setItem(KEY, next)
  else localStorage.removeItem(KEY)
}

const ABANDONED = 'moments.abandonedTokens'

export const readAbandonedTokens = (): string[] =>
  JSON.parse(localStorage.getItem(ABANDONED) ?? '[]')

export function saveAbandonedTokens(tokens: string[]): void {
  localStorage.setItem(ABANDONED, JSON.stringify(tokens))
}

// Another tab changed accounts: this one must not go on showing the old one's screens or link.
window.addEventListener(
  'storage',
  ({ key }) => key === KEY && window.location.replace('/')
)
