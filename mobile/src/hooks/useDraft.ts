import { useLocalSearchParams } from 'expo-router'
import { useEffect, useState } from 'react'
import { draftFileUri } from '@/lib/posting/files'
import { showErrorToast } from '@/lib/ui/toast'
import type { Draft } from '@/state/posting/slice'
import { useAppSelector } from '@/state/store'
import { useIsMe } from './useAccount'

/** The draft that this screen's address names, if it belongs to the signed-in account. */
export function useDraft(): Draft | undefined {
  const { id } = useLocalSearchParams<{ id: string }>()
  const draft = useAppSelector((state) => state.drafts.byId[id])
  return useIsMe(draft?.ownerId) ? draft : undefined
}

export function useDraftUri({ file }: Draft): string | undefined {
  const [uri, setUri] = useState<string>()
  useEffect(() => {
    draftFileUri(file).then(setUri, showErrorToast)
  }, [file])
  return uri
}
