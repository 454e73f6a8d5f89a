import { useLocalSearchParams } from 'expo-router'
import { useEffect, useState } from 'react'
import { draftFileUri } from '@/lib/posting/files'
import { type Draft, selectOwnDraft } from '@/state/posting/slice'
import { useAppSelector } from '@/state/store'

/**
 * The draft that this screen's address names, if the signed-in account may edit it. It stays
 * while the screen slides away after Publish or Discard.
 */
export function useDraft(): Draft | undefined {
  const { id } = useLocalSearchParams<{ id: string }>()
  const draft = useAppSelector((state) => selectOwnDraft(state, id))
  const [shown, setShown] = useState<Draft>()
  const editable = draft?.intent === 'edit' ? draft : undefined
  if (editable && editable !== shown) setShown(editable)
  return editable ?? (shown?.id === id ? shown : undefined)
}

/** Undefined while it is looked up, and null if the file is gone. */
export function useDraftUri({ file }: Draft): string | null | undefined {
  const [uri, setUri] = useState<string | null>()
  useEffect(() => {
    draftFileUri(file).then(setUri, () => setUri(null))
  }, [file])
  return uri
}
