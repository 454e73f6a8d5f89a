import type { ReactNode } from 'react'
import { Caption } from '@/components/media/Caption'
import { Centre, Layer } from '@/components/ui/layout'
import { ThemeBadge } from '@/components/ui/ThemeBadge'
import { useOpenTheme } from '@/hooks/useAccount'
import { cardRatio } from '@/lib/moments/cardRatio'
import type { Draft } from '@/state/posting/slice'

type Props = { draft: Draft; children: ReactNode }

/** The crop, the text and the badge that a draft will have in the feed. */
export function DraftFrame({ draft, children }: Props): ReactNode {
  const theme = useOpenTheme()
  const { width = null, height = null } = draft.size ?? {}
  return (
    <Centre
      testID="draft-frame"
      style={{ aspectRatio: cardRatio(width, height) }}
      overflow="hidden"
      backgroundColor="raised"
    >
      {children}
      <Layer pointerEvents="none">
        <Caption overlayText={draft.overlayText.trim()} mentioned={draft.mentioned} />
        {theme?.id === draft.themeId && <ThemeBadge prompt={theme.prompt} />}
      </Layer>
    </Centre>
  )
}
