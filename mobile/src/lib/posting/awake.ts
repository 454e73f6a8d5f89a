import { nanoid } from '@reduxjs/toolkit'
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'

/** Keeps the screen on during some work. A browser may refuse, which changes nothing else. */
export async function whileAwake<Result>(work: () => Promise<Result>): Promise<Result> {
  const tag = nanoid()
  const granted = activateKeepAwakeAsync(tag).catch(() => {})
  return work().finally(
    () => void granted.then(() => deactivateKeepAwake(tag)).catch(() => {})
  )
}
