// Walks through every screen, checks it with axe, and leaves its picture in test-results.
import { DAY, HOUR } from '@moments/core'
import axe from 'axe-core'
import { sunriseClip } from '../server/dev/clips'
import { scenePhoto } from '../server/dev/scenes'
import { clockClip } from '../server/test/clips'
import {
  button,
  card,
  expect,
  PEEK,
  photo,
  pickFile,
  signIn,
  test,
  text,
  typeCredential,
} from './support'

const LOOKS = [
  { width: 360, height: 640, colorScheme: 'light' },
  { width: 360, height: 640, colorScheme: 'dark' },
  { width: 430, height: 900, colorScheme: 'light' },
  { width: 430, height: 900, colorScheme: 'dark' },
]

function inspector(page) {
  let count = 10
  return async (name, landmark) => {
    await expect(text(page, landmark).first()).toBeVisible()
    // Sheets and springs come to rest.
    await page.waitForTimeout(500)
    await page.screenshot({ path: test.info().outputPath(`${count++}-${name}.png`) })
    await page.evaluate(axe.source)
    const { violations } = await page.evaluate(() =>
      window.axe.run({ resultTypes: ['violations'] })
    )
    const serious = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0].html}`)
    expect.soft(serious, name).toEqual([])
    expect
      .soft(await page.evaluate(() => document.body.scrollWidth), name)
      .toBe(page.viewportSize().width)
  }
}

for (const { colorScheme, ...viewport } of LOOKS) {
  const look = { colorScheme, viewport, permissions: ['camera'] }

  test(`a newcomer's screens, ${viewport.width} ${colorScheme}`, async ({ open }) => {
    const page = await open(null, '/', look)
    const see = inspector(page)
    const press = (name) => button(page, name).click()
    await see('welcome', 'Create an account')
    await press('Create an account')
    await press('Continue')
    await see('birth-date', 'Enter a real date')
    for (const label of ['Day', 'Month']) await page.getByLabel(label).fill('1')
    await page.getByLabel('Year').fill('2001')
    await press('Continue')
    await typeCredential(page, 'newcomer')
    await see('credential', 'Create account')
    await press('Create account')
    await expect(text(page, 'Set up your profile')).toBeVisible()
    await page.getByLabel('Handle').fill('no')
    await page.getByLabel('Display name').fill('Sample newcomer')
    await press('Save profile')
    await see('setup', 'Set up your profile')
    await page.getByLabel('Handle').fill('newcomer')
    await press('Save profile')
    await see('empty-feed', 'No moments yet')
    await press('Memories')
    await see('no-memories', 'No memories yet')
    await press('Back')
    await press('Camera')
    await page.getByRole('radio', { name: 'peek' }).click()
    await see('camera', 'this peek will be silent')
    await pickFile(page, 'Pick from library', await clockClip(90), 'video/quicktime')
    await see('trim', '0:00 to 1:00')
    await press('Next')
    await page.getByLabel('Text on top').fill('שלום, sunrise 🌅')
    await see('compose-peek', 'of given time unlocks')
    await press('Back')
    await see('leave', 'Leave without publishing?')
    await press('Keep as a draft')
    await press('Camera')
    await pickFile(page, 'Pick from library', photo)
    await see('compose-photo', 'Everyone on Moments can see this')
    await press('Publish')
    await see('first-post', '24:00 left')
    await page.goto('/m/nothing')
    await see('dead-link', "This isn't available")
  })

  test(`a member's screens, ${viewport.width} ${colorScheme}`, async ({
    world,
    cast: { a, b, stranger },
    open,
  }) => {
    const wordy = world.person('w'.repeat(20))
    await wordy.ok('PATCH /me', {
      displayName: 'Sample with a display name that goes on',
    })
    await wordy.befriend(a)
    await stranger.ok('POST /friend-requests', { userId: a.id })
    await a.ok('POST /blocks', { userId: world.person('unwelcome').id })
    for (const seed of [8, 9, 10, 11]) await a.publish(await scenePhoto(seed, 400, 400))
    world.advance(3 * DAY)
    const own = await a.publish(await scenePhoto(4, 900, 600))
    await Promise.all([b.tic(own, 3), wordy.tic(own, 1)])
    world.advance(14 * HOUR)
    const { id: themeId } = await a.ok('GET /theme/today')
    await wordy.publish(await sunriseClip(2, 12), {
      ...PEEK,
      themeId,
      overlayText: 'Wait for it…',
      mentions: a.id,
    })

    const page = await open(null, '/', look)
    const see = inspector(page)
    const press = (name) => button(page, name).click()
    await signIn(page, 'user_a')
    await see('feed', 'Frozen')
    await button(card(page, wordy), 'More').click()
    await see('menu', 'Instagram story')
    await press('Report')
    await see('report', 'Report this moment')
    await press('Cancel')
    await button(page, 'Give time').press('Enter')
    await see('levels', '+3 h')
    await press('Cancel')
    await press('See tics')
    await see('givers', '150 min in total')
    await page.getByRole('link', { name: 'www' }).click()
    await see('person', 'Live moments')
    await page.goto('/memories')
    await see('memories', 'Bring back for a day')
    await page.goto('/profile')
    await press('Copy')
    await see('profile', 'Link copied')
    await press('QR code')
    await see('qr', 'Scan to add me')
    for (const [name, landmark] of [
      ['friends', 'Requests for you'],
      ['blocked', 'Unblock'],
      ['edit-profile', 'Display name'],
      ['reports', 'Your reports'],
      ['password', 'New password'],
      ['recovery-code', 'Make a code'],
      ['settings', 'A tic on your moment'],
    ]) {
      await page.goto(`/${name}`)
      await see(name, landmark)
    }
    await press('Delete account')
    await see('delete-account', 'Delete your account?')
  })
}
