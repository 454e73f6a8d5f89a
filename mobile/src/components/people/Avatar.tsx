import type { Person } from '@moments/core'
import type { ReactNode } from 'react'
import { Icon } from '@/components/ui/Icon'
import { Centre } from '@/components/ui/layout'
import { Picture } from '@/components/ui/Picture'
import { Text } from '@/components/ui/Text'

type Props = { person: Pick<Person, 'handle' | 'avatarKey'> | null; size: number }

export function Avatar({ person, size }: Props): ReactNode {
  const initials = person?.handle
    .split('_')
    .map((word) => word.charAt(0))
    .join('')
    .slice(0, 2)
    .toUpperCase()
  return (
    <Centre
      aria-hidden
      w={size}
      h={size}
      rounded={size}
      overflow="hidden"
      borderWidth={1}
      borderColor="line"
      backgroundColor="surface"
    >
      {initials ? (
        <Text bold size={Math.round(size / 3)} tone="muted">
          {initials}
        </Text>
      ) : (
        <Icon name="user" size={size / 2} tone="muted" />
      )}
      {person?.avatarKey && <Picture mediaKey={person.avatarKey} />}
    </Centre>
  )
}
