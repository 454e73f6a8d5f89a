import type { Notice } from '@moments/core'
import { nanoid } from '@reduxjs/toolkit'
import { serverEvents } from '@/lib/server/socket'
import { storage } from '@/lib/storage/storage'
import { onWake, startWaking } from './waking'

export interface PushChannel {
  /** Gives this device's token. */
  register(): Promise<string>
  /** Gives the function that stops listening. */
  onMessage(listener: (notice: Notice) => void): () => void
  /** Names what fetches notices while the app is closed. Call it as the script loads. */
  onWake(fetchNotices: () => Promise<void>): void
}

/** Push with no vendor: notices ride on the app's own socket, and a closed app looks for them. */
export const localPushChannel: PushChannel = {
  async register() {
    const token = storage.getString('device') ?? `local:${nanoid()}`
    storage.set('device', token)
    await startWaking()
    return token
  },
  onMessage: (listener) =>
    serverEvents.on((event) => event.type === 'notice' && listener(event.notice)),
  onWake,
}
