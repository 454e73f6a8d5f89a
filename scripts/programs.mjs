// Plain JavaScript with no dependencies: this runs before anything is installed.
import { spawnSync } from 'node:child_process'
import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'
import { fileURLToPath } from 'node:url'

export const ROOT = fileURLToPath(new URL('..', import.meta.url))

/** @param {string} name @returns {string | undefined} */
export function onPath(name) {
  return (process.env.PATH ?? '')
    .split(delimiter)
    .map((folder) => join(folder, name))
    .find(existsSync)
}

/** @returns {string | undefined} */
export function chromiumPath() {
  return [
    process.env.CHROMIUM,
    ...['chromium', 'chromium-browser', 'google-chrome'].map(onPath),
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  ].find((path) => path && existsSync(path))
}

/**
 * Runs a command in view, and stops this script if it fails.
 * @param {string[]} command @param {import('node:child_process').SpawnSyncOptions} [options]
 * @returns {void}
 */
export function run([program = '', ...args], options) {
  const { status, error } = spawnSync(program, args, {
    cwd: ROOT,
    stdio: 'inherit',
    ...options,
  })
  if (status === 0) return
  console.error(`Failed: ${program} ${args.join(' ')}`, error?.message ?? '')
  process.exit(status ?? 1)
}
