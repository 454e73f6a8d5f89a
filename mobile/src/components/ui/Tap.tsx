import type { ReactNode } from 'react'
import { Pressable, type PressableProps, type ViewStyle } from 'react-native'
import { claimTap } from '@/lib/ui/claimTap'

export type TapProps = Omit<PressableProps, 'style'> & {
  label?: string
  style?: ViewStyle
}

/** Anything that can be pressed: thumb-sized, dimmed while it is, and deaf to a double tap. */
export function Tap({ label, style, disabled, onPress, ...rest }: TapProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={(event) => claimTap(event) && onPress?.(event)}
      style={({ pressed }) => [
        { minWidth: 44, minHeight: 44, flexDirection: 'row', alignItems: 'center' },
        style,
        (pressed || disabled) && { opacity: disabled ? 0.4 : 0.6 },
      ]}
      {...rest}
    />
  )
}
