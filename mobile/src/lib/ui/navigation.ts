import { momentPath, type Notice } from '@moments/core'
import { router } from 'expo-router'

/** A screen opened from a link has nothing behind it, so it leads home. */
export function goBack(): void {
  if (router.canGoBack()) router.back()
  else router.replace('/')
}

export const goHome = (): void => router.dismissTo('/')
export const openMoment = (id: string): void => router.push(momentPath(id))
export const openPerson = (id: string): void => router.push(`/u/${id}`)
export const answerTheme = (): void => router.navigate('/camera?theme=1')

export function openNotice({ momentId }: Notice): void {
  if (momentId) openMoment(momentId)
  else answerTheme()
}
