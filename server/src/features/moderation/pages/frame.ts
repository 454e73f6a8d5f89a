import { Html, html } from '../../../base/html'

const STYLE = new Html(`
:root { color-scheme: light dark; font: 16px/1.45 system-ui, sans-serif;
  --paper: #fff; --surface: #f5f5f5; --raised: #efefef; --ink: #000; --muted: #555;
  --line: #e0e0e0; --link: #155dd6; --danger: #c62828 }
@media (prefers-color-scheme: dark) { :root {
  --paper: #000; --surface: #1e1e1e; --raised: #2a2a2a; --ink: #fff; --muted: #bbb;
  --line: #333; --link: #51a2ff; --danger: #ff6b6b } }
* { box-sizing: border-box }
body { max-width: 40rem; margin: auto; padding: .5rem 1rem 3rem; overflow-wrap: anywhere;
  background: var(--paper); color: var(--ink) }
h1 { font-size: 1.55rem; letter-spacing: -.02em; margin: 1rem 0 .5rem }
h2 { font-size: 1.15rem; margin: 1.75rem 0 .25rem }
h3, article h2 { font-size: 1rem; margin: 0 }
p { margin: .4rem 0 }
a { color: var(--link); font-weight: 600; text-decoration: none }
a:hover, p a { text-decoration: underline }
:is(h2, h3) a, header a, footer a, .more { display: inline-flex; align-items: center; min-height: 44px }
small { color: var(--muted); font-size: .85rem; font-weight: 400 }
header, footer, .row { display: flex; flex-wrap: wrap; gap: .5rem; align-items: center }
header { justify-content: space-between }
footer { gap: 1.25rem; margin-top: 2rem; border-top: 1px solid var(--line) }
nav { display: grid; grid-template-columns: repeat(auto-fit, minmax(6rem, 1fr)); gap: .5rem; margin: .5rem 0 }
nav a, button, .button { display: inline-flex; gap: .4rem; align-items: center; justify-content: center;
  min-height: 44px; padding: 0 .9rem; border: 0; border-radius: 14px; cursor: pointer;
  background: var(--raised); color: var(--ink); font: inherit; font-size: .9rem; font-weight: 600 }
nav a { padding: 0 .4rem }
/* The second half of a double tap must not press what the next page puts under the finger. */
button { animation: settle .5s }
@keyframes settle { from, to { pointer-events: none } }
:is(nav a, button, .button):active { opacity: .6 }
nav a[aria-current] { background: var(--ink); color: var(--paper) }
.primary { background: var(--link); color: var(--paper) }
.danger, nav b { background: var(--danger); color: var(--paper) }
.wary, .alarm { color: var(--danger) }
nav b { min-width: 1.25rem; padding: 0 .35rem; border-radius: 1rem; font-size: .8rem; text-align: center }
.tag { padding: .1rem .55rem; border: 1px solid; border-radius: 1rem; font-size: .8rem; font-weight: 600 }
article { margin: .75rem 0; padding: .5rem 1rem 1rem; border: 1px solid var(--line); border-radius: 14px }
article > .row:last-child { margin-top: .75rem }
[role=status], [role=alert] { margin: .75rem 0; padding: .5rem 1rem; border-radius: 14px; background: var(--surface) }
[role=status] button { background: var(--ink); color: var(--paper) }
[role=alert] { color: var(--danger) }
.entry { display: flex; gap: .75rem; align-items: center; justify-content: space-between; padding: .5rem 0 }
.entry + .entry { border-top: 1px solid var(--line) }
.entry form { flex: none }
.entry p { margin: 0 }
blockquote { margin: .4rem 0; padding-left: .75rem; border-left: 3px solid var(--line); overflow: hidden }
blockquote, .terms { white-space: pre-wrap }
img, video { display: block; width: 100%; height: 18rem; margin: .5rem 0; object-fit: contain;
  border-radius: 10px; background: var(--surface) }
img.avatar { width: 8rem; height: 8rem }
input:not([type=radio]), textarea { display: block; width: 100%; min-height: 44px; padding: .6rem .9rem;
  border: 1px solid var(--line); border-radius: 14px; background: var(--surface); color: inherit; font: inherit; font-weight: 400 }
::placeholder { color: var(--muted) }
[role=search] { flex-wrap: nowrap }
[role=search] button { flex: none }
label, legend { display: block; margin: .75rem 0; font-weight: 600 }
fieldset, legend { margin: 0; padding: 0; border: 0 }
fieldset { margin-top: 1rem }
fieldset label { display: flex; gap: .75rem; align-items: center; min-height: 44px; margin: 0; font-weight: 400 }
[type=radio] { width: 1.25rem; height: 1.25rem; margin: 0; accent-color: var(--link) }
dt { margin-top: .9rem; font-weight: 600 }
dd { margin: 0; color: var(--muted) }
`)

/** A page with no script, in the app's colours. `top` comes before the title. */
export function page(title: string, body: Html, top?: Html): string {
  return html`<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>${title} · Moments</title>
<style>${STYLE}</style>
${top ?? html`<header><a href="/">Moments</a></header>`}
<main><h1>${title}</h1>${body}</main>
</html>`.markup
}
