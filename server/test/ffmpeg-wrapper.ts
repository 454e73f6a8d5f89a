import { execFileSync } from 'node:child_process'
import { renameSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { tempFolder } from './real-process'

/** A `PATH` whose ffmpeg, before it reads an upload, runs the shell lines set as "encode". */
export function wrapFfmpeg() {
  const folder = tempFolder()
  const ffmpeg = execFileSync('sh', ['-c', 'command -v ffmpeg']).toString().trim()
  writeFileSync(
    join(folder, 'ffmpeg'),
    `#!/bin/sh
case "$*" in */source*) . "${folder}/encode";; esac
exec "${ffmpeg}" "$@"`,
    { mode: 0o755 }
  )
  function set(name, value) {
    writeFileSync(join(folder, 'next'), `${value}`)
    renameSync(join(folder, 'next'), join(folder, name))
  }
  set('encode', '')
  return { folder, set, PATH: `${folder}:${process.env.PATH}` }
}
