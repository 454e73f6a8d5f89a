import type { Person } from '@moments/core'
import type { ReactNode } from 'react'
import { Box, Row } from '@/components/ui/layout'
import { Tap } from '@/components/ui/Tap'
import { Text } from '@/components/ui/Text'
import { openPerson } from '@/lib/ui/navigation'
import { Avatar } from './Avatar'

/** `person` is null for someone who is blocked or gone. `detail` replaces their name. */
type Props = {
  person: Person | null
  detail?: string
  onPress?: () => void
  children?: ReactNode
}

export function PersonRow({ person, detail, onPress, children }: Props): ReactNode {
  const identity = (
    <Row flex={1} gap={12}>
      <Avatar person={person} size={45} />
      <Box flex={1}>
        <Text bold oneLine>
          {person?.handle ?? 'Someone'}
        </Text>
        {person && (
          <Text size={13} tone="muted" oneLine>
            {detail ?? person.displayName}
          </Text>
        )}
      </Box>
    </Row>
  )
  return (
    <Row pl={16} pr={8} py={8} gap={8}>
      {person ? (
        <Tap
          role="link"
          style={{ flex: 1 }}
          onPress={onPress ?? (() => openPerson(person.id))}
        >
          {identity}
        </Tap>
      ) : (
        identity
      )}
      {children}
    </Row>
  )
}
