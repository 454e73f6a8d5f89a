import { type Moment, STILL_CHECKING_MS } from '@moments/core'
import type { ReactNode } from 'react'
import { PolicyLink } from '@/components/people/PolicyLink'
import { Icon, type IconName } from '@/components/ui/Icon'
import { Box } from '@/components/ui/layout'
import { Spinner } from '@/components/ui/Spinner'
import { Text } from '@/components/ui/Text'
import { useServerTime } from '@/hooks/useServerTime'
import { formatDay } from '@/lib/util/formatDay'

/** With no icon, something is under way. */
type Status = { headline: string; icon?: IconName }

const BY_THE_GUIDELINES = ['guidelines', 'removed']

function statusOf(moment: Moment, slow: boolean): Status {
  const { status, rejection, underReview, held, createdAt } = moment
  if (rejection) return { headline: rejection.message, icon: 'alert-circle' }
  if (underReview) return { headline: 'Under review', icon: 'lock' }
  if (status !== 'pending')
    return { headline: `A memory from ${formatDay(createdAt)}`, icon: 'lock' }
  if (held) return { headline: 'A person will look at this first', icon: 'eye' }
  return { headline: slow ? 'Still checking…' : 'Checking…' }
}

/** What the owner reads in place of the countdown, while nobody else can see the moment. */
export function StatusLine({ moment }: { moment: Moment }): ReactNode {
  const slow = useServerTime(
    (now) => now - Date.parse(moment.createdAt) >= STILL_CHECKING_MS
  )
  const { headline, icon } = statusOf(moment, slow)
  const tone = moment.rejection ? 'danger' : 'color'
  return (
    <>
      {icon ? <Icon name={icon} tone={tone} /> : <Spinner />}
      <Box flex={1} aria-live="polite">
        <Text bold tone={tone}>
          {headline}
        </Text>
        <Text size={13} tone="muted">
          Only you can see this
        </Text>
      </Box>
      {BY_THE_GUIDELINES.includes(moment.rejection?.code ?? '') && (
        <PolicyLink to="/guidelines" />
      )}
    </>
  )
}
