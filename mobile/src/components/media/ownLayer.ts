import type { ViewStyle } from 'react-native'

/** A phone filters a view without drawing it again, so it needs no hint. */
export const OWN_LAYER: ViewStyle = {}
