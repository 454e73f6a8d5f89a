import { useIsFocused } from 'expo-router'
import { useAppSelector } from '@/state/store'

/** Whether this screen is the one that the user is looking at. */
export function useIsScreenActive(): boolean {
  const foreground = useAppSelector((state) => state.device.foreground)
  return useIsFocused() && foreground
}
