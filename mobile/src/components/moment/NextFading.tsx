import { formatCountdown, type Moment, momentPath } from '@moments/core'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { Icon } from '@/components/ui/Icon'
import { Box } from '@/components/ui/layout'
import { Tap } from '@/components/ui/Tap'
import { Text } from '@/components/ui/Text'
import { useFadingMoments } from '@/hooks/useFadingMoments'
import { useRemainingMs } from '@/hooks/useRemainingMs'
import { usePalette } from '@/lib/ui/theme'
import { FadingRing } from './FadingRing'

function Offer({ moment }: { moment: Moment }): ReactNode {
  return (
    <Tap
      label="Next fading moment"
      style={{
        marginHorizontal: 12,
        marginVertical: 8,
        padding: 8,
        gap: 12,
        borderRadius: 18,
        backgroundColor: usePalette().surface,
      }}
      onPress={() => router.replace(momentPath(moment.id))}
    >
      <FadingRing moment={moment} size={48} />
      <Box flex={1}>
        <Text bold size={14} oneLine>
          Next: @{moment.owner.handle}
        </Text>
        <Text size={13} tone="muted">
          Fading, with {formatCountdown(useRemainingMs(moment))} left
        </Text>
      </Box>
      <Icon name="chevron-right" size={26} />
    </Tap>
  )
}

/** The step to the next in the Fading row, which is its first once this one has left it. */
export function NextFading({ after }: { after: Moment }): ReactNode {
  const fading = useFadingMoments()
  const next = fading[fading.findIndex(({ id }) => id === after.id) + 1] ?? fading[0]
  return next && next.id !== after.id && <Offer moment={next} />
}
