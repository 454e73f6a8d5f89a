import type { TicLevel } from '@moments/core'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { type ComposedGesture, GestureDetector } from 'react-native-gesture-handler'
import { usePalette } from '@/lib/ui/theme'
import { assistiveActivation } from './assistiveActivation'
import { Emoji } from './Emoji'
import { Reach } from './Reach'
import { useGrip } from './useGrip'
import { type Hold, SMILEY_SIZE } from './useHold'

type Props = {
  label: string
  hold: Hold & { gesture: ComposedGesture }
  face: TicLevel | null
  enabled: boolean
  /** For a screen reader or a keyboard, which cannot hold. */
  onActivate: () => void
  children?: ReactNode
}

/** The round button under the thumb, for a real tic and for practice. */
export function HoldButton(props: Props): ReactNode {
  const { label, face, enabled, onActivate, children } = props
  const { gesture, ...hold } = props.hold
  const palette = usePalette()
  return (
    <View ref={useGrip(enabled)} style={styles.holder}>
      <Reach {...hold} />
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          collapsable={false}
          role="button"
          aria-label={label}
          aria-disabled={!enabled}
          style={[
            styles.button,
            face
              ? { borderColor: palette.glow, backgroundColor: palette.giftSoft }
              : { backgroundColor: palette.raised, opacity: enabled ? 1 : 0.4 },
          ]}
          {...assistiveActivation(() => enabled && onActivate())}
        >
          <Emoji level={face} size={30} />
        </View>
      </GestureDetector>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  holder: { userSelect: 'none' },
  button: {
    width: SMILEY_SIZE,
    height: SMILEY_SIZE,
    borderRadius: SMILEY_SIZE / 2,
    borderWidth: 2,
    borderColor: 'transparent',
    alignItems: 'center',
    justifyContent: 'center',
  },
})
