import type { ReactNode } from 'react'
import { type Action, useAction } from '@/hooks/useAction'
import { usePalette } from '@/lib/ui/theme'
import { Icon, type IconName } from './Icon'
import { Spinner } from './Spinner'
import { Tap } from './Tap'
import { Text } from './Text'

const LOOKS = {
  primary: { fill: 'link', ink: 'background' },
  quiet: { fill: 'raised', ink: 'color' },
  danger: { fill: 'danger', ink: 'background' },
} as const

type Props = {
  label: string
  onPress: Action
  look?: keyof typeof LOOKS
  icon?: IconName
  small?: boolean
  disabled?: boolean
}

export function Button(props: Props): ReactNode {
  const { label, onPress, look = 'primary', icon, small, disabled } = props
  const [run, busy] = useAction(onPress)
  const { fill, ink } = LOOKS[look]
  return (
    <Tap
      label={label}
      onPress={run}
      disabled={disabled}
      aria-busy={busy}
      style={{
        minHeight: small ? 44 : 52,
        paddingHorizontal: small ? 14 : 20,
        paddingVertical: 4,
        gap: 8,
        borderRadius: 14,
        justifyContent: 'center',
        backgroundColor: usePalette()[fill],
      }}
    >
      {busy ? <Spinner tone={ink} /> : icon && <Icon name={icon} size={18} tone={ink} />}
      <Text bold size={small ? 14 : 16} tone={ink} shrink={1} text="center">
        {label}
      </Text>
    </Tap>
  )
}
