import { DateTime } from 'luxon'
import type { Logger } from 'pino'
import type { Checker } from './check/checker'
import type { Db } from './db/db'
import type { Limits } from './http/limits'
import type { Hub } from './live/hub'
import type { MediaStore } from './media/store'
import type { Cards } from './moments/cards'
import type { Settings } from './settings'
import type { UploadQueue } from './uploads/queue'

/** Milliseconds since 1970: the server's only source of time. */
export type Clock = () => number

export type Context = {
  settings: Settings
  publicUrl: string
  clock: Clock
  log: Logger
  db: Db
  cards: Cards
  store: MediaStore
  checker: Checker
  queue: UploadQueue
  hub: Hub
  limits: Limits
}

/** Now, in the server's zone, which the settings have validated. */
export function localNow({ clock, settings }: Context): DateTime<true> {
  return DateTime.fromMillis(clock(), { zone: settings.TIME_ZONE }) as DateTime<true>
}
