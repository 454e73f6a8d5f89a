import { Button } from '@/components/ui/Button'
import { Box } from '@/components/ui/layout'
import { Text } from '@/components/ui/Text'
import { closeSheet, openSheet } from './sheet'

/** Asks before something that cannot be undone. */
export function confirm(
  question: string,
  consequence: string,
  verb: string,
  act: () => Promise<unknown>,
  look: 'danger' | 'primary' = 'danger'
): void {
  openSheet(
    question,
    <Box px={16} gap={16}>
      <Text tone="muted">{consequence}</Text>
      <Button look={look} label={verb} onPress={() => act().then(closeSheet)} />
    </Box>
  )
}
