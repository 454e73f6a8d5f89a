import type { ReactNode } from 'react'
import { Centre } from '@/components/ui/layout'
import { Text } from '@/components/ui/Text'

export function Badge({ count }: { count?: number | null }): ReactNode {
  if (!count) return null
  return (
    <Centre
      accessible
      role="img"
      aria-label={`${count} waiting`}
      minW={20}
      minH={20}
      px={5}
      rounded={20}
      backgroundColor="danger"
    >
      <Text bold size={12} tone="background">
        {count > 99 ? '99+' : count}
      </Text>
    </Centre>
  )
}
