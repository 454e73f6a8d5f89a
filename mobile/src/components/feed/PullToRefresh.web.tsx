import { type ReactNode, useRef, useState } from 'react'
import { type RefreshControlProps, View } from 'react-native'
import { Centre } from '@/components/ui/layout'
import { Spinner } from '@/components/ui/Spinner'
import { useAppSelector } from '@/state/store'

const PULL = 80

/** React Native for Web's RefreshControl draws nothing and never fires. */
export function PullToRefresh(props: RefreshControlProps): ReactNode {
  const { refreshing, onRefresh, style, children } = props
  const atTop = useAppSelector((state) => state.feed.atTop)
  const startY = useRef(0)
  const [pulled, setPulled] = useState(0)
  return (
    <View
      style={style}
      onTouchStart={({ nativeEvent }) => {
        startY.current = atTop
          ? (nativeEvent.touches[0]?.pageY ?? 0)
          : Number.POSITIVE_INFINITY
      }}
      onTouchMove={({ nativeEvent }) => {
        const distance = (nativeEvent.touches[0]?.pageY ?? 0) - startY.current
        setPulled(Math.min(1, Math.max(0, distance / PULL)))
      }}
      onTouchEnd={() => {
        if (pulled === 1) onRefresh?.()
        setPulled(0)
      }}
    >
      {children}
      {(refreshing || pulled > 0.2) && (
        <Centre
          position="absolute"
          self="center"
          p={10}
          rounded={20}
          backgroundColor="raised"
          style={{ top: 24 * (pulled || 1), opacity: pulled || 1 }}
        >
          <Spinner />
        </Centre>
      )}
    </View>
  )
}
