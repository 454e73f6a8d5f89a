import { MAX_FILE, MAX_PEEK_SEC } from '@moments/core'

/** What can be wrong with a file, in words for its sender. */
export const FILE_FAULTS = {
  empty_file: 'That file is empty.',
  not_a_photo: 'That file is not a photo. Use JPEG, PNG, WebP, AVIF or HEIC.',
  damaged_photo: 'That photo is cut off or damaged.',
  photo_too_large: MAX_FILE.photo.refusal,
  too_many_pixels: 'That photo is over 210 megapixels.',
  not_a_video: 'That file is not a video. Use MP4, MOV or WebM.',
  no_picture: 'That file is audio only: it has no video.',
  damaged_video: 'That video is cut off or damaged.',
  video_too_large: MAX_FILE.peek.refusal,
  video_too_long: `That video is longer than ${MAX_PEEK_SEC} seconds. Trim it first.`,
  trim_outside: 'The trim starts after the video ends.',
  video_too_heavy: 'That video is too heavy to convert. Try a lower resolution.',
} as const

/** Something is wrong with the file itself, so trying again cannot help. */
export class FileFault extends Error {
  constructor(readonly code: keyof typeof FILE_FAULTS) {
    super(FILE_FAULTS[code])
  }
}

/** A stored file is not there: it was removed meanwhile, or it is lost. */
export class MediaGone extends Error {}

export function refuseDamagedPhoto(): never {
  throw new FileFault('damaged_photo')
}
