export const PAGE_SIZE = 20
export const MAX_PHOTO_BYTES = 50 * 1024 * 1024
export const MAX_PHOTO_PIXELS = 210_000_000
export const MAX_PEEK_BYTES = 1024 * 1024 * 1024
export const MAX_OVERLAY_LENGTH = 120
export const MAX_MENTIONS = 10
export const MAX_DISPLAY_NAME_LENGTH = 50
export const MAX_NOTE_LENGTH = 500
/** How many moments one socket may follow at a time. */
export const MAX_WATCHED = 60
