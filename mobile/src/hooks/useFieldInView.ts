import { type Ref, useRef } from 'react'
import { type ScrollView, type ScrollViewProps, TextInput, type View } from 'react-native'

/** Room for a field's label above it, and for its hint or error below. */
const MARGIN = 48

/**
 * Props for a scroll view. The keyboard shrinks the view only after a field has the focus,
 * and neither system then scrolls to it reliably.
 */
export function useFieldInView(): ScrollViewProps & { ref: Ref<ScrollView> } {
  const ref = useRef<ScrollView>(null)
  const content = useRef<View>(null as never)
  const view = useRef({ top: 0, height: 0 }).current

  function reveal(): void {
    const field = TextInput.State.currentlyFocusedInput()
    field?.measureLayout(content.current, (_left, top, _width, height) => {
      const least = top + height + MARGIN - view.height
      const y = Math.max(0, Math.min(Math.max(view.top, least), top - MARGIN))
      if (y !== view.top) ref.current?.scrollTo({ y })
    })
  }

  return {
    ref,
    innerViewRef: content,
    onFocus: reveal,
    onScroll({ nativeEvent }) {
      view.top = nativeEvent.contentOffset.y
    },
    onLayout({ nativeEvent }) {
      view.height = nativeEvent.layout.height
      reveal()
    },
  }
}
