import { type Html, html } from '../../base/html'
import { QUEUES } from './queues'

export function page(title: string, body: Html): string {
  return html`<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · Moments moderation</title>
<style>
  :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif }
  body { max-width: 46rem; margin: auto; padding: 1rem }
  nav, .actions { display: flex; flex-wrap: wrap; gap: .5rem 1rem; align-items: center }
  article { border: 1px solid #8886; border-radius: 14px; margin: 1rem 0; padding: 1rem }
  h2, article p { margin: 0 0 .5rem; font-size: 1rem }
  blockquote { margin: .5rem 0; padding-left: 1rem; border-left: 3px solid #8886;
    white-space: pre-wrap; overflow-wrap: anywhere }
  img, video { display: block; max-width: 100%; max-height: 22rem; margin: .5rem 0 }
  label, input { display: block; margin-bottom: .75rem }
  button, input { min-height: 44px; padding: 0 1rem; font: inherit }
</style>
<main><h1>${title}</h1>${body}</main>
</html>`.markup
}

export const signInForm: Html = html`
<form method="post" action="/moderation/sign-in">
  <label>Sign-in name <input name="login" autocomplete="username" required></label>
  <label>Password <input name="password" type="password" autocomplete="current-password" required></label>
  <button>Sign in</button>
</form>`

export function queueView(items: Html[], olderUrl: string | null): Html {
  const links = Object.entries(QUEUES).map(
    ([name, { title }]) => html`<a href="?queue=${name}">${title}</a>`
  )
  return html`
<nav>${links}<form method="post" action="/moderation/sign-out"><button>Sign out</button></form></nav>
${items.length > 0 ? items : html`<p>Nothing here.</p>`}
${olderUrl && html`<a href="${olderUrl}">Older</a>`}`
}

export function refusalView(message: string): Html {
  return html`<p role="alert">${message}</p><a href="/moderation">Back</a>`
}
