import { Stack, useIsFocused } from 'expo-router'
import type { ReactElement, ReactNode } from 'react'

function HiddenWhenCovered({ children }: { children: ReactNode }): ReactNode {
  const visibility = useIsFocused() ? 'visible' : 'hidden'
  return (
    <div
      style={{
        display: 'flex',
        flex: 1,
        flexDirection: 'column',
        minHeight: 0,
        visibility,
      }}
    >
      {children}
    </div>
  )
}

const layOut = ({ children }: { children: ReactNode }): ReactElement => (
  <HiddenWhenCovered>{children}</HiddenWhenCovered>
)

/**
 * The router takes a covered screen out of the page's layout, so its lists measure nothing and
 * lose their place. It leaves one beneath a transparent screen alone, and that is hidden here.
 */
export function RouteStack(): ReactNode {
  return (
    <Stack
      screenOptions={{ headerShown: false, presentation: 'transparentModal' }}
      screenLayout={layOut}
    />
  )
}
