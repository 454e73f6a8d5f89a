import type { Moment } from '@moments/core'
import type { ReactNode } from 'react'
import { Icon } from '@/components/ui/Icon'
import { Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/Text'

/** Marks a moment that was posted for friends only. */
export function FriendsMark({ moment }: { moment: Moment }): ReactNode {
  return (
    moment.audience === 'friends' && (
      <Row accessible role="img" aria-label="For friends only" gap={4}>
        <Icon name="users" size={13} tone="muted" />
        <Text size={13} tone="muted">
          Friends
        </Text>
      </Row>
    )
  )
}
