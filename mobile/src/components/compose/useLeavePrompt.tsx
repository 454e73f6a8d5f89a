import { useNavigation } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { useRef } from 'react'
import { SheetRow } from '@/components/sheets/SheetRow'
import { closeSheet, openSheet } from '@/components/sheets/sheet'
import { goBack, goHome } from '@/lib/ui/navigation'
import { throwAwayDraft } from '@/state/posting/publish'
import { useAppDispatch } from '@/state/store'

/** Android's Back and iOS's swipe. */
const GOING_BACK = ['GO_BACK', 'POP']

/** Asks what to do with a draft before going back from it. Gives the function that asks. */
export function useLeavePrompt(id: string): () => void {
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const answered = useRef(false)

  function leave(keep: boolean): void {
    answered.current = true
    closeSheet()
    if (keep) goHome()
    else {
      goBack()
      void dispatch(throwAwayDraft(id))
    }
  }
  const ask = (): void =>
    openSheet(
      'Leave without publishing?',
      <>
        <SheetRow label="Keep as a draft" icon="edit-3" onPress={() => leave(true)} />
        <SheetRow danger label="Discard" icon="trash-2" onPress={() => leave(false)} />
      </>
    )

  usePreventRemove(true, ({ data: { action } }) => {
    if (GOING_BACK.includes(action.type) && !answered.current) ask()
    else navigation.dispatch(action)
  })
  return ask
}
