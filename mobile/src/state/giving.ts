import { MINUTE, SECOND, TICS, type TicLevel } from '@moments/core'
import { asRefusal, call, type Refusal } from '@/lib/http'
import { say } from '@/lib/toast'
import { accountChanged } from './account'
import {
  momentsGone,
  momentsReceived,
  refetchMoment,
  ticAnswered,
  ticSent,
} from './moments'
import type { Thunk } from './store'

const TIC_TIMEOUT_MS = 5 * SECOND

function explain({ status, message }: Refusal): string {
  if (status === 0)
    return "No answer, so your tic may not have arrived. It won't be sent again."
  return status === 404 ? 'This moment is no longer available.' : message
}

/** Shows the tic at once, sends it once, and takes it back if it is refused. Nothing is queued. */
export function giveTic(id: string, level: TicLevel): Thunk {
  return async (dispatch, getState) => {
    const { moments, device } = getState()
    const moment = moments.byId[id]
    if (!moment?.expiresAt || moment.myTicLevel || moments.giving[id]) return
    if (!device.online) return say("You're offline, so no tic was given.")

    dispatch(
      ticSent({
        id,
        level,
        expiresAtMs: Date.parse(moment.expiresAt) + TICS[level].minutes * MINUTE,
      })
    )
    try {
      dispatch(
        momentsReceived([
          await call('POST /moments/:id/tics', {
            id,
            body: { level },
            timeoutMs: TIC_TIMEOUT_MS,
          }),
        ])
      )
      dispatch(accountChanged({ hasGivenTic: true }))
    } catch (error) {
      const refusal = asRefusal(error)
      say(explain(refusal))
      if (refusal.status === 404) dispatch(momentsGone([id]))
      // It may have landed all the same.
      else void dispatch(refetchMoment(id))
    } finally {
      dispatch(ticAnswered(id))
    }
  }
}
