import type { Logger } from 'pino'
import type { Hub } from './base/hub'
import type { Limits } from './base/limits'
import type { SendFile } from './base/send-file'
import type { Settings } from './base/settings'
import type { Health } from './features/service/health'
import type { UploadQueue } from './features/uploads/queue'
import type { MediaRunner } from './media/tasks'
import type { RecordsAndMedia } from './records/media-folders'
import type { MomentCache } from './records/moments/cache'
import type { SessionCache } from './records/sessions'

/** Every part of a running server. Only the top knows it: a module below names what it needs. */
export type Context = RecordsAndMedia & {
  media: MediaRunner
  uploads: UploadQueue
  settings: Settings
  publicUrl: string
  log: Logger
  momentCache: MomentCache
  sessionCache: SessionCache
  hub: Hub
  health: Health
  limits: Limits
  sendFile: SendFile
}
