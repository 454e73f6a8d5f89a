import { expect } from '@playwright/test'
import { button, typeCredential } from './phone'

export async function enterBirthDate(page, day, month, year) {
  await button(page, 'Create an account').click()
  for (const [label, value] of Object.entries({ Day: day, Month: month, Year: year })) {
    await expect(page.getByLabel(label)).toHaveValue('')
    await page.getByLabel(label).fill(value)
  }
  await button(page, 'Continue').click()
}

export async function saveProfile(page, handle) {
  await page.getByLabel('Display name').fill('Sample person')
  if (handle) await page.getByRole('textbox', { name: 'Handle' }).fill(handle)
  await button(page, 'Save profile').click()
}

/** From Welcome. A moment's link leads straight to the moment, with no Profile setup. */
export async function signUp(page, handle) {
  await enterBirthDate(page, '3', '2', '2001')
  await typeCredential(page, handle)
  await button(page, 'Create account').click()
  await page.waitForFunction(
    () =>
      location.pathname.startsWith('/m/') ||
      document.querySelector('[aria-label="Save profile"]')
  )
  if (new URL(page.url()).pathname === '/setup') await saveProfile(page)
}
