import { MAX_FILE, MAX_PEEK_SEC } from '@moments/core'
import { ApiError } from '../http/errors'

/** Why an upload is not published. The database stores these codes. */
export const REJECTIONS = {
  guidelines: 'Not published: against guidelines',
  removed: 'Removed: against guidelines',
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
export type Rejection = keyof typeof REJECTIONS

/** Something is wrong with the file itself, so trying again cannot help. */
export class FileFault extends ApiError {
  constructor(override readonly code: Rejection) {
    super(/too_(large|many)/.test(code) ? 413 : 422, code, REJECTIONS[code], {
      field: 'media',
    })
  }
}

export function refuseDamagedPhoto(): never {
  throw new FileFault('damaged_photo')
}
