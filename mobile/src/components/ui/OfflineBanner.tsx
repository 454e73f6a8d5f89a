import type { ReactNode } from 'react'
import { retries } from '@/lib/server/socket'
import { selectOutage } from '@/state/device/slice'
import { useAppSelector } from '@/state/store'
import { Banner } from './Banner'
import { Button } from './Button'
import { Box } from './layout'

/** `reload` is given when the screen's own request has failed. */
export function OfflineBanner({ reload }: { reload?: () => unknown }): ReactNode {
  const outage = useAppSelector(selectOutage)
  if (!outage && !reload) return null
  const offline = outage === 'offline'
  function retry(): unknown {
    retries.emit()
    return reload?.()
  }
  return (
    <Box pt={8}>
      <Banner
        icon={offline ? 'wifi-off' : 'cloud-off'}
        title={offline ? "You're offline" : "Can't reach Moments"}
        detail={`Showing saved moments.${outage ? ' Tics need a connection.' : ''}`}
      >
        {!offline && <Button small label="Try again" onPress={retry} />}
      </Banner>
    </Box>
  )
}
