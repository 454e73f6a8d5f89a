import { SECOND } from '@moments/core'
import type { FlashListRef } from '@shopify/flash-list'
import { type RefObject, useCallback, useEffect, useRef } from 'react'
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native'
import { shallowEqual } from 'react-redux'
import { clockTicks } from '@/lib/server/serverClock'
import type { AppState, Thunk } from '@/state/base/types'
import { deviceChanged } from '@/state/device/slice'
import { belongsInFeed, OTHERS_MARK } from '@/state/feed/rows'
import { feedChanged } from '@/state/feed/slice'
import { useAppDispatch } from '@/state/store'

const TOP_SLACK = 8
/** The share of a peek's card that must be on screen before it plays. */
const MIN_IN_VIEW = 0.4
/** The list notes which card to hold in place only once it has stopped moving. */
const AT_REST_MS = 300
const GOING_OUT_MS = 2 * SECOND

type List = FlashListRef<string>
type CardInView = { id: string; share: number; isCutByTop: boolean }

function cardsInView(list: List): CardInView[] {
  if (!list.getLayout(0)) return []
  const top = list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset()
  const bottom = top + list.getWindowSize().height
  const { startIndex, endIndex } = list.computeVisibleIndices()
  const cards: CardInView[] = []
  for (let index = startIndex; index <= endIndex; index++) {
    const id = list.props.data?.[index]
    const row = list.getLayout(index)
    if (!id || !row || id === OTHERS_MARK) continue
    const seen = Math.min(bottom, row.y + row.height) - Math.max(top, row.y)
    const share = seen / Math.min(row.height, bottom - top)
    cards.push({ id, share, isCutByTop: row.y < top - TOP_SLACK })
  }
  return cards
}

function peekMostInView(cards: CardInView[], { moments }: AppState): string | null {
  const peeks = cards.filter(({ id, share }) => {
    const moment = moments.byId[id]
    return share > MIN_IN_VIEW && moment?.kind === 'peek' && moment.mediaKey
  })
  return peeks.sort((a, b) => b.share - a.share)[0]?.id ?? null
}

function notePosition(list: List, atTop: boolean): Thunk<void> {
  return (dispatch, getState) => {
    const state = getState()
    const cards = cardsInView(list)
    const peekInView = peekMostInView(cards, state)
    const { inView } = state.feed
    const entered = cards
      .map(({ id }) => id)
      .filter((id) => !inView.includes(id) && belongsInFeed(state.moments.byId[id]))
    if (atTop !== state.feed.atTop || entered.length > 0)
      dispatch(feedChanged({ atTop, inView: [...inView, ...entered] }))
    if (peekInView !== state.device.peekInView) dispatch(deviceChanged({ peekInView }))
  }
}

/**
 * Lets go of the cards that are out of view or have finished going out. The list keeps the
 * reader's place by the card that its top edge cuts, so that one stays until it is scrolled past.
 */
function releaseCards(list: List, lastPresentAt: Map<string, number>): Thunk<void> {
  return (dispatch, getState) => {
    const { feed, moments } = getState()
    const now = performance.now()
    const inView = cardsInView(list)
      .filter(({ id, isCutByTop }) => {
        if (belongsInFeed(moments.byId[id]) || !lastPresentAt.has(id))
          lastPresentAt.set(id, now)
        return isCutByTop || now - (lastPresentAt.get(id) ?? 0) <= GOING_OUT_MS
      })
      .map(({ id }) => id)
    for (const id of lastPresentAt.keys())
      if (!inView.includes(id)) lastPresentAt.delete(id)
    if (!shallowEqual(inView, feed.inView)) dispatch(feedChanged({ inView }))
  }
}

type Reporters = {
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void
  onCommitLayoutEffect: () => void
}

/** Keeps the store told of where the feed stands: at its top, on which cards, and on which peek. */
export function useFeedScroll(list: RefObject<List | null>): Reporters {
  const dispatch = useAppDispatch()
  const movedAt = useRef(0)
  // The list's own figure counts a header that has grown as scrolling.
  const offset = useRef(0)
  useEffect(() => {
    const lastPresentAt = new Map<string, number>()
    return clockTicks.on(() => {
      if (list.current && performance.now() - movedAt.current > AT_REST_MS)
        dispatch(releaseCards(list.current, lastPresentAt))
    })
  }, [dispatch, list])
  const onCommitLayoutEffect = useCallback(() => {
    if (list.current) dispatch(notePosition(list.current, offset.current < TOP_SLACK))
  }, [dispatch, list])
  const onScroll = useCallback<Reporters['onScroll']>(
    ({ nativeEvent }) => {
      offset.current = nativeEvent.contentOffset.y
      movedAt.current = performance.now()
      onCommitLayoutEffect()
    },
    [onCommitLayoutEffect]
  )
  return { onScroll, onCommitLayoutEffect }
}
