import type { ReactNode } from 'react'
import { Icon } from '@/components/ui/Icon'
import { Centre } from '@/components/ui/layout'
import { Heading, Text } from '@/components/ui/Text'

/** Where friends end and everyone else begins. */
export function OthersMark(): ReactNode {
  return (
    <Centre px={24} pt={20} pb={24} gap={2} backgroundColor="surface">
      <Icon name="check-circle" size={28} tone="link" />
      <Heading aria-level={2} size={16} mt={6} text="center">
        That's all from your friends
      </Heading>
      <Text size={13} tone="muted" text="center">
        Below are moments from everyone else
      </Text>
    </Centre>
  )
}
