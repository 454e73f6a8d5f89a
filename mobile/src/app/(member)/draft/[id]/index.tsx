import type { ReactNode } from 'react'
import { Compose } from '@/components/compose/Compose'
import { DeadEnd } from '@/components/shell/DeadEnd'
import { useDraft } from '@/hooks/useDraft'

export default function ComposeDraft(): ReactNode {
  const draft = useDraft()
  return draft ? <Compose draft={draft} /> : <DeadEnd />
}
