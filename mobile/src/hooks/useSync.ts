import { useEffect } from 'react'
import { stale } from '@/state/api'
import { useAppDispatch } from '@/state/store'
import { startSync } from '@/state/sync'
import { useReply } from './useServerData'
import { useServerTime } from './useServerTime'

/** Runs for as long as someone is signed in. */
export function useSync(userId: string): void {
  const dispatch = useAppDispatch()
  useEffect(() => dispatch(startSync(userId)), [dispatch, userId])
  useReply('GET /me')
  useReply('GET /me/notifications')
  const theme = useReply('GET /theme/today').reply

  // The reveal and midnight each change what the server says about today.
  const turnsAt = theme && Date.parse(theme.prompt ? theme.endsAt : theme.revealAt)
  const passedTurn = useServerTime((now) => (turnsAt && now >= turnsAt ? turnsAt : 0))
  useEffect(() => {
    if (passedTurn) dispatch(stale('GET /theme/today', 'GET /memories'))
  }, [dispatch, passedTurn])
}
