// Bundles the app for browsers. Metro, which bundles it for phones, wraps every module and
// keeps unused exports, which makes a much larger script.
import { basename, join } from 'node:path'
import { build } from 'esbuild'
import { ROOT } from './programs.mjs'
import { plugins } from './web-plugins.mjs'
import { split } from './web-split.mjs'

/**
 * @param {string} outdir
 * @returns {Promise<string[]>} The addresses of the entry script and of those that it needs at once.
 */
export default async function bundleWeb(outdir) {
  const { metafile } = await build({
    absWorkingDir: join(ROOT, 'mobile'),
    entryPoints: { entry: 'expo-router/entry' },
    outdir,
    publicPath: '/',
    entryNames: 'assets/[name]-[hash]',
    chunkNames: 'assets/[name]-[hash]',
    assetNames: 'assets/[name]-[hash]',
    bundle: true,
    splitting: true,
    minify: true,
    metafile: true,
    format: 'esm',
    target: ['es2022', 'safari16.4'],
    legalComments: 'linked',
    jsx: 'automatic',
    loader: { '.js': 'jsx', '.png': 'file', '.svg': 'file', '.ttf': 'file' },
    resolveExtensions: [
      '.web.tsx',
      '.web.ts',
      '.web.mjs',
      '.web.js',
      '.tsx',
      '.ts',
      '.mjs',
      '.js',
      '.json',
    ],
    mainFields: ['browser', 'module', 'main'],
    alias: { 'react-native': 'react-native-web' },
    define: {
      __DEV__: 'false',
      global: 'globalThis',
      'process.env.NODE_ENV': '"production"',
      'process.env.EXPO_OS': '"web"',
      'process.env.EXPO_ROUTER_IMPORT_MODE': '"sync"',
      'process.env': '{}',
    },
    plugins: [split, ...plugins],
    // As under Babel, a class field that only declares a type does not reset its value.
    tsconfigRaw: {
      compilerOptions: { paths: { '@/*': ['./src/*'] }, useDefineForClassFields: false },
    },
  })
  return Object.entries(metafile.outputs)
    .filter(([, { entryPoint }]) => entryPoint?.endsWith('expo-router/entry.js'))
    .flatMap(([file, { imports }]) => [
      file,
      ...imports
        .filter(({ kind }) => kind === 'import-statement')
        .map(({ path }) => path),
    ])
    .map((path) => `/assets/${basename(path)}`)
}
