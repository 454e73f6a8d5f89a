/** The check looks at square RGB frames of this side: the larger of its two models' inputs. */
export const FRAME_SIDE = 299
