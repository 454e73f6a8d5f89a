import { SECOND } from '@moments/core'
import { useEffect } from 'react'
import { showWaitingIfAtTop } from '@/state/feed/news'
import { holdsChanged } from '@/state/feed/slice'
import { useAppDispatch } from '@/state/store'

/** Long enough to watch a tic land. */
const AFTERWARDS_MS = 4 * SECOND

/** Keeps the feed from moving during a hold, and for a little while after it. */
export function useSteadyFeed(isHolding: boolean): void {
  const dispatch = useAppDispatch()
  useEffect(() => {
    if (!isHolding) return
    dispatch(holdsChanged(1))
    return () => {
      setTimeout(() => {
        dispatch(holdsChanged(-1))
        dispatch(showWaitingIfAtTop())
      }, AFTERWARDS_MS)
    }
  }, [dispatch, isHolding])
}
