import { type ReactNode, useLayoutEffect, useRef } from 'react'
import { View, type ViewProps } from 'react-native'

/**
 * The cell of every FlashList. A measurement can arrive after the list has shrunk, and
 * FlashList throws if it names an index that is gone, so it goes to the cell as it is now.
 */
export function ListCell({ onLayout, ...rest }: ViewProps): ReactNode {
  const present = useRef(onLayout)
  useLayoutEffect(() => {
    present.current = onLayout
    return () => {
      present.current = undefined
    }
  }, [onLayout])
  return <View {...rest} onLayout={(event) => present.current?.(event)} />
}
