// Builds the server, and the web app if its sources have changed since the last build.
import { createHash } from 'node:crypto'
import {
  existsSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs'
import { join } from 'node:path'
import { brotliCompressSync, gzipSync } from 'node:zlib'
import buildServer from './build-server.mjs'
import { ROOT } from './programs.mjs'

const WEB = join(ROOT, 'dist/web')
const STAMP = join(ROOT, 'dist/web.stamp')
const FRESH = join(ROOT, 'dist/web.fresh')

/** @param {string} folder @param {boolean} [recursive] @returns {string[]} */
function filesIn(folder, recursive = true) {
  return readdirSync(join(ROOT, folder), { recursive, withFileTypes: true })
    .filter((entry) => entry.isFile() && !entry.name.includes('.test.'))
    .map((entry) => join(entry.parentPath, entry.name))
    .sort()
}

/** @returns {string} */
function webFingerprint() {
  const hash = createHash('sha256').update(readFileSync(join(ROOT, 'package-lock.json')))
  const sources = [
    'core/src',
    'mobile/src',
    'mobile/assets',
    'mobile/public',
    'scripts',
  ].flatMap((folder) => filesIn(folder))
  for (const file of [...sources, ...filesIn('mobile', false)])
    hash.update(file).update(readFileSync(file))
  return hash.digest('hex')
}

await buildServer()

const fingerprint = webFingerprint()
if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== fingerprint) {
  rmSync(FRESH, { recursive: true, force: true })
  const { default: buildWeb } = await import('./build-web.mjs')
  await buildWeb(FRESH)
  for (const file of filesIn('dist/web.fresh').filter((name) =>
    /\.(js|css|ttf)$/.test(name)
  )) {
    const bytes = readFileSync(file)
    writeFileSync(`${file}.gz`, gzipSync(bytes, { level: 9 }))
    writeFileSync(`${file}.br`, brotliCompressSync(bytes))
  }
  rmSync(WEB, { recursive: true, force: true })
  renameSync(FRESH, WEB)
  writeFileSync(STAMP, fingerprint)
}
