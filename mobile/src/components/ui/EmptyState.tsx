import type { ReactNode } from 'react'
import { Icon, type IconName } from './Icon'
import { Centre } from './layout'
import { Heading, Text } from './Text'

type Props = {
  icon?: IconName
  drawing?: ReactNode
  title: string
  detail?: string
  children?: ReactNode
}

export function EmptyState({ icon, drawing, title, detail, children }: Props): ReactNode {
  return (
    <Centre px={24} py={40} gap={12}>
      {icon ? <Icon name={icon} size={40} tone="muted" /> : drawing}
      <Heading aria-level={2} size={drawing ? 24 : 18} text="center">
        {title}
      </Heading>
      {detail && (
        <Text tone="muted" text="center" mb={8}>
          {detail}
        </Text>
      )}
      {children}
    </Centre>
  )
}
