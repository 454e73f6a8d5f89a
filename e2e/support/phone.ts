// Chromium dressed as a phone, for the browser tests and the benchmarks.
import type { LaunchOptions, Locator, Page } from '@playwright/test'
import { chromiumPath } from '../../scripts/programs.mjs'
import { SAMPLE_PASSWORD } from '../../server/dev/client'

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
}

export const LAUNCH: LaunchOptions = {
  executablePath: chromiumPath(),
  args: ['--use-fake-device-for-media-stream'],
}

export function button(within: Page | Locator, name: string | RegExp): Locator {
  return within.getByRole('button', { name, exact: true })
}

export async function typeCredential(page: Page, handle: string | null): Promise<void> {
  await page.getByRole('textbox', { name: /^(Handle|Sign-in name)$/ }).fill(`${handle}`)
  await page.getByRole('textbox', { name: 'Password' }).fill(SAMPLE_PASSWORD)
}

/** From Welcome. */
export async function signIn(page: Page, handle: string | null): Promise<void> {
  await button(page, 'Sign in with a password').click()
  await typeCredential(page, handle)
  await button(page, 'Sign in').click()
  await page.waitForURL(({ pathname }) => !['/sign-in', '/setup'].includes(pathname))
}

export type Finger = {
  slide: (dx: number, dy: number) => Promise<void>
  lift: () => Promise<void>
}

/** Puts a finger down on the middle of something, with real touch events. */
export async function touch(target: Locator): Promise<Finger> {
  const page = target.page()
  const input = await page.context().newCDPSession(page)
  await target.scrollIntoViewIfNeeded()
  const box = await target.boundingBox()
  if (!box) throw new Error('There is nothing to touch.')
  const point = { x: box.x + box.width / 2, y: box.y + box.height / 2 }
  await input.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [point],
  })
  return {
    async slide(dx, dy) {
      const steps = 10
      for (let step = 0; step < steps; step++) {
        point.x += dx / steps
        point.y += dy / steps
        await input.send('Input.dispatchTouchEvent', {
          type: 'touchMove',
          touchPoints: [point],
        })
      }
    },
    async lift() {
      await input.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] })
    },
  }
}
