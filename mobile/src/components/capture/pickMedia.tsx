import type { MomentKind } from '@moments/core'
import { openSheet } from '@/components/sheets/sheet'
import { Box } from '@/components/ui/layout'
import { Text } from '@/components/ui/Text'
import type { Captured } from '@/lib/posting/captured'
import { pickFromLibrary } from '@/lib/posting/library'
import { SettingsLink } from './SettingsLink'

/** Opens the library, or explains why it cannot. Gives null if nothing was picked. */
export async function pickMedia(kinds: MomentKind[]): Promise<Captured | null> {
  const picked = await pickFromLibrary(kinds)
  if (picked === 'denied') {
    openSheet(
      'Library access is off',
      <Box px={16} gap={16}>
        <Text tone="muted">
          Moments needs it to let you pick a photo or video. It sends only what you pick.
        </Text>
        <SettingsLink />
      </Box>
    )
  }
  return typeof picked === 'string' ? null : picked
}
