// The installable web app: its script, page, icons and service worker.
import { cpSync, readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import sharp from 'sharp'
import { generateSW } from 'workbox-build'
import bundleWeb from './bundle-web.mjs'
import { ROOT } from './programs.mjs'

/** It stores the app's own files and has no other route, so no API reply or media is ever kept. */
const SERVICE_WORKER = {
  globPatterns: [
    'index.html',
    'manifest.webmanifest',
    'logo.svg',
    'assets/*.{js,ttf,svg}',
  ],
  dontCacheBustURLsMatching: /^assets\//,
  maximumFileSizeToCacheInBytes: 8e6,
  navigateFallback: '/index.html',
  // Files, and links with a full stop or a bracket after them, are for the server to answer.
  navigateFallbackAllowlist: [/^\/(?!_)[\w/-]*(\?|$)/],
  navigateFallbackDenylist: [/^\/(api|moderation|guidelines|privacy)(\/|\?|$)/],
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  mode: 'production',
}

/** @param {string} folder @returns {Promise<void>} */
export default async function buildWeb(folder) {
  cpSync(join(ROOT, 'mobile/public'), folder, { recursive: true })
  cpSync(join(ROOT, 'mobile/assets/logo.svg'), join(folder, 'logo.svg'))
  for (const size of [192, 512])
    await sharp(join(ROOT, 'mobile/assets/icon.png'))
      .resize(size)
      .png({ palette: true })
      .toFile(join(folder, `icon-${size}.png`))

  const [entry, ...chunks] = await bundleWeb(folder)
  const scripts = [
    `<script type="module" src="${entry}"></script>`,
    ...chunks.map((chunk) => `<link rel="modulepreload" href="${chunk}">`),
  ]
  const page = join(folder, 'index.html')
  writeFileSync(
    page,
    readFileSync(page, 'utf8').replace('</body>', `${scripts.join('')}</body>`)
  )

  await generateSW({
    ...SERVICE_WORKER,
    globDirectory: folder,
    swDest: join(folder, 'sw.js'),
  })
}
