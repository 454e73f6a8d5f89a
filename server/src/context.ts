import type { Logger } from 'pino'
import type { Hub } from './base/hub'
import type { Limits } from './base/limits'
import type { SendFile } from './base/send-file'
import type { Settings } from './base/settings'
import type { Health } from './features/service/health'
import type { MediaTools } from './media/peek'
import type { MediaRunner } from './media/tasks'
import type { Records } from './records/events'
import type { MomentCache } from './records/moments/cache'

/** Every part of a running server. Only the top knows it: a module below names what it needs. */
export type Context = Records &
  MediaTools & {
    settings: Settings
    publicUrl: string
    log: Logger
    momentCache: MomentCache
    media: MediaRunner
    hub: Hub
    health: Health
    limits: Limits
    sendFile: SendFile
  }
