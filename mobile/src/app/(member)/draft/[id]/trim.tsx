import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { DraftPreview } from '@/components/compose/DraftPreview'
import { Trimmer } from '@/components/compose/Trimmer'
import { NotFoundScreen } from '@/components/shell/NotFoundScreen'
import { Button } from '@/components/ui/Button'
import { Screen, ScrollBody } from '@/components/ui/Screen'
import { useDraft } from '@/hooks/useDraft'
import { draftEdited } from '@/state/posting/slice'
import { useAppDispatch } from '@/state/store'

export default function TrimDraft(): ReactNode {
  const dispatch = useAppDispatch()
  const draft = useDraft()
  if (!draft?.trim || !draft.seconds) return <NotFoundScreen />
  const { id } = draft
  return (
    <Screen
      title="Trim"
      action={
        <Button small label="Next" onPress={() => router.replace(`/draft/${id}`)} />
      }
    >
      <ScrollBody>
        <DraftPreview draft={draft} />
        <Trimmer
          trim={draft.trim}
          length={draft.seconds}
          onChange={(trim) => dispatch(draftEdited({ id, trim }))}
        />
      </ScrollBody>
    </Screen>
  )
}
