import { type ReactNode, useEffect, useState } from 'react'
import { Banner } from '@/components/ui/Banner'
import { Button } from '@/components/ui/Button'
import { Box } from '@/components/ui/layout'
import { startRelease, watchForRelease } from './releases'

/** Only the user knows when nothing half-typed or half-recorded would be lost to a reload. */
export function NewRelease(): ReactNode {
  const [waiting, setWaiting] = useState(false)
  useEffect(() => watchForRelease(() => setWaiting(true)), [])
  if (!waiting) return null
  return (
    <Box pt={8}>
      <Banner icon="download" title="A new version is ready">
        <Button small label="Reload" onPress={startRelease} />
      </Banner>
    </Box>
  )
}
