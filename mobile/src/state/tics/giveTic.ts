import { MINUTE, SECOND, TICS, type TicLevel } from '@moments/core'
import { type AppError, toAppError } from '@/lib/server/http'
import { showToast } from '@/lib/ui/toast'
import { accountChanged } from '@/state/account/slice'
import type { Thunk } from '@/state/base/types'
import { refetchMoment } from '@/state/moments/api'
import { momentsGone, momentsReceived, ticAnswered, ticSent } from '@/state/moments/slice'
import { ticsApi } from './api'

const TIC_TIMEOUT_MS = 5 * SECOND

function describeFailure({ status, message }: AppError): string {
  if (status === 0)
    return "No answer, so your tic may not have arrived. It won't be sent again."
  return status === 404 ? 'This moment is no longer available.' : message
}

/** Shows the tic at once, sends it once, and takes it back if it is refused. Nothing is queued. */
export function giveTic(id: string, level: TicLevel): Thunk {
  return async (dispatch, getState) => {
    const { moments, device } = getState()
    const moment = moments.byId[id]
    if (!moment?.expiresAt || moment.myTicLevel || moments.pendingTics[id]) return
    if (!device.online) return showToast("You're offline, so no tic was given.")

    const expiresAtMs = Date.parse(moment.expiresAt) + TICS[level].minutes * MINUTE
    dispatch(ticSent({ id, level, expiresAtMs }))
    try {
      const request = { id, body: { level }, timeoutMs: TIC_TIMEOUT_MS }
      const sent = dispatch(ticsApi.endpoints.sendTic.initiate(request, { track: false }))
      dispatch(momentsReceived([await sent.unwrap()]))
      dispatch(accountChanged({ hasGivenTic: true }))
    } catch (error) {
      // Signing out aborts the request, which is not the same as getting no answer.
      if (!getState().account.user) return
      const failure = toAppError(error)
      showToast(describeFailure(failure))
      if (failure.status === 404) dispatch(momentsGone([id]))
      // It may have landed all the same.
      else void dispatch(refetchMoment(id))
    } finally {
      dispatch(ticAnswered(id))
    }
  }
}
