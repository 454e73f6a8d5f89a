import { FILE_FAULTS } from '../../media/faults'

/** Why an upload is not published. The database stores these codes. */
export const REJECTIONS = {
  guidelines: 'Not published: against guidelines',
  removed: 'Removed: against guidelines',
  our_fault:
    'Not published: something failed on our side, not in your file. We keep it for 7 days and may still publish it.',
  files_lost: 'Not published: we lost the file on our side. Please post it again.',
  ...FILE_FAULTS,
} as const
export type Rejection = keyof typeof REJECTIONS
