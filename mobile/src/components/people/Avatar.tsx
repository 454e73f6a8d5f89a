import type { Person } from '@moments/core'
import type { ReactNode } from 'react'
import { Icon } from '@/components/ui/Icon'
import { Centre } from '@/components/ui/layout'
import { Picture } from '@/components/ui/Picture'
import { Text } from '@/components/ui/Text'
import { avatarColour } from '@/lib/ui/theme'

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
      backgroundColor={person ? avatarColour(person.handle) : 'surface'}
    >
      {initials ? (
        <Text bold size={Math.round(size * 0.38)} tone="snow">
          {initials}
        </Text>
      ) : (
        <Icon name="user" size={size / 2} tone="muted" />
      )}
      {person?.avatarKey && <Picture mediaKey={person.avatarKey} />}
    </Centre>
  )
}
