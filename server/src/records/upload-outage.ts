import { Outage } from '../media/faults'

const OUTAGE_CODE = /^(STORE_DOWN|ENOSPC|EDQUOT|EROFS|SQLITE_(FULL|IOERR|READONLY|BUSY))/

/** Whether any job would have failed like this, so that it does not count against this one. */
export function isOutage(error: unknown): boolean {
  return (
    error instanceof Outage || OUTAGE_CODE.test((error as { code?: string })?.code ?? '')
  )
}
