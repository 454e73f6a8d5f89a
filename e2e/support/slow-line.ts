import type { Page } from '@playwright/test'

/** 1.6 Mbit/s with 150 ms of latency. */
export async function slowDown(page: Page): Promise<void> {
  const network = await page.context().newCDPSession(page)
  await network.send('Network.enable')
  await network.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 150,
    downloadThroughput: 1.6e6 / 8,
    uploadThroughput: 0.75e6 / 8,
  })
}

/** The value of a page script, once it has one. `waitForFunction` would need the eval that the page forbids. */
export function awaitValue<Value>(page: Page, script: string): Promise<Value> {
  return page.evaluate(`new Promise(function look(resolve) {
    const value = ${script}
    value ? resolve(value) : setTimeout(look, 50, resolve)
  })`)
}

/** Resolves once the service worker has stored the app and answers for this page. */
export async function whenInstalled(page: Page): Promise<void> {
  await awaitValue(page, 'navigator.serviceWorker.controller?.state === "activated"')
}
