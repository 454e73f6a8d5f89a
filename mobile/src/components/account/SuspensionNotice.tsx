import { type ReactNode, useEffect, useState } from 'react'
import { PolicyLink } from '@/components/people/PolicyLink'
import { Banner } from '@/components/ui/Banner'
import { Box } from '@/components/ui/layout'
import { tokenRefused } from '@/lib/server/http'

let unread: string | undefined
tokenRefused.on((error) => {
  if (error?.code === 'suspended') unread = error.message
})

/** Tells someone whose open app was cut off why. It shows once, and is not stored. */
export function SuspensionNotice(): ReactNode {
  const [message] = useState(unread)
  useEffect(() => {
    unread = undefined
  }, [])
  if (!message) return null
  return (
    <Box mx={-12} mt={8}>
      <Banner icon="slash" tone="danger" title="You were signed out" detail={message} />
      <Box self="center">
        <PolicyLink to="/guidelines" />
      </Box>
    </Box>
  )
}
