import { test as base, expect } from '@playwright/test'
import { Client } from '../../server/dev/client'
import { scenePhoto } from '../../server/dev/scenes'
import { localNow } from '../../server/src/base/clock'
import { themeOn } from '../../server/src/records/themes'
import { createWorld } from '../../server/test/world'
import { button, signIn, touch } from './phone'

export * from './joining'
export * from './phone'
export { expect }

export const photo = await scenePhoto(0, 600, 600)
export const PEEK = { kind: 'peek' }

export const test = base.extend({
  ticking: [true, { option: true }],

  async world({ ticking }, use) {
    const world = await createWorld({ ticking })
    // A reveal at a random hour would put its banner and toast into some runs and not others.
    for (let days = 0; days < 14; days++)
      themeOn(world.ctx.db, localNow(world.ctx).plus({ days }))
    world.ctx.db.run("UPDATE themes SET reveal_at = unixepoch(date, '+20 hours') * 1000")
    await use(
      Object.assign(world, { member: (handle) => Client.signUp(world.url, handle) })
    )
    await world.end()
  },

  /** Two friends, `a` and `b`, and a stranger to both. */
  async cast({ world }, use) {
    const [a, b, stranger] = await Promise.all(
      ['user_a', 'user_b', 'stranger'].map(world.member)
    )
    await a.befriend(b)
    await use({ a, b, stranger })
  },

  /** Opens the app in a browser of its own, which must not crash or call another host. */
  async open({ browser, world }, use) {
    const faults = []
    const contexts = []
    await use(async (person, path, options) => {
      const context = await browser.newContext({ baseURL: world.url, ...options })
      contexts.push(context)
      context.on('weberror', (fault) => {
        // A browser's own exceptions come with no stack.
        faults.push(fault.error().stack || String(fault.error()))
      })
      context.on('request', (request) => {
        if (!/^(data:|blob:|http:\/\/127\.0\.0\.1:)/.test(request.url()))
          faults.push(request.url())
      })
      const page = await context.newPage()
      if (person) {
        await page.goto('/')
        await signIn(page, person.user.handle)
        await expect(button(page, 'Camera')).toBeVisible()
      }
      if (path) await page.goto(path)
      return page
    })
    for (const context of contexts) await context.close()
    expect(faults).toEqual([])
  },
})

export const card = (page, person) =>
  page.getByRole('article', { name: person && `Moment by @${person.user.handle}` })

/** Screens further back in the stack are still in the page, hidden. */
export const text = (within, words) => within.getByText(words).filter({ visible: true })

export const toast = (page) => page.getByRole('log')

export async function hold(smiley, ms) {
  const finger = await touch(smiley)
  await new Promise((resolve) => setTimeout(resolve, ms))
  await finger.lift()
}

export async function pickFile(page, trigger, buffer, mimeType = 'image/jpeg') {
  const chooser = page.waitForEvent('filechooser')
  await button(page, trigger).click()
  await (await chooser).setFiles({ name: 'picked', mimeType, buffer })
}

/** From the feed to Compose, or to Trim. */
export async function compose(page, ...file) {
  await button(page, 'Camera').click()
  await pickFile(page, 'Pick from library', ...file)
}

export async function post(page, ...file) {
  await compose(page, ...file)
  await button(page, 'Publish').click()
}

/** Makes the check wait. Gives the function that lets it answer. */
export function stallCheck(world) {
  let answer = null
  const verdict = new Promise((resolve) => {
    answer = resolve
  })
  world.judge = () => verdict
  return answer
}

export const ticsOn = async (owner, moment) =>
  (await owner.ok(`GET /moments/${moment.id}/tics`)).items

export const scrollFeed = (page, by) =>
  page.getByTestId('feed').evaluate((feed, top) => {
    feed.scrollTop += top
  }, by)

/** Where the uppermost player is, to a tenth of a second. */
export const playhead = (page) =>
  page
    .locator('video')
    .last()
    .evaluate((video) => ({
      at: Math.round(video.currentTime * 10) / 10,
      length: Math.round(video.duration),
      playing: !video.paused,
      muted: video.muted,
    }))
