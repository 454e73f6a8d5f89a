// Installs the servers that the cluster tests and benchmark run, from conda-forge, where missing.
import { existsSync } from 'node:fs'
import { join } from 'node:path'
import { onPath, ROOT, run } from './programs.mjs'

const PREFIX = join(ROOT, '.tools/cluster')
const PROGRAMS = ['valkey-server', 'garage', 'litestream', 'caddy']

/** @param {string} name @returns {string} Its path. */
export const clusterProgram = (name) => onPath(name) ?? join(PREFIX, 'bin', name)

/** @returns {void} */
export default function installClusterPrograms() {
  if (PROGRAMS.every((name) => existsSync(clusterProgram(name)))) return
  if (!onPath('micromamba'))
    throw new Error(
      `Install micromamba, or put these on the PATH: ${PROGRAMS.join(', ')}.`
    )
  run([
    'micromamba',
    'create',
    '-y',
    '-q',
    '-p',
    PREFIX,
    '-c',
    'conda-forge',
    ...PROGRAMS,
  ])
}
