import Feather from '@expo/vector-icons/Feather'
import type { ReactNode } from 'react'
import { type Tone, usePalette } from '@/lib/ui/theme'

export type IconName = keyof typeof Feather.glyphMap
type Props = { name: IconName; size?: number; tone?: Tone }

export function Icon({ name, size = 20, tone = 'color' }: Props): ReactNode {
  return <Feather aria-hidden name={name} size={size} color={usePalette()[tone]} />
}
