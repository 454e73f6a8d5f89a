import { LinearGradient } from 'expo-linear-gradient'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { FadeIn } from 'react-native-reanimated'
import { Icon } from '@/components/ui/Icon'
import { Layer, Pill } from '@/components/ui/layout'
import { Tap } from '@/components/ui/Tap'
import { Text } from '@/components/ui/Text'

const FROST = [
  'rgba(232,245,255,0.6)',
  'rgba(214,236,255,0.2)',
  'rgba(200,228,255,0.55)',
] as const

type Props = { frozen: boolean; failed: boolean; onReplay: () => void }

/** What lies over a peek that has stopped: frost if it is frozen, and a way to play it again. */
export function ReplayOverlay({ frozen, failed, onReplay }: Props): ReactNode {
  return (
    <Layer items="center" justify="center" pointerEvents="box-none">
      {frozen && (
        <Animated.View
          testID="frost"
          entering={FadeIn.duration(450)}
          style={[StyleSheet.absoluteFill, styles.frost]}
        >
          <LinearGradient
            colors={FROST}
            start={[0, 0]}
            end={[1, 1]}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      )}
      <Tap onPress={onReplay}>
        <Pill px={16} py={10} gap={8} rounded={22}>
          {frozen && (
            <Text bold size={14} tone="snow" mr={6}>
              ❄️ Frozen
            </Text>
          )}
          <Icon name="rotate-ccw" size={15} tone="snow" />
          <Text size={14} tone="snow">
            {failed ? "Can't play this. Try again" : 'Replay'}
          </Text>
        </Pill>
      </Tap>
    </Layer>
  )
}

const styles = StyleSheet.create({
  frost: {
    pointerEvents: 'none',
    boxShadow: 'inset 0 0 56px 8px rgba(255,255,255,0.85)',
  },
})
