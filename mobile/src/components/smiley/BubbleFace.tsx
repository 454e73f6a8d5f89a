import type { TicLevel } from '@moments/core'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated'
import { Icon } from '@/components/ui/Icon'
import { Centre, Pill } from '@/components/ui/layout'
import { Text } from '@/components/ui/Text'
import { giftOf } from './describeTic'
import { Emoji } from './Emoji'

export const BUBBLE_SIZE = 88
const CANCELLING = { slidOff: 'Release to cancel', cancelled: 'Cancelled' }

type Face = TicLevel | keyof typeof CANCELLING

type Props = { name: Face; shown: DerivedValue<Face> }

/** Every face is already drawn, so a change of level needs no render. */
export function BubbleFace({ name, shown }: Props): ReactNode {
  const visible = useAnimatedStyle(() => ({ opacity: shown.get() === name ? 1 : 0 }))
  const isLevel = typeof name === 'number'
  return (
    <Animated.View testID={`face-${name}`} style={[StyleSheet.absoluteFill, visible]}>
      <Centre position="absolute" b={BUBBLE_SIZE + 6} l={-50} r={-50}>
        <Pill>
          <Text bold size={isLevel ? 16 : 14} tone="snow">
            {isLevel ? giftOf(name) : CANCELLING[name]}
          </Text>
        </Pill>
      </Centre>
      <Centre
        flex={1}
        rounded={BUBBLE_SIZE}
        backgroundColor={isLevel ? undefined : 'raised'}
      >
        {isLevel ? (
          <Emoji size={44} level={name} />
        ) : (
          <Icon name="x" size={36} tone="muted" />
        )}
      </Centre>
    </Animated.View>
  )
}
