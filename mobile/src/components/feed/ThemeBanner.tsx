import type { ReactNode } from 'react'
import { Banner } from '@/components/ui/Banner'
import { Button } from '@/components/ui/Button'
import { useOpenTheme } from '@/hooks/useAccount'
import { answerTheme } from '@/lib/ui/navigation'

export function ThemeBanner(): ReactNode {
  const theme = useOpenTheme()
  return (
    theme && (
      <Banner icon="sun" tone="link" title={theme.prompt} detail="Today's theme">
        <Button small label="Answer" onPress={answerTheme} />
      </Banner>
    )
  )
}
