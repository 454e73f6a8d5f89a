import { isFading, type Moment } from '@moments/core'
import { createSelector } from '@reduxjs/toolkit'
import { shallowEqual } from 'react-redux'
import type { AppState } from '@/state/base/types'
import { feedApi } from './api'

const selectFadingReply = feedApi.endpoints.fading.select()

export const endOf = ({ expiresAt }: Moment): number => Date.parse(expiresAt ?? '')

/**
 * Friends' live moments that have no tic from the user, soonest end first: those that the server
 * found fading, and those on the feed's first page, which join as they cross the line.
 */
export const selectUngiven: (state: AppState) => Moment[] = createSelector(
  [
    (state: AppState) => selectFadingReply(state).data?.momentIds,
    (state: AppState) => state.feed.top,
    (state: AppState) => state.moments.byId,
    (state: AppState) => state.account.user?.id,
  ],
  (fading = [], top, byId, myId) => {
    const circle = top?.otherIds
      ? top.ids.filter((id) => !top.otherIds?.includes(id))
      : []
    return [...new Set([...fading, ...circle])]
      .flatMap((id) => byId[id] ?? [])
      .filter((one) => one.status === 'live' && one.ownerId !== myId && !one.myTicLevel)
      .sort((a, b) => endOf(a) - endOf(b))
  },
  { memoizeOptions: { resultEqualityCheck: shallowEqual } }
)

export const isFadingAt = (moment: Moment, now: number): boolean =>
  isFading(endOf(moment) - now)
