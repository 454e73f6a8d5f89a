/** The check looks at square RGB frames of this side: the larger of its two models' inputs. */
export const FRAME_SIDE = 299
/** Resizes a picture to a frame, with nothing cropped. */
export const AS_FRAME = { width: FRAME_SIDE, height: FRAME_SIDE, fit: 'fill' } as const
