import type { ReactNode } from 'react'
import { Text } from '@/components/ui/Text'

/** A page cannot open the browser's settings, so it says where they are. */
export function SettingsLink(): ReactNode {
  return (
    <Text size={14} text="center">
      Allow it in this site's settings, beside the address bar, then reload.
    </Text>
  )
}
