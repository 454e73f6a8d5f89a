// Installs the server outside the checkout, from a packed tarball or from the git URL that is
// given, and has it serve the web app, a photo and a tic: alone, and then with a worker.
import assert from 'node:assert/strict'
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { name, version } from '../package.json'
import { Client } from '../server/dev/client'
import { spawnServer } from '../server/dev/process'
import { scenePhoto } from '../server/dev/scenes'
import { startGarage, startValkey } from '../server/dev/services'
import installClusterPrograms from './cluster-programs.mjs'
import { run } from './programs.mjs'

const folder = mkdtempSync(join(tmpdir(), 'moments-install-'))
process.on('exit', () => rmSync(folder, { recursive: true }))

const gitUrl = process.argv[2]
if (!gitUrl) run(['npm', 'pack', '--silent', '--pack-destination', folder])
writeFileSync(join(folder, 'package.json'), '{}')
run(['npm', 'install', gitUrl ?? `./${name}-${version}.tgz`], { cwd: folder })
assert.deepEqual(
  readdirSync(join(folder, 'node_modules')).filter((installed) =>
    /^@?(react|expo)(-|$)/.test(installed)
  ),
  []
)

const command = join(folder, 'node_modules/.bin/moments')

async function useServer(name: string, env: Record<string, string>): Promise<void> {
  const { url, stop } = await spawnServer({ ...env, DATA_DIR: join(folder, name) }, [
    command,
  ])
  try {
    const script = (await (await fetch(url)).text()).match(
      /<script [^>]*src="([^"]+)"/
    )?.[1]
    assert.match(
      (await fetch(`${url}${script}`)).headers.get('content-type') ?? '',
      /javascript/
    )
    const [poster, giver] = [
      await Client.signUp(url, 'poster'),
      await Client.signUp(url, 'giver'),
    ]
    const moment = await giver.tic(await poster.publish(await scenePhoto(1)), 3)
    assert.equal(moment.totalTicMinutes, 120)
    console.log(`The installed server works ${name}.`)
  } finally {
    await stop()
  }
}

await useServer('alone', {})

installClusterPrograms()
const services = [await startValkey(), await startGarage(folder)]
const shared = Object.assign({}, ...services.map(({ env }) => env))
try {
  const worker = await spawnServer({ ...shared, DATA_DIR: join(folder, 'worker') }, [
    command,
    'worker',
  ])
  await useServer('with a worker', shared).finally(worker.stop)
  assert.match(worker.output(), /finished a task/)
} finally {
  for (const service of services) await service.stop()
}
