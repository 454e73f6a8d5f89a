import { type RefObject, useRef } from 'react'
import type { View } from 'react-native'

/** The smiley's ref. On a phone, the hold's own gesture keeps the list from scrolling. */
export function useGrip(_enabled: boolean): RefObject<View | null> {
  return useRef<View>(null)
}
