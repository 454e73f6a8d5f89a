import type { TicLevel } from '@moments/core'
import { ImpactFeedbackStyle, impactAsync, notificationAsync } from 'expo-haptics'
import { memo, type ReactNode, useCallback, useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import { openSheet } from '@/components/sheets/sheet'
import { useIsScreenActive } from '@/hooks/useIsScreenActive'
import { usePalette } from '@/lib/ui/theme'
import { useAppDispatch, useAppSelector } from '@/state/store'
import { giveTic } from '@/state/tics/giveTic'
import { assistiveActivation } from './assistiveActivation'
import { describeTic } from './describeTic'
import { Emoji } from './Emoji'
import { HoldBubble } from './HoldBubble'
import { LevelChooser } from './LevelChooser'
import { SMILEY_SIZE, useHold } from './useHold'

const { Light, Medium, Rigid, Heavy } = ImpactFeedbackStyle
const HAPTICS = { 1: Light, 2: Medium, 3: Rigid, 4: Heavy }

type Props = {
  momentId: string
  given: TicLevel | null
  /** Reports the level that releasing now would give. */
  onPreview: (level: TicLevel | null) => void
}

export const Smiley = memo(function Smiley(props: Props): ReactNode {
  const { momentId, given, onPreview } = props
  const dispatch = useAppDispatch()
  const palette = usePalette()
  const online = useAppSelector((state) => state.device.online)
  const screenActive = useIsScreenActive()
  const enabled = online && !given

  const onLevel = useCallback(
    (level: TicLevel | null) => {
      if (level) void impactAsync(HAPTICS[level])
      onPreview(level)
    },
    [onPreview]
  )
  const onGive = useCallback(
    (id: string, level: TicLevel) => {
      void notificationAsync()
      void dispatch(giveTic(id, level))
    },
    [dispatch]
  )
  const { gesture, ...hold } = useHold({
    momentId: enabled && screenActive ? momentId : null,
    onLevel,
    onGive,
  })

  useEffect(() => () => onPreview(null), [onPreview])

  const chooseLevel = (): void => {
    if (enabled)
      openSheet(
        'Give time',
        <LevelChooser onChoose={(level) => onGive(momentId, level)} />
      )
  }

  return (
    <View style={styles.holder}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          collapsable={false}
          role="button"
          aria-label={given ? `You gave ${describeTic(given)}` : 'Give time'}
          aria-disabled={!enabled}
          style={[
            styles.button,
            given
              ? { borderColor: palette.amber }
              : { backgroundColor: palette.raised, opacity: online ? 1 : 0.4 },
          ]}
          {...assistiveActivation(chooseLevel)}
        >
          <Emoji level={given} size={30} />
        </View>
      </GestureDetector>
      <HoldBubble {...hold} />
    </View>
  )
})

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
