export const PAGE_SIZE = 20
export const MAX_FILE = {
  photo: { bytes: 50 * 1024 * 1024, refusal: 'That photo is over 50 MB.' },
  peek: { bytes: 1024 * 1024 * 1024, refusal: 'That video is over 1 GB.' },
} as const
/** What one account may send in any 24 hours. */
export const DAILY_UPLOAD_BYTES = 2 * 1024 * 1024 * 1024
export const MAX_PHOTO_PIXELS = 210_000_000
export const MAX_OVERLAY_LENGTH = 120
export const MAX_MENTIONS = 10
export const MAX_DISPLAY_NAME_LENGTH = 50
export const MAX_NOTE_LENGTH = 500
/** How many moments one socket may follow at a time. */
export const MAX_WATCHED = 60
