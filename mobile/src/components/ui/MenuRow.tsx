import type { ReactNode } from 'react'
import { type Action, useAction } from '@/hooks/useAction'
import { Icon, type IconName } from './Icon'
import { Spinner } from './Spinner'
import { Tap } from './Tap'
import { Text } from './Text'

export type MenuRowProps = {
  label: string
  icon: IconName
  onPress: Action
  /** A word or two on how things stand. */
  status?: string
  danger?: boolean
  chevron?: boolean
  height?: number
}

export function MenuRow(props: MenuRowProps): ReactNode {
  const { label, icon, onPress, status, danger, chevron, height = 52 } = props
  const [run, busy] = useAction(onPress)
  const tone = danger ? 'danger' : 'color'
  return (
    <Tap
      label={status ? `${label} ${status}` : label}
      onPress={run}
      style={{ minHeight: height, paddingHorizontal: 16, gap: 14 }}
    >
      {busy ? <Spinner /> : <Icon name={icon} tone={tone} />}
      <Text flex={1} tone={tone}>
        {label}
      </Text>
      {status && (
        <Text size={13} tone="muted">
          {status}
        </Text>
      )}
      {chevron && <Icon name="chevron-right" tone="muted" />}
    </Tap>
  )
}
