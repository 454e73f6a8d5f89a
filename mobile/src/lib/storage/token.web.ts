const KEY = 'moments.token'

export const readToken = (): string | null => localStorage.getItem(KEY)

export async function saveToken(next: string | null): Promise<void> {
  if (next) localStorage.setItem(KEY, next)
  else localStorage.removeItem(KEY)
}

// Another tab changed accounts: this one must not go on showing the old one's screens.
window.addEventListener('storage', ({ key }) => key === KEY && window.location.reload())
