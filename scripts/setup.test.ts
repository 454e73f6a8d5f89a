import { spawnSync } from 'node:child_process'
import { existsSync, mkdirSync, symlinkSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { expect, test } from 'vitest'
import { packagePath } from '../server/src/base/paths'
import { tempFolder } from '../server/test/real-process'

/** Runs set-up as an ordinary user whose only programs are a stand-in Homebrew and its plain ffmpeg. */
function setUp(env) {
  const folder = tempFolder()
  const [bin, linked, asUser] = ['bin', 'linked', 'as-user.cjs'].map((name) =>
    join(folder, name)
  )
  mkdirSync(bin)
  symlinkSync('/bin/sh', join(bin, 'sh'))
  const programs = {
    brew: `echo "brew $*"; [ "$1" != link ] || : > ${linked}`,
    ffmpeg: `echo ' libx264 '; [ ! -e ${linked} ] || echo ' zscale '`,
    ffprobe: '',
    npm: '',
  }
  for (const [name, shell] of Object.entries(programs))
    writeFileSync(join(bin, name), `#!/bin/sh\n${shell}\n`, { mode: 0o755 })
  writeFileSync(asUser, 'process.getuid = () => 1000')
  const args = ['--require', asUser, packagePath('scripts/setup.mjs'), 'ffmpeg']
  const result = spawnSync(process.execPath, args, {
    env: { PATH: bin, ...env },
    encoding: 'utf8',
  })
  return { ...result, installed: existsSync(linked) }
}

test('an ffmpeg without zscale is replaced in CI', () => {
  expect(setUp({ CI: '1' })).toMatchObject({
    status: 0,
    installed: true,
    stdout: expect.stringContaining('brew install ffmpeg-full'),
  })
})

test('with nobody to ask, nothing is installed and the command is shown', () => {
  expect(setUp({})).toMatchObject({
    status: 1,
    installed: false,
    stderr: expect.stringMatching(/zscale.*brew install ffmpeg-full/),
  })
})
