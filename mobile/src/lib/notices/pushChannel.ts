import type { Notice } from '@moments/core'
import { nanoid } from '@reduxjs/toolkit'
import { serverEvents } from '@/lib/server/socket'
import { storage } from '@/lib/storage/storage'

export interface PushChannel {
  /** Gives this device's token. */
  register(): Promise<string>
  /** Gives the function that stops listening. */
  onMessage(listener: (notice: Notice) => void): () => void
}

/** Push with no vendor: notices ride on the app's own socket. */
export const localPushChannel: PushChannel = {
  async register() {
    const token = storage.getString('device') ?? `local:${nanoid()}`
    storage.set('device', token)
    return token
  },
  onMessage: (listener) =>
    serverEvents.on((event) => event.type === 'notice' && listener(event.notice)),
}
