import { styled, View } from '@tamagui/core'

export const Box = View
export const Row = styled(View, { flexDirection: 'row', alignItems: 'center' })
export const Centre = styled(View, { alignItems: 'center', justifyContent: 'center' })
/** Covers its parent. */
export const Layer = styled(View, {
  position: 'absolute',
  top: 0,
  right: 0,
  bottom: 0,
  left: 0,
})
/** A bordered group of rows. */
export const Group = styled(View, {
  borderWidth: 1,
  borderColor: 'line',
  borderRadius: 14,
  overflow: 'hidden',
})
/** A label that lies over media. */
export const Pill = styled(Row, {
  gap: 6,
  px: 10,
  py: 5,
  borderRadius: 16,
  backgroundColor: 'scrim',
})
