// A link's page, which the server wrote, stands in front until the app can take over.

let pressed = window.location.hash
window.addEventListener('hashchange', ({ newURL }) => {
  pressed = new URL(newURL).hash
})

export const hideSplash = (): void => document.getElementById('link-page')?.remove()

/** The screen that the visitor asked for on that page, while the app was loading. Gives it once. */
export function takeSplashChoice(): '/join' | '/sign-in' | undefined {
  const choice = (['/join', '/sign-in'] as const).find(
    (path) => path === pressed.replace('#', '/')
  )
  pressed = ''
  return choice
}
