import { readFileSync, rmSync } from 'node:fs'
import { join } from 'node:path'
import { build } from 'esbuild'
import { ROOT } from './programs.mjs'

/** Bundles the command and its workers with core. @returns {Promise<void>} */
export default async function buildServer() {
  const { dependencies } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'))
  rmSync(join(ROOT, 'dist/server'), { recursive: true, force: true })
  await build({
    absWorkingDir: ROOT,
    entryPoints: ['server/src/cli.ts', 'server/src/**/*-worker.ts'],
    entryNames: '[name]',
    splitting: true,
    outdir: 'dist/server/src',
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(dependencies),
  })
}
