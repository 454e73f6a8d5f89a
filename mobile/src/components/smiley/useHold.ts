import { HOLD_STEP_MS, HOUR, levelForHold, type TicLevel } from '@moments/core'
import { useEffect, useMemo } from 'react'
import { Gesture, PointerType, type TapGesture } from 'react-native-gesture-handler'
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
/** How far from the smiley's centre a thumb still counts as on it. */
const REACH = SMILEY_SIZE / 2 + 6
const { KEY } = PointerType

/** A list emits this when the user starts to drag it. */
export const scrollStarts = createSignal()

export type HoldPhase = 'idle' | 'holding' | 'slidOff' | 'cancelled' | 'given'
export type Hold = { phase: SharedValue<HoldPhase>; heldMs: SharedValue<number> }

type Options = {
  /** The moment that a tic would go to, or null while none can be given. */
  momentId: string | null
  onLevel: (level: TicLevel | null) => void
  onGive: (momentId: string, level: TicLevel) => void
}

/** The hold runs on the UI thread. One value, `heldMs`, is both what is shown and what is given. */
export function useHold(options: Options): Hold & { gesture: TapGesture } {
  const { momentId, onLevel, onGive } = options
  const phase = useSharedValue<HoldPhase>('idle')
  const heldMs = useSharedValue(0)
  const start = useSharedValue({ momentId, centreX: 0, centreY: 0 })

  useAnimatedReaction(
    () => (phase.get() === 'holding' ? levelForHold(heldMs.get()) : null),
    (level, before) => {
      if (level !== before) scheduleOnRN(onLevel, level)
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
    const isOnSmiley = (touch: { absoluteX: number; absoluteY: number }): boolean => {
      'worklet'
      const { centreX, centreY } = start.get()
      return (
        Math.max(
          Math.abs(touch.absoluteX - centreX),
          Math.abs(touch.absoluteY - centreY)
        ) <= REACH
      )
    }
    // A tap that may last: unlike a long press or a pan, it keeps quick taps and yields to scrolling.
    return Gesture.Tap()
      .withTestId('smiley')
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
        if (touch && phase.get() !== 'cancelled')
          phase.set(isOnSmiley(touch) ? 'holding' : 'slidOff')
      })
      .onFinalize((touch, released) => {
        if (phase.get() !== 'holding' && phase.get() !== 'slidOff') return
        cancelAnimation(heldMs)
        const gives =
          released && isOnSmiley(touch) && momentId && start.get().momentId === momentId
        phase.set(gives ? 'given' : 'cancelled')
        if (gives) scheduleOnRN(onGive, momentId, levelForHold(heldMs.get()))
      })
  }, [momentId, onGive, phase, heldMs, start])

  return { gesture, phase, heldMs }
}
