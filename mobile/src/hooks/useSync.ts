import { useEffect } from 'react'
import { accountApi } from '@/state/account/api'
import { invalidate } from '@/state/base/api'
import { feedApi } from '@/state/feed/api'
import { useAppDispatch, useAppSelector } from '@/state/store'
import { startSync } from '@/state/sync/startSync'
import { useOutbox } from './useOutbox'
import { useServerTime } from './useServerTime'

/** Runs for as long as someone is signed in. */
export function useSync(): void {
  const dispatch = useAppDispatch()
  useEffect(() => dispatch(startSync()), [dispatch])
  useOutbox()
  // Fetched once the socket listens, these miss no change and need no second fetch.
  const launch = { skip: useAppSelector((state) => state.device.reachable === null) }
  feedApi.useFeedTopQuery(undefined, launch)
  feedApi.useFadingQuery(undefined, launch)
  accountApi.useMeQuery(undefined, launch)
  accountApi.useNoticePrefsQuery(undefined, launch)
  const theme = accountApi.useTodaysThemeQuery(undefined, launch).data

  // The reveal and midnight each change what the server says about today.
  const turnsAt = theme && Date.parse(theme.prompt ? theme.endsAt : theme.revealAt)
  const passedTurn = useServerTime((now) => (turnsAt && now >= turnsAt ? turnsAt : 0))
  useEffect(() => {
    if (passedTurn) dispatch(invalidate(['GET /theme/today', 'GET /memories']))
  }, [dispatch, passedTurn])
}
