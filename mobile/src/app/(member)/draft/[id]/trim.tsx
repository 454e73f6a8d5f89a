import type { ReactNode } from 'react'
import { canTrim } from '@/components/compose/moveTrim'
import { TrimScreen } from '@/components/compose/TrimScreen'
import { NotFoundScreen } from '@/components/shell/NotFoundScreen'
import { useDraft } from '@/hooks/useDraft'

export default function TrimDraft(): ReactNode {
  const draft = useDraft()
  return draft && canTrim(draft) ? <TrimScreen draft={draft} /> : <NotFoundScreen />
}
