// Splits the web app in two: what leads from a link to its smiley, and everything else.
import { readdirSync } from 'node:fs'
import { join } from 'node:path'
import { ROOT } from './programs.mjs'

const ROUTES = join(ROOT, 'mobile/src/app')
const FIRST_ROUTES = /^\(visitor\)\/|_layout|^setup|^\+|^\(member\)\/m\//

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

/** @returns {Record<string, string>} The sources of the modules that join the two scripts. */
function generatedModules() {
  const routes = readdirSync(ROUTES, { recursive: true })
    .filter((file) => file.endsWith('.tsx'))
    .sort()
  const paths = (isFirst) =>
    routes
      .filter((file) => FIRST_ROUTES.test(file) === isFirst)
      .map((file) => `./${file}`)
  const components = Object.entries(LATER_COMPONENTS)
  const standInFor = (path) => (name) =>
    `const the${name} = standIn(${quote(path)}, '${name}'); export { the${name} as ${name} }`
  return {
    // What Metro's `require.context` gives expo-router.
    'expo-router/_ctx': `import { standIn } from 'stand-ins'
      ${moduleTable(paths(true))}
      for (const path of ${quote(paths(false))}) modules[path] = { default: standIn(path, 'default') }
      export const ctx = Object.assign((path) => modules[path], { keys: () => Object.keys(modules).sort() })`,
    'stand-ins': `import { secondScript } from '@/components/shell/secondScript'
      export const standIn = secondScript(() => import('second-script'))`,
    'second-script': `${moduleTable(paths(false))}
      ${components
        .map(
          ([path, names], index) => `import * as library${index} from ${quote(path)}
        modules[${quote(path)}] = {${names.map((name) => `${name}: library${index}.${name}`)}}`
        )
        .join('\n')}`,
    ...Object.fromEntries(
      components.map(([path, names]) => [
        path,
        `import { standIn } from 'stand-ins'
        ${names.map(standInFor(path)).join('\n')}`,
      ])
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
