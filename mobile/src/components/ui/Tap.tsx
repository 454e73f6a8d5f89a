import type { ReactNode } from 'react'
import { Pressable, type PressableProps, type ViewStyle } from 'react-native'

export type TapProps = Omit<PressableProps, 'style'> & {
  label?: string
  style?: ViewStyle
}

/** Anything that can be pressed: large enough for a thumb, and dimmed while it is. */
export function Tap({ label, style, disabled, ...rest }: TapProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        { minWidth: 44, minHeight: 44, flexDirection: 'row', alignItems: 'center' },
        style,
        (pressed || disabled) && { opacity: disabled ? 0.4 : 0.6 },
      ]}
      {...rest}
    />
  )
}
