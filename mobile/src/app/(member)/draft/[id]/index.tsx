import type { ReactNode } from 'react'
import { Compose } from '@/components/compose/Compose'
import { NotFoundScreen } from '@/components/shell/NotFoundScreen'
import { useDraft } from '@/hooks/useDraft'

export default function ComposeDraft(): ReactNode {
  const draft = useDraft()
  return draft ? <Compose draft={draft} /> : <NotFoundScreen />
}
