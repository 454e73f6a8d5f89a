import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { Screen, ScrollBody } from '@/components/ui/Screen'

/** Not by way of the feed, which would forget the visitor's link. */
export const backToWelcome = (): void => router.dismissTo('/welcome')

export function VisitorScreen({
  title,
  children,
}: {
  title: string
  children: ReactNode
}): ReactNode {
  return (
    <Screen title={title} onBack={backToWelcome}>
      <ScrollBody>{children}</ScrollBody>
    </Screen>
  )
}
