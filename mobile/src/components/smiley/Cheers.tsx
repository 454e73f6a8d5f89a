import { type GivenTic, MINUTE, type Moment } from '@moments/core'
import type { ReactNode } from 'react'
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
} from 'react-native-reanimated'
import { Celebration } from '@/components/media/Celebration'
import { FOOTER_HEIGHT } from '@/components/media/fitCaption'
import { Avatar } from '@/components/people/Avatar'
import { Box, Pill, Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/Text'
import { useIsMe } from '@/hooks/useAccount'
import { useGain } from '@/hooks/useGain'
import { useMyTic } from '@/hooks/useMyTic'
import { useProgress } from '@/hooks/useProgress'
import { useServerTime } from '@/hooks/useServerTime'
import { useAppSelector } from '@/state/store'
import { describeTic, giftOf, rescueIn } from './describeTic'
import { Emoji } from './Emoji'

const ARRIVAL_STAYS_MS = MINUTE
const overshoot = Easing.out(Easing.back(2))

function Face({ tic: { giver, level } }: { tic: GivenTic }): ReactNode {
  return (
    <Box
      accessible
      role="img"
      aria-label={`${giver?.handle ?? 'Someone'}: ${describeTic(level)}`}
      mr={6}
    >
      <Box rounded={22} borderWidth={2} borderColor="glow">
        <Avatar person={giver} size={38} />
      </Box>
      <Box position="absolute" r={-8} b={-4}>
        <Emoji level={level} size={19} />
      </Box>
    </Box>
  )
}

function Latest({ tic }: { tic: GivenTic }): ReactNode {
  const progress = useProgress(450)
  const still = useReducedMotion()
  const arriving = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get() * 3),
    transform: [{ scale: still ? 1 : 0.4 + 0.6 * overshoot(progress.get()) }],
  }))
  return (
    <Animated.View style={[{ flexShrink: 1, transformOrigin: 'left' }, arriving]}>
      <Pill pl={5} pr={16} rounded={26}>
        <Face tic={tic} />
        <Box shrink={1}>
          <Text bold size={14} tone="snow" oneLine>
            {tic.giver?.handle ?? 'Someone'}
          </Text>
          <Text size={13} tone="snow">
            {rescueIn(tic) ?? `gave ${giftOf(tic.level)}`}
          </Text>
        </Box>
      </Pill>
    </Animated.View>
  )
}

/** Who has just given the owner time: the latest by name, and the faces of a few before. */
function Arrivals({ moment }: { moment: Moment }): ReactNode {
  const tics = useAppSelector((state) => state.tics.arrivals[moment.id]) ?? []
  const recent = useServerTime(
    (now) =>
      tics.filter((tic) => now - Date.parse(tic.createdAt) < ARRIVAL_STAYS_MS).length
  )
  const [latest, ...earlier] = tics.slice(0, recent)
  return (
    <Row
      testID="arrivals"
      aria-live="polite"
      position="absolute"
      l={12}
      r={12}
      b={moment.kind === 'peek' ? FOOTER_HEIGHT : 12}
      gap={4}
      pointerEvents="none"
    >
      {latest && <Latest key={latest.id} tic={latest} />}
      {earlier.map((tic) => (
        <Face key={tic.id} tic={tic} />
      ))}
    </Row>
  )
}

function RescueBurst({ moment }: { moment: Moment }): ReactNode {
  const gain = useGain(moment)
  const { level, rescuedAtMs } = useMyTic(moment)
  if (!gain?.byMe || rescuedAtMs === null) return null
  return (
    <Celebration rise={moment.kind === 'peek' ? 54 : 0}>
      <Emoji level={level} size={26} />
      <Text bold size={24} tone="snow">
        Saved!
      </Text>
    </Celebration>
  )
}

/** What a tic looks like on the media, to the owner and to a rescuer. It takes no touches. */
export function Cheers({ moment }: { moment: Moment }): ReactNode {
  return useIsMe(moment.ownerId) ? (
    <Arrivals moment={moment} />
  ) : (
    <RescueBurst moment={moment} />
  )
}
