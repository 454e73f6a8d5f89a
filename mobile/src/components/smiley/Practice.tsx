import { TIC_LEVELS, type TicLevel } from '@moments/core'
import { useIsFocused } from 'expo-router'
import { type ReactNode, useCallback, useState } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { openSheet } from '@/components/sheets/sheet'
import { IconButton } from '@/components/ui/IconButton'
import { Box, Centre, Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/Text'
import { usePalette } from '@/lib/ui/theme'
import type { AppState } from '@/state/base/types'
import { useAppDispatch, useAppSelector } from '@/state/store'
import { practiceClosed } from '@/state/tics/slice'
import { giftOf } from './describeTic'
import { Emoji } from './Emoji'
import { HoldButton } from './HoldButton'
import { LevelChooser } from './LevelChooser'
import { FULL_HOLD_MS, useHold } from './useHold'

function lesson(tried: TicLevel | null): string {
  if (!tried)
    return 'try holding this smiley. A real one works only once for each moment.'
  if (tried === 1) return `a tap would give only ${giftOf(1)}. Keep holding for more.`
  return `that would give ${giftOf(tried)}. Now try it on a moment.`
}

function PracticeCard({ onClose }: { onClose: () => void }): ReactNode {
  const { glow } = usePalette()
  const [held, setHeld] = useState<TicLevel | null>(null)
  const [tried, setTried] = useState<TicLevel | null>(null)
  const onGive = useCallback((_id: string, level: TicLevel) => setTried(level), [])
  const hold = useHold({ testId: 'practice', momentId: 'none', onLevel: setHeld, onGive })
  const { phase, heldMs } = hold
  // The line reaches each face as its level begins.
  const filling = useAnimatedStyle(() => {
    const counts = phase.get() === 'holding' || phase.get() === 'given'
    return { transform: [{ scaleX: counts ? heldMs.get() / FULL_HOLD_MS : 0 }] }
  })
  const level = held ?? tried

  return (
    <Box role="group" aria-label="Practice" pl={16} pb={10} backgroundColor="surface">
      <Row minH={48} pr={8}>
        <Text flex={1} size={14} aria-live="polite">
          <Text bold size={14} tone="gift">
            Practice:{' '}
          </Text>
          {lesson(tried)}
        </Text>
        <IconButton label="Close practice" icon="x" onPress={onClose} />
      </Row>
      <Row pr={16} gap={16}>
        <Row flex={1} justify="space-between" aria-hidden>
          <Box position="absolute" t={17} l={28} r={28} h={4} backgroundColor="line">
            <Animated.View style={[styles.line, { backgroundColor: glow }, filling]} />
          </Box>
          {TIC_LEVELS.map((step) => (
            <Centre key={step} minW={56}>
              <Centre
                w={38}
                h={38}
                rounded={19}
                borderWidth={2}
                borderColor={level && step <= level ? 'glow' : 'line'}
                backgroundColor="background"
              >
                <Emoji level={step} size={step === level ? 24 : 17} />
              </Centre>
              <Text
                size={12}
                bold={step === level}
                tone={step === level ? 'gift' : 'muted'}
              >
                {giftOf(step)}
              </Text>
            </Centre>
          ))}
        </Row>
        <HoldButton
          enabled
          label="Practice smiley, which gives nothing"
          hold={hold}
          face={held}
          onActivate={() => openSheet('Practice', <LevelChooser onChoose={setTried} />)}
        />
      </Row>
    </Box>
  )
}

const isDue = ({ tics, moments, account }: AppState): boolean =>
  !tics.knowsTheHold &&
  Object.values(moments.byId).some(({ ownerId }) => ownerId !== account.user?.id)

/** Teaches a newcomer the hold, with a smiley that gives nothing. It never stands in a tic's way. */
export function Practice(): ReactNode {
  const dispatch = useAppDispatch()
  const due = useAppSelector(isDue)
  const focused = useIsFocused()
  // It outstays a first tic until the screen is left, or the card would jump as it is cheered.
  const [open, setOpen] = useState(due)
  if (open !== due && (due || !focused)) setOpen(due)

  function close(): void {
    dispatch(practiceClosed())
    setOpen(false)
  }
  return open && <PracticeCard onClose={close} />
}

const styles = StyleSheet.create({ line: { flex: 1, transformOrigin: 'left' } })
