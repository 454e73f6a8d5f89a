import { formatCountdown, isRescue, type Moment } from '@moments/core'
import type { ReactNode } from 'react'
import { ScrollView } from 'react-native'
import { FadingRing } from '@/components/moment/FadingRing'
import { Box, Row } from '@/components/ui/layout'
import { Tap } from '@/components/ui/Tap'
import { Heading, Text } from '@/components/ui/Text'
import { useFadingMoments } from '@/hooks/useFadingMoments'
import { useRemainingMs } from '@/hooks/useRemainingMs'
import { openMoment } from '@/lib/ui/navigation'

function FadingItem({ moment }: { moment: Moment }): ReactNode {
  const remaining = useRemainingMs(moment)
  const countdown = formatCountdown(remaining)
  return (
    <Box role="listitem">
      <Tap
        role="link"
        label={`@${moment.owner.handle}, ${countdown} left`}
        style={{ flexDirection: 'column', minWidth: 80, maxWidth: 88 }}
        onPress={() => openMoment(moment.id)}
      >
        <FadingRing moment={moment} size={72} />
        <Text bold size={13} mt={4} tone={isRescue(remaining) ? 'danger' : 'color'}>
          {countdown}
        </Text>
        <Text size={12} tone="muted" maxW="100%" oneLine>
          {moment.owner.handle}
        </Text>
      </Tap>
    </Box>
  )
}

/** Friends' moments that are about to end, and that the user can still give time. */
export function FadingRow(): ReactNode {
  const fading = useFadingMoments()
  if (fading.length === 0) return null
  return (
    <Box pb={12} mb={8} gap={8} borderBottomWidth={1} borderColor="line">
      <Row px={16} gap={8} items="baseline">
        <Heading aria-level={2} size={16}>
          Fading
        </Heading>
        <Text size={13} tone="muted" shrink={1}>
          Your time keeps them alive
        </Text>
      </Row>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <Row role="list" aria-label="Fading" px={12} gap={4} items="flex-start">
          {fading.map((moment) => (
            <FadingItem key={moment.id} moment={moment} />
          ))}
        </Row>
      </ScrollView>
    </Box>
  )
}
