import { describeLink, type LinkPreview, WHAT_A_TIC_IS } from '@moments/core'
import { Html, html } from '../../base/html'

/** Laid out as Welcome is, so that little moves when the app takes over. */
const STYLE = new Html(`<style>
#link-page { --ground: #fff; --ink: #000; --muted: #555; --raised: #efefef; --link: #155dd6;
  position: fixed; inset: 0; z-index: 1; overflow: auto; display: flex; flex-direction: column;
  gap: 12px; box-sizing: border-box; padding: 8px max(24px, 50% - 216px) 24px; text-align: center;
  background: var(--ground); color: var(--ink); font: 16px/1.35 system-ui, sans-serif }
@media (prefers-color-scheme: dark) {
  #link-page { --ground: #000; --ink: #fff; --muted: #bbb; --raised: #2a2a2a; --link: #51a2ff } }
#link-page section { flex: 1; display: grid; place-content: center; justify-items: center; gap: 12px; padding-bottom: 60px }
#link-page h1 { margin: 0; font-size: 28px; letter-spacing: -.5px; overflow-wrap: anywhere }
#link-page p { margin: 0; max-width: 300px; color: var(--muted) }
#link-page h1 + p { font-size: 18px; color: var(--ink) }
#link-page a { padding: 15px; border-radius: 14px; font-weight: 700; text-decoration: none;
  background: var(--raised); color: var(--ink) }
#link-page #join { background: var(--link); color: var(--ground) }
#link-page a:active, #link-page a:target { opacity: .6 }
#link-page a:target::after { content: " · loading…" }
</style>`)

/**
 * The app's page with a link's words in front, which paint before any script has come. Its
 * buttons only note the choice, since leaving the page would start the download again.
 */
export function linkPage(
  shell: string,
  preview: LinkPreview | null,
  publicUrl: string
): string {
  const { title, detail } = describeLink(preview)
  const head = html`<title>${title}</title>
<meta name="robots" content="noindex, nofollow">
<meta property="og:type" content="website">
<meta property="og:site_name" content="Moments">
<meta property="og:title" content="${title}">
<meta property="og:description" content="${detail} ${WHAT_A_TIC_IS}">
<meta property="og:image" content="${publicUrl}/icon-512.png">
${STYLE}`
  const body = html`<body>
<main id="link-page">
<section>
<img src="/logo.svg" alt="" width="140" height="140">
<h1>${title}</h1>
<p>${detail}</p>
<p>${WHAT_A_TIC_IS}</p>
<noscript>Moments needs JavaScript.</noscript>
</section>
<a id="join" href="#join">Create an account</a>
<a id="sign-in" href="#sign-in">Sign in</a>
</main>`
  // As functions, or a `$&` in someone's name would be read as a pattern.
  return shell
    .replace(/<title>.*<\/title>/, () => head.markup)
    .replace('<body>', () => body.markup)
}
