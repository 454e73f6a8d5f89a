import { FILE_FAULTS } from '../../media/faults'

/** Why an upload is not published. The database stores these codes. */
export const REJECTIONS = {
  guidelines: 'Not published: against guidelines',
  removed: 'Removed: against guidelines',
  ...FILE_FAULTS,
} as const
export type Rejection = keyof typeof REJECTIONS
