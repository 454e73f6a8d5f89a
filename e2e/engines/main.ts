// Playwright drives only its own builds of WebKit and Firefox, so the system's go through WebDriver.
import { Client } from '../../server/dev/client'
import { createWorld } from '../../server/test/world'
import { ENGINES, withBrowser } from './browsers'
import { CHECKS } from './checks'
import { pageIn } from './page'

const named = process.argv.slice(2)
const engines = named.length > 0 ? named : Object.keys(ENGINES)
let passed = 0

async function runChecks(engine, browser, world) {
  const owner = world.person('owner')
  const friend = await Client.signUp(world.url, 'friend')
  await owner.befriend(friend)
  const page = pageIn(browser, world.url)
  await page.signIn(friend)
  for (const [name, check] of Object.entries(CHECKS)) {
    try {
      await check({ page, owner, world })
      passed++
      console.log(`✓ ${engine}: ${name}`)
    } catch (error) {
      console.log(`✗ ${engine}: ${name}\n`, error)
      await page.release()
    }
  }
}

for (const engine of engines) {
  const world = await createWorld({ ticking: true })
  await withBrowser(ENGINES[engine], (browser) =>
    runChecks(engine, browser, world)
  ).catch((error) => console.log(`✗ ${engine}\n`, error))
  await world.end()
}

const failed = engines.length * Object.keys(CHECKS).length - passed
console.log(`${passed} passed, ${failed} failed`)
process.exit(failed > 0 ? 1 : 0)
