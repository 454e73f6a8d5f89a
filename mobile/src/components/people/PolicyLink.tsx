import type { ReactNode } from 'react'
import { Tap } from '@/components/ui/Tap'
import { Text } from '@/components/ui/Text'
import { openPage } from '@/lib/ui/openPage'

const LABELS = { '/guidelines': 'Guidelines', '/privacy': 'Privacy' }

export function PolicyLink({ to }: { to: keyof typeof LABELS }): ReactNode {
  return (
    <Tap role="link" style={{ paddingHorizontal: 8 }} onPress={() => openPage(to)}>
      <Text size={14} bold tone="link">
        {LABELS[to]}
      </Text>
    </Tap>
  )
}
