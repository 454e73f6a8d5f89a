import { inspect } from 'node:util'
import { By, Key, Origin, until } from 'selenium-webdriver'
import { SAMPLE_PASSWORD } from '../../server/dev/client'

const PATIENCE_MS = 30_000
const STEPS = 5

// A string, because tsx adds helpers to functions that the page does not have.
const LOOK = `
  const videos = [...document.querySelectorAll('video')]
  const top = videos.at(-1)
  const fade = document.querySelector('[data-testid=media] [data-testid=fade]')
  return {
    text: document.body.innerText.replace(/\\s+/g, " "),
    frost: document.querySelector('[data-testid=frost]') !== null,
    saturation: fade && Number(getComputedStyle(fade).filter.match(/[\\d.]+/)?.[0]),
    players: videos.length,
    at: top?.currentTime,
    playing: top && !top.paused,
    muted: top?.muted,
  }`

/** The few things that the checks do to the app, over WebDriver. */
export function pageIn(browser, url) {
  const find = (locator) => browser.wait(until.elementLocated(locator), PATIENCE_MS)
  const button = (name) =>
    find(By.xpath(`//button[@aria-label="${name}" or normalize-space()="${name}"]`))

  const page = {
    open: (path) => browser.get(url + path),
    press: async (name) => (await button(name)).click(),

    /** Waits until the page's state passes a test, and gives that state. */
    async until(passes) {
      let seen = null
      await browser
        .wait(
          async () => {
            seen = await browser.executeScript(LOOK)
            return passes(seen)
          },
          PATIENCE_MS,
          undefined,
          50
        )
        .catch((cause) => {
          throw new Error(`Never saw ${passes}\nin ${inspect(seen)}`, { cause })
        })
      return seen
    },
    reads: (words) => page.until(({ text }) => text.includes(words)),

    async signIn({ user }) {
      await page.open('/sign-in')
      await (await find(By.css('input[autocomplete=username]'))).sendKeys(user.handle)
      await (await find(By.css('input[type=password]'))).sendKeys(
        SAMPLE_PASSWORD,
        Key.ENTER
      )
      await button('Camera')
    },

    async holdSmiley() {
      await browser
        .actions()
        .move({ origin: await button('Give time') })
        .press()
        .perform()
    },
    /** In steps, as a hand moves. WebKit's driver would jump. */
    async slide(dx, dy) {
      const step = { origin: Origin.POINTER, x: dx / STEPS, y: dy / STEPS, duration: 0 }
      for (let done = 0; done < STEPS; done++)
        await browser.actions().move(step).perform()
    },
    release: () => browser.actions().release().perform(),
  }
  return page
}
