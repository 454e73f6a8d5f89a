// What esbuild needs to know to bundle an Expo app, and to leave out what a browser never runs.
import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { transformAsync } from '@babel/core'
import { ROOT } from './programs.mjs'

/** @typedef {import('esbuild').Plugin} Plugin */

/** Each of these is imported by a library's index, for a feature that the app does not use. */
const UNUSED = {
  'expo-font': /^node:async_hooks$/,
  'expo-router':
    /\/(bottom-tabs|Tabs|experimental-stack|Sitemap|Tutorial|toolbar|Header\/Header(BackButton)?|Badge|Button|PlatformPressable)$/,
  'react-native-gesture-handler': /\/web_hammer\//,
  'react-native-web': /\/((Animated)?(Flat|Section)List|VirtualizedList)$/,
  'react-native-svg': /\/SvgTouchableMixin$/,
}

/** @type {Plugin} */
const leaveOut = {
  name: 'leave-out',
  setup({ onResolve, onLoad }) {
    for (const [library, filter] of Object.entries(UNUSED))
      onResolve({ filter }, ({ importer }) =>
        importer.includes(`/node_modules/${library}/`)
          ? { path: 'nothing', namespace: 'unused' }
          : null
      )
    onLoad({ filter: /./, namespace: 'unused' }, () => ({
      contents: 'module.exports = class LeftOut {}',
    }))
  },
}

/** A `require` of a library keeps all of it, so these files get only what they name. @type {Plugin} */
const usedExports = {
  name: 'used-exports',
  setup({ onLoad }) {
    const exported = readdirSync(join(ROOT, 'node_modules/react-native-web/dist/exports'))
    onLoad({ filter: /(expo-router\/build|flash-list\/dist)\/.*\.js$/ }, ({ path }) => {
      const source = readFileSync(path, 'utf8')
      const members = exported
        .filter((name) => new RegExp(`react_native_1\\.${name}\\b`).test(source))
        .map(
          (name) => `${name}: require('react-native-web/dist/exports/${name}').default`
        )
      const whole = 'react_native_1 = require("react-native")'
      return {
        contents: source.replace(whole, `react_native_1 = {${members}}`),
        loader: 'jsx',
      }
    })
    onLoad({ filter: /gesture-handler\/.*\/reanimatedWrapper\.js$/ }, () => ({
      contents: `import { createAnimatedComponent, setGestureState, useEvent, useSharedValue } from 'react-native-reanimated'
        export const Reanimated = { default: { createAnimatedComponent }, setGestureState, useEvent, useSharedValue }`,
    }))
  },
}

/** @type {Record<'ts' | 'tsx' | 'jsx', ('typescript' | 'jsx')[]>} */
const SYNTAX = { ts: ['typescript'], tsx: ['typescript', 'jsx'], jsx: ['jsx'] }

/** Babel's worklets plugin tells Reanimated what each animated style depends on. @type {Plugin} */
const worklets = {
  name: 'worklets',
  setup({ onLoad }) {
    onLoad({ filter: /\.(tsx?|m?js)$/ }, async ({ path }) => {
      if (/node_modules\/react-native-(reanimated|worklets|gesture-handler)\//.test(path))
        return
      const source = readFileSync(path, 'utf8')
      if (!source.includes('react-native-reanimated')) return
      const loader = path.endsWith('.ts') ? 'ts' : path.endsWith('.tsx') ? 'tsx' : 'jsx'
      const result = await transformAsync(source, {
        filename: path,
        cwd: ROOT,
        configFile: false,
        envName: 'production',
        parserOpts: { plugins: SYNTAX[loader] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      })
      return { contents: result?.code ?? undefined, loader }
    })
  },
}

export const plugins = [leaveOut, usedExports, worklets]
