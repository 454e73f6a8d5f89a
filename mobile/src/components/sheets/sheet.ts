import type { ReactNode } from 'react'
import { createSignal } from '@/lib/util/signal'

export type Sheet = { title: string; content: ReactNode }

export const sheetChanges = createSignal<Sheet | null>()

/** There is one sheet. Opening another replaces what it shows. */
export const openSheet = (title: string, content: ReactNode): void =>
  sheetChanges.emit({ title, content })
export const closeSheet = (): void => sheetChanges.emit(null)
