import type { FlashListRef } from '@shopify/flash-list'
import { type RefObject, useCallback } from 'react'
import type { AppState } from '@/state/base/types'
import { deviceChanged } from '@/state/device/slice'
import { feedChanged } from '@/state/feed/slice'
import { useAppDispatch } from '@/state/store'

const TOP_SLACK = 8
/** The share of a peek's card that must be on screen before it plays. */
const MIN_IN_VIEW = 0.4

function peekMostInView(
  list: FlashListRef<string>,
  { moments }: AppState
): string | null {
  const top = list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset()
  const bottom = top + list.getWindowSize().height
  const { startIndex, endIndex } = list.computeVisibleIndices()
  let best = { id: null as string | null, share: MIN_IN_VIEW }
  for (let index = startIndex; index <= endIndex; index++) {
    const id = list.props.data?.[index]
    const card =
      id &&
      moments.byId[id]?.kind === 'peek' &&
      moments.byId[id].mediaKey &&
      list.getLayout(index)
    if (!card) continue
    const share =
      (Math.min(bottom, card.y + card.height) - Math.max(top, card.y)) /
      Math.min(card.height, bottom - top)
    if (share > best.share) best = { id, share }
  }
  return best.id
}

/** Gives the function that tells the store where the feed stands: at its top, and on which peek. */
export function useFeedScroll(list: RefObject<FlashListRef<string> | null>): () => void {
  const dispatch = useAppDispatch()
  return useCallback(
    () =>
      dispatch((_, getState) => {
        if (!list.current?.getLayout(0)) return
        const state = getState()
        const atTop = list.current.getAbsoluteLastScrollOffset() < TOP_SLACK
        const peekInView = peekMostInView(list.current, state)
        if (atTop !== state.feed.atTop) dispatch(feedChanged({ atTop }))
        if (peekInView !== state.device.peekInView)
          dispatch(deviceChanged({ peekInView }))
      }),
    [dispatch, list]
  )
}
