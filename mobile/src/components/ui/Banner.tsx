import type { ReactNode } from 'react'
import type { Tone } from '@/lib/ui/theme'
import { Icon, type IconName } from './Icon'
import { Box, Row } from './layout'
import { Text } from './Text'

type Props = {
  icon: IconName
  title: string
  detail?: string
  tone?: Tone
  children?: ReactNode
}

export function Banner(props: Props): ReactNode {
  const { icon, title, detail, tone = 'color', children } = props
  return (
    <Row
      role="status"
      mx={12}
      mb={8}
      pl={14}
      pr={8}
      py={8}
      gap={12}
      rounded={18}
      backgroundColor="surface"
    >
      <Icon name={icon} tone={tone} />
      <Box flex={1}>
        <Text size={14} bold>
          {title}
        </Text>
        {detail && (
          <Text size={13} tone="muted">
            {detail}
          </Text>
        )}
      </Box>
      {children}
    </Row>
  )
}
