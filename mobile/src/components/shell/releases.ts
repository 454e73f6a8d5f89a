// The service worker, which keeps the web app's files for a launch with no connection.

import { Workbox } from 'workbox-window'
import { serverEvents } from '@/lib/server/socket'

const worker = new Workbox('/sw.js')
let registered: Promise<ServiceWorkerRegistration | undefined> | undefined

/** Calls back once a newer release has been stored whole. Gives the function that stops. */
export function watchForRelease(onReady: () => void): () => void {
  worker.addEventListener('waiting', onReady)
  // A private window or a plain http address has no service worker, and the app works without.
  registered ??= worker.register().catch(() => undefined)
  // A new release restarts the server, so the socket's return is the time to look.
  const stopLooking = serverEvents.on(({ type }) => {
    if (type === 'ready') registered?.then((found) => found?.update()).catch(() => {})
  })
  return () => {
    stopLooking()
    worker.removeEventListener('waiting', onReady)
  }
}

export async function startRelease(): Promise<void> {
  const reload = (): void => window.location.reload()
  // Another tab may have started it already.
  if (!(await registered)?.waiting) return reload()
  worker.addEventListener('controlling', reload)
  worker.messageSkipWaiting()
}
