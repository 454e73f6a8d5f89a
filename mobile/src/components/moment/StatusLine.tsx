import { type Moment, STILL_CHECKING_MS } from '@moments/core'
import type { ReactNode } from 'react'
import { Icon } from '@/components/ui/Icon'
import { Box } from '@/components/ui/layout'
import { Spinner } from '@/components/ui/Spinner'
import { Text } from '@/components/ui/Text'
import { useServerTime } from '@/hooks/useServerTime'
import { formatDay } from '@/lib/util/formatDay'

function headline(
  { status, rejection, underReview, createdAt }: Moment,
  slow: boolean
): string {
  if (rejection) return rejection.message
  if (underReview) return 'Under review'
  if (status === 'pending') return slow ? 'Still checking…' : 'Checking…'
  return `A memory from ${formatDay(createdAt)}`
}

/** What the owner reads in place of the countdown, while nobody else can see the moment. */
export function StatusLine({ moment }: { moment: Moment }): ReactNode {
  const slow = useServerTime(
    (now) => now - Date.parse(moment.createdAt) >= STILL_CHECKING_MS
  )
  const tone = moment.rejection ? 'danger' : 'color'
  return (
    <>
      {moment.status === 'pending' ? (
        <Spinner />
      ) : (
        <Icon name={moment.rejection ? 'alert-circle' : 'lock'} tone={tone} />
      )}
      <Box flex={1} aria-live="polite">
        <Text bold tone={tone}>
          {headline(moment, slow)}
        </Text>
        <Text size={13} tone="muted">
          Only you can see this
        </Text>
      </Box>
    </>
  )
}
