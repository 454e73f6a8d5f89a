import type { ReactNode } from 'react'
import { Icon } from './Icon'
import { Pill } from './layout'
import { Text } from './Text'

/** Lies over the top left corner of a moment that answers a theme. */
export function ThemeBadge({ prompt }: { prompt: string }): ReactNode {
  return (
    <Pill position="absolute" t={12} l={12} maxW="65%" pointerEvents="none">
      <Icon name="sun" size={14} tone="amber" />
      <Text bold size={13} tone="snow" shrink={1} oneLine>
        {prompt}
      </Text>
    </Pill>
  )
}
