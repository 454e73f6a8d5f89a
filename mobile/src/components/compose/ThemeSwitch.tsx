import type { ReactNode } from 'react'
import { SwitchRow } from '@/components/ui/SwitchRow'
import { useOpenTheme } from '@/hooks/useAccount'

type Props = { value: boolean; onChange: (themeId: string | null) => void }

export function ThemeSwitch({ value, onChange }: Props): ReactNode {
  const theme = useOpenTheme()
  return (
    theme && (
      <SwitchRow
        label="Answer today's theme"
        detail={theme.prompt}
        value={value}
        onChange={(on) => onChange(on ? theme.id : null)}
      />
    )
  )
}
