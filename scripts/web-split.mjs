// Splits the web app in two: what leads from a link to its smiley, and everything else.
import { readdirSync } from 'node:fs'
import { join } from 'node:path'
import { ROOT } from './programs.mjs'

const ROUTES = join(ROOT, 'mobile/src/app')
const FIRST_ROUTES = /^\.\/(\(visitor\)\/|\(member\)\/m\/|setup|\+)|_layout/

/** Heavy components that the first routes import, but that giving a tic does not show. */
const LATER_COMPONENTS = {
  '@gorhom/bottom-sheet': ['default', 'BottomSheetBackdrop', 'BottomSheetScrollView'],
  '@/components/ui/PagedList': ['PagedList'],
}

const quote = JSON.stringify

/** @param {string[]} paths @returns {string} The source of a module that gives these by path. */
function moduleTable(paths) {
  return `${paths.map((path, index) => `import * as module${index} from ${quote(path)}`).join('\n')}
    export const modules = {${paths.map((path, index) => `${quote(path)}: module${index}`)}}`
}

/** @param {string} path @param {string[]} names @returns {string} */
function standInModule(path, names) {
  const lines = names.map(
    (name) =>
      `const the${name} = standIn(${quote(path)}, '${name}'); export { the${name} as ${name} }`
  )
  return [`import { standIn } from 'stand-ins'`, ...lines].join('\n')
}

/** @returns {Record<string, string>} The sources of the modules that join the two scripts. */
function generatedModules() {
  const routes = readdirSync(ROUTES, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx'))
    .map((file) => `./${file}`)
    .sort()
  const first = routes.filter((path) => FIRST_ROUTES.test(path))
  const later = routes.filter((path) => !first.includes(path))
  const components = Object.entries(LATER_COMPONENTS)
  return {
    // What Metro's `require.context` gives expo-router.
    'expo-router/_ctx': `import { standIn } from 'stand-ins'
      ${moduleTable(first)}
      for (const path of ${quote(later)}) modules[path] = { default: standIn(path, 'default') }
      export const ctx = Object.assign((path) => modules[path], { keys: () => ${quote(routes)} })`,
    'stand-ins': `import { secondScript } from '@/components/shell/secondScript'
      export const standIn = secondScript(() => import('second-script'))`,
    'second-script': moduleTable([...later, ...Object.keys(LATER_COMPONENTS)]),
    ...Object.fromEntries(
      components.map(([path, names]) => [path, standInModule(path, names)])
    ),
  }
}

/** @type {import('esbuild').Plugin} */
export const split = {
  name: 'split',
  setup({ onResolve, onLoad }) {
    const sources = generatedModules()
    onResolve(
      { filter: new RegExp(`^(${Object.keys(sources).join('|')})$`) },
      ({ path, importer }) =>
        importer === 'second-script' ? null : { path, namespace: 'generated' }
    )
    onLoad({ filter: /./, namespace: 'generated' }, ({ path }) => ({
      contents: sources[path],
      resolveDir: ROUTES,
    }))
  },
}
