// Bundles the app for both phones, compiles each bundle as a release build does, and looks for
// built-ins that a phone lacks.
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs'
import { createRequire, SourceMap } from 'node:module'
import { tmpdir } from 'node:os'
import { dirname, join } from 'node:path'
import { ROOT, run } from '../programs.mjs'
import { missingBuiltIns } from './built-ins'
import { isHarmless } from './harmless'
import { HERMES_VERSION } from './hermes'

const PLATFORMS = ['ios', 'android']
const compiler = createRequire(import.meta.url).resolve('hermes-compiler/package.json')
const programs = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'

/** Both bundles share most modules, and each is read once. */
const seen = new Set<string>()

function faultsIn(bundle: string): string[] {
  const map = new SourceMap(JSON.parse(readFileSync(`${bundle}.map`, 'utf8')))
  const faults: string[] = []
  let firstLine = 0
  for (const module of readFileSync(bundle, 'utf8').split(/^(?=__d\(function)/m)) {
    const body = module.replace(/^\},\d+,.*$/m, '')
    for (const { name, line, column } of seen.has(body) ? [] : missingBuiltIns(module)) {
      const place = map.findEntry(firstLine + line - 1, column)
      const source = 'originalSource' in place ? place.originalSource : ''
      if (!isHarmless(name, source)) faults.push(`${name} in ${source}`)
    }
    seen.add(body)
    firstLine += module.split('\n').length - 1
  }
  return faults
}

const { version } = JSON.parse(readFileSync(compiler, 'utf8'))
if (version !== HERMES_VERSION)
  throw new Error(`Hermes is now ${version}: bring scripts/phone/hermes.ts up to date.`)

const out = mkdtempSync(join(tmpdir(), 'moments-phone-'))
process.on('exit', () => rmSync(out, { recursive: true }))
const flags = ['--no-bytecode', '--no-minify', '--source-maps', '--output-dir', out]
const platforms = PLATFORMS.flatMap((platform) => ['--platform', platform])
run(['npm', 'run', 'export', '--', ...platforms, ...flags], { cwd: join(ROOT, 'mobile') })

const faults = PLATFORMS.flatMap((platform) => {
  const folder = join(out, '_expo/static/js', platform)
  const bundles = readdirSync(folder).filter((name) => name.endsWith('.js'))
  if (bundles.length !== 1) throw new Error(`Expected one bundle, not ${bundles}.`)
  const bundle = join(folder, String(bundles))
  const hermesc = join(dirname(compiler), 'hermesc', programs, 'hermesc')
  run([hermesc, '-emit-binary', '-O', '-w', '-out', `${bundle}.hbc`, bundle])
  console.log(`The ${platform} bundle compiles to Hermes bytecode.`)
  return faultsIn(bundle)
})
if (faults.length > 0) {
  console.error(`A phone lacks these. Supply them, or explain them in harmless.ts:`)
  console.error([...new Set(faults)].join('\n'))
  process.exitCode = 1
} else console.log('Every built-in that they use exists on a phone.')
