import { extendExpiry, SECOND, TICS, type TicLevel } from '@moments/core'
import { type AppError, callApi, toAppError } from '@/lib/server/http'
import { serverNow } from '@/lib/server/serverClock'
import { showToast } from '@/lib/ui/toast'
import type { Thunk } from '@/state/base/types'
import { refetchMoment } from '@/state/moments/api'
import { momentsGone, momentsReceived, ticAnswered, ticSent } from '@/state/moments/slice'
import { ticsApi } from './api'
import { giftMade, giftRefused, giftUnanswered } from './slice'

const TIC_TIMEOUT_MS = 5 * SECOND

/** A proxy that gives up on the server says no more than silence does. */
const isUnanswered = ({ status }: AppError): boolean => [0, 502, 504].includes(status)

function describeFailure(failure: AppError): string {
  const { status, message } = failure
  if (isUnanswered(failure))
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

    const endMs = Date.parse(moment.expiresAt)
    const expiresAtMs = extendExpiry(endMs, TICS[level].minutes)
    dispatch(giftMade({ id, leftMs: Math.max(SECOND, endMs - serverNow()) }))
    dispatch(ticSent({ id, level, expiresAtMs }))
    try {
      const request = { id, body: { level }, timeoutMs: TIC_TIMEOUT_MS }
      const sent = dispatch(ticsApi.endpoints.sendTic.initiate(request, { track: false }))
      dispatch(momentsReceived([await sent.unwrap()]))
    } catch (error) {
      // Signing out aborts the request, which is not the same as getting no answer.
      if (!getState().account.user) return
      const failure = toAppError(error)
      showToast(describeFailure(failure))
      if (isUnanswered(failure)) return void dispatch(giftUnanswered(id))
      dispatch(giftRefused(id))
      if (failure.status === 404) dispatch(momentsGone([id]))
      else void dispatch(refetchMoment(id))
    } finally {
      dispatch(ticAnswered(id))
    }
  }
}

/**
 * Asks whether an unanswered tic has landed. This goes round the cache, which would answer with
 * a request that left before the tic arrived. A failure changes nothing: the next socket tells.
 */
export function findLateTic(id: string): Thunk {
  return async (dispatch, getState) => {
    const moment = await callApi('GET /moments/:id', { id }).catch(() => null)
    if (!moment?.myTicLevel || getState().moments.byId[id]?.myTicLevel) return
    dispatch(momentsReceived([moment]))
    showToast('Your tic arrived after all.')
  }
}
