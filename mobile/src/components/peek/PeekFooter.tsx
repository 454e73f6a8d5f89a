import { LinearGradient } from 'expo-linear-gradient'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import type { SharedValue } from 'react-native-reanimated'
import type { GiftPreview } from '@/components/media/Fade'
import { FOOTER_HEIGHT } from '@/components/media/fitCaption'
import { IconButton } from '@/components/ui/IconButton'
import { Box, Pill, Row } from '@/components/ui/layout'
import { Spinner } from '@/components/ui/Spinner'
import { Tap } from '@/components/ui/Tap'
import { Text } from '@/components/ui/Text'
import { useAction } from '@/hooks/useAction'
import { useMomentLink } from '@/hooks/useMomentLink'
import { shareLink } from '@/lib/sharing/sharing'
import { type Watcher, whatIsLocked, whatOpens } from './describeLock'
import type { PlaybackStatus } from './Playback'
import { Timeline } from './Timeline'

function Offer({ label, onPress }: { label: string; onPress: () => unknown }): ReactNode {
  const [run] = useAction(onPress)
  return (
    <Tap onPress={run}>
      <Pill py={8} rounded={18} backgroundColor="snow">
        <Text bold size={13} color="black">
          {label}
        </Text>
      </Pill>
    </Tap>
  )
}

type Props = GiftPreview & {
  watcher: Watcher
  status: PlaybackStatus
  frozen: boolean
  position: SharedValue<number>
  onReplay: () => void
  onRetry: () => void
}

function secondLine({ moment, watcher, status, frozen }: Props): string {
  if (status === 'failed') return "Can't play this"
  if (status === 'loading') return 'Loading…'
  if (moment.fullyUnlocked) return ''
  return `${frozen ? '❄️ Frozen · ' : ''}${whatIsLocked(moment, watcher)}`
}

/** All that a peek has to say and offer, in one strip that a caption never enters. */
export function PeekFooter(props: Props): ReactNode {
  const { moment, giftMinutes, watcher, status, frozen, position } = props
  const link = useMomentLink(moment.id)
  const note = secondLine(props)
  return (
    <Box
      testID="peek-footer"
      position="absolute"
      l={0}
      r={0}
      b={0}
      pointerEvents="box-none"
    >
      <LinearGradient
        colors={['transparent', 'rgba(0,0,0,0.62)', 'rgba(0,0,0,0.8)']}
        locations={[0, 0.38, 1]}
        style={styles.shade}
      />
      <Box
        minH={FOOTER_HEIGHT}
        justify="flex-end"
        px={16}
        pb={12}
        gap={4}
        pointerEvents="box-none"
      >
        <Row minH={44} gap={2} mr={-4} pointerEvents="box-none">
          <Box flex={1} pointerEvents="none">
            <Text bold size={14} tone="snow">
              {whatOpens(moment, watcher, giftMinutes)}
            </Text>
            {note !== '' && (
              <Text size={12} tone="snow" oneLine>
                {note}
              </Text>
            )}
          </Box>
          {frozen && watcher === 'giver' && (
            <Offer
              label="Ask a friend"
              onPress={() => shareLink('Help me open the rest of this peek:', link())}
            />
          )}
          {status === 'loading' && <Spinner tone="snow" />}
          {status === 'failed' && <Offer label="Try again" onPress={props.onRetry} />}
          {status === 'ended' && !giftMinutes && (
            <IconButton
              overMedia
              label="Replay"
              icon="rotate-ccw"
              onPress={props.onReplay}
            />
          )}
        </Row>
        <Timeline moment={moment} giftMinutes={giftMinutes} position={position} />
      </Box>
    </Box>
  )
}

const styles = StyleSheet.create({
  shade: {
    position: 'absolute',
    top: -28,
    right: 0,
    bottom: 0,
    left: 0,
    pointerEvents: 'none',
  },
})
