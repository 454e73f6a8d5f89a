import { readFileSync, rmSync } from 'node:fs'
import { join } from 'node:path'
import { build } from 'esbuild'
import writeCheckFiles from './check-files.mjs'
import { ROOT } from './programs.mjs'

/** Bundles the command and its workers with core. @returns {Promise<void>} */
export default async function buildServer() {
  const { dependencies } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'))
  rmSync(join(ROOT, 'dist/server'), { recursive: true, force: true })
  /** @type {import('esbuild').BuildOptions} */
  const forNode = {
    absWorkingDir: ROOT,
    entryNames: '[name]',
    splitting: true,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
  }
  await Promise.all([
    build({
      ...forNode,
      entryPoints: [
        'server/src/cli.ts',
        'server/src/base/wal-worker.ts',
        'server/src/media/heic-worker.ts',
      ],
      outdir: 'dist/server/src',
      external: Object.keys(dependencies),
    }),
    // The check has the parts of TensorFlow.js that it uses built in, and fetches nothing.
    build({
      ...forNode,
      entryPoints: ['server/src/media/check/check-worker.ts'],
      outdir: 'dist/server/check',
      external: ['node-fetch'],
      mainFields: ['module', 'main'],
      minify: true,
      legalComments: 'linked',
      banner: {
        js: "const require = process.getBuiltinModule('module').createRequire(import.meta.url);",
      },
    }),
    writeCheckFiles(join(ROOT, 'dist/server/check')),
  ])
}
