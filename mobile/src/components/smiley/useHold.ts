import { HOLD_STEP_MS, HOUR, levelForHold, type TicLevel } from '@moments/core'
import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics'
import { useCallback, useEffect, useMemo } from 'react'
import { type ComposedGesture, Gesture, PointerType } from 'react-native-gesture-handler'
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  type SharedValue,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { createSignal } from '@/lib/util/signal'

export const SMILEY_SIZE = 56
export const FULL_HOLD_MS: number = 3 * HOLD_STEP_MS
/** How far from the smiley's centre, in any direction, a thumb still counts as on it. */
export const REACH = 72
/** A thumb that has rested this long is holding: from then on, it scrolls nothing. */
export const GRIP_MS = 300
const { KEY } = PointerType
const { Light, Medium, Rigid, Heavy } = ImpactFeedbackStyle
const HAPTICS = { 1: Light, 2: Medium, 3: Rigid, 4: Heavy }

/** A list emits this when the user starts to drag it. */
export const scrollStarts = createSignal()

export type HoldPhase = 'idle' | 'holding' | 'slidOff' | 'cancelled' | 'given'
export type Hold = {
  phase: SharedValue<HoldPhase>
  heldMs: SharedValue<number>
  /** The thumb's distance from the centre, where 1 is the edge of its reach. */
  drift: SharedValue<number>
}

type Options = {
  testId: string
  /** The moment that a tic would go to, or null while none can be given. */
  momentId: string | null
  onLevel: (level: TicLevel | null) => void
  onGive: (momentId: string, level: TicLevel) => void
}

/** The hold runs on the UI thread. One value, `heldMs`, is both what is shown and what is given. */
export function useHold(options: Options): Hold & { gesture: ComposedGesture } {
  const { testId, momentId, onLevel, onGive } = options
  const phase = useSharedValue<HoldPhase>('idle')
  const heldMs = useSharedValue(0)
  const drift = useSharedValue(0)
  const start = useSharedValue({ momentId, centreX: 0, centreY: 0 })

  const feelLevel = useCallback(
    (level: TicLevel | null) => {
      if (level) void impactAsync(HAPTICS[level])
      onLevel(level)
    },
    [onLevel]
  )
  useAnimatedReaction(
    () => (phase.get() === 'holding' ? levelForHold(heldMs.get()) : null),
    (level, before) => {
      if (level !== before) scheduleOnRN(feelLevel, level)
    }
  )

  useEffect(() => {
    if (!momentId) return
    const cancel = (): void => {
      if (phase.get() === 'holding' || phase.get() === 'slidOff') phase.set('cancelled')
    }
    const stopListening = scrollStarts.on(cancel)
    return () => {
      stopListening()
      cancel()
    }
  }, [momentId, phase])

  const gesture = useMemo(() => {
    // Measured on the screen: in the card's own terms, a thumb that scrolls it never moves.
    const driftOf = (touch: { absoluteX: number; absoluteY: number }): number => {
      'worklet'
      const { centreX, centreY } = start.get()
      return Math.hypot(touch.absoluteX - centreX, touch.absoluteY - centreY) / REACH
    }
    // A tap that may last: unlike a long press or a pan, it keeps quick taps and yields to scrolling.
    const hold = Gesture.Tap()
      .withTestId(testId)
      .enabled(momentId !== null)
      .maxDuration(HOUR)
      .shouldCancelWhenOutside(false)
      .onBegin(({ x, y, absoluteX, absoluteY, pointerType }) => {
        // Enter and Space open the list of levels instead.
        if (pointerType === KEY) return
        start.set({
          momentId,
          centreX: absoluteX - x + SMILEY_SIZE / 2,
          centreY: absoluteY - y + SMILEY_SIZE / 2,
        })
        drift.set(0)
        heldMs.set(0)
        heldMs.set(
          withTiming(FULL_HOLD_MS, {
            duration: FULL_HOLD_MS,
            easing: Easing.linear,
            reduceMotion: ReduceMotion.Never,
          })
        )
        phase.set('holding')
      })
      .onTouchesMove(({ allTouches }) => {
        const touch = allTouches[0]
        if (!touch || (phase.get() !== 'holding' && phase.get() !== 'slidOff')) return
        const away = driftOf(touch)
        drift.set(away)
        phase.set(away <= 1 ? 'holding' : 'slidOff')
      })
      .onFinalize((touch, released) => {
        if (phase.get() !== 'holding' && phase.get() !== 'slidOff') return
        cancelAnimation(heldMs)
        const gives =
          released && driftOf(touch) <= 1 && momentId && start.get().momentId === momentId
        phase.set(gives ? 'given' : 'cancelled')
        if (gives) scheduleOnRN(onGive, momentId, levelForHold(heldMs.get()))
      })
    // It does nothing but become active, which takes the touch away from the list beneath.
    const grip = Gesture.Pan()
      .enabled(momentId !== null)
      .activateAfterLongPress(GRIP_MS)
    return Gesture.Simultaneous(hold, grip)
  }, [testId, momentId, onGive, phase, heldMs, drift, start])

  return { gesture, phase, heldMs, drift }
}
