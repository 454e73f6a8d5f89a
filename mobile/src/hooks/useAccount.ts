import type { User } from '@moments/core'
import { useAppSelector } from '@/state/store'
import { useServerTime } from './useServerTime'

export function useMe(): User | null {
  return useAppSelector((state) => state.account.user)
}

export function useIsMe(userId: string | undefined): boolean {
  return useAppSelector((state) => state.account.user?.id === userId)
}

/** Today's theme, from its reveal until midnight. */
export function useOpenTheme(): { id: string; prompt: string } | null {
  const theme = useAppSelector((state) => state.account.theme)
  const isToday = useServerTime((now) => theme !== null && now < Date.parse(theme.endsAt))
  return isToday && theme?.prompt ? { id: theme.id, prompt: theme.prompt } : null
}
