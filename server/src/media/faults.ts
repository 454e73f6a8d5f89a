import { MAX_FILE, MAX_PEEK_SEC } from '@moments/core'

/** What can be wrong with a file, in words for its sender. */
export const FILE_FAULTS = {
  empty_file: 'That file is empty.',
  not_a_photo: 'That file is not a photo. Use JPEG, PNG, WebP, GIF, AVIF or HEIC.',
  moving_picture: 'That picture moves. Send it as a peek.',
  still_picture: 'That picture does not move. Send it as a photo.',
  damaged_photo: 'That photo is cut off or damaged.',
  photo_too_large: MAX_FILE.photo.refusal,
  too_many_pixels: 'That photo is over 210 megapixels.',
  not_a_video: 'That file is not a video. Use MP4, MOV, WebM, or a moving GIF or WebP.',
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

/** A part that all uploads need is down, so the failure says nothing about this one. */
export class Outage extends Error {}

const DECODER_COMPLAINT = /jpe?g|png|webp|gif|heif|corrupt|premature|end of stream/i
const MACHINE_COMPLAINT =
  /memory|alloc|no space|unable to (open|write)|system error|file is missing/i

/** For sharp's errors. Only a decoder's complaint about the bytes is held against the file. */
export function blameDamage(error: Error): never {
  const isDamage =
    DECODER_COMPLAINT.test(error.message) && !MACHINE_COMPLAINT.test(error.message)
  throw isDamage ? new FileFault('damaged_photo') : error
}
