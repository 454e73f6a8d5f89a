import type { ReactNode } from 'react'
import { ActivityIndicator } from 'react-native'
import { type Tone, usePalette } from '@/lib/ui/theme'

export function Spinner({ tone = 'muted' }: { tone?: Tone }): ReactNode {
  return <ActivityIndicator aria-label="Loading" color={usePalette()[tone]} />
}
