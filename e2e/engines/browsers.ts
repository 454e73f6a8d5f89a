import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { Builder } from 'selenium-webdriver'
import { findFreePort } from 'selenium-webdriver/net/portprober.js'
import remote from 'selenium-webdriver/remote/index.js'
import { onPath } from '../../scripts/programs.mjs'

/** Firefox looks up no name, and starts none of the services that would. */
const OFFLINE_PREFS = {
  'network.dns.disabled': true,
  'network.trr.mode': 5,
  'network.captive-portal-service.enabled': false,
  'network.connectivity-service.enabled': false,
  'browser.region.network.url': '',
  'browser.safebrowsing.update.enabled': false,
  'dom.push.connection.enabled': false,
  'media.gmp-manager.updateEnabled': false,
  'app.normandy.enabled': false,
  'services.settings.server': 'data:,#remote-settings-dummy/v1',
}

export const ENGINES = {
  webkit: {
    driver: 'WebKitWebDriver',
    args: async () => [],
    capabilities: {
      browserName: 'MiniBrowser',
      // As on an iPhone, a video element makes no sound until a tap has allowed it.
      'webkitgtk:browserOptions': {
        args: ['--automation', '--autoplay-policy=allow-without-sound'],
      },
    },
  },
  firefox: {
    driver: 'geckodriver',
    args: async () => [`--websocket-port=${await findFreePort('127.0.0.1')}`],
    capabilities: {
      browserName: 'firefox',
      'moz:firefoxOptions': {
        binary: onPath('firefox-esr'),
        args: ['-headless'],
        prefs: OFFLINE_PREFS,
      },
    },
  },
}

/** Runs `use` with a browser that has a home folder of its own, and then removes both. */
export async function withBrowser({ driver, args, capabilities }, use) {
  const home = mkdtempSync(join(tmpdir(), 'moments-browser-'))
  const port = await findFreePort('127.0.0.1')
  const service = new remote.DriverService(onPath(driver), {
    port,
    hostname: '127.0.0.1',
    args: [`--port=${port}`, ...(await args())],
    env: {
      ...process.env,
      HOME: home,
      MOZ_REMOTE_SETTINGS_DEVTOOLS: '1',
      NO_AT_BRIDGE: '1',
      // WebKit plays sound in real time, to no speaker.
      GST_PLUGIN_FEATURE_RANK: 'fakeaudiosink:MAX',
    },
  })
  try {
    const browser = await new Builder()
      .disableEnvironmentOverrides()
      .usingServer(await service.start())
      .withCapabilities(capabilities)
      .build()
    try {
      await browser.manage().window().setRect({ width: 520, height: 1100 })
      await use(browser)
    } finally {
      await browser.quit()
    }
  } finally {
    await service.kill()
    rmSync(home, { recursive: true, maxRetries: 5 })
  }
}
