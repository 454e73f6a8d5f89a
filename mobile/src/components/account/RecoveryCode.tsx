import type { ReactNode } from 'react'
import { Button } from '@/components/ui/Button'
import { Group } from '@/components/ui/layout'
import { Text } from '@/components/ui/Text'
import { Clipboard } from '@/lib/ui/clipboard'
import { goBack } from '@/lib/ui/navigation'
import { showToast } from '@/lib/ui/toast'

export function RecoveryCode({ code }: { code: string }): ReactNode {
  function copy(): void {
    Clipboard.setString(code)
    showToast('Code copied')
  }
  return (
    <>
      <Group py={24} px={12} backgroundColor="surface">
        <Text testID="recovery-code" bold size={20} text="center" userSelect="text">
          {code}
        </Text>
      </Group>
      <Text tone="muted">
        Keep it somewhere safe, away from this phone. It works once, and is not shown
        again. Anyone who has it can take your account.
      </Text>
      <Button look="quiet" icon="copy" label="Copy code" onPress={copy} />
      <Button label="I have saved it" onPress={goBack} />
    </>
  )
}
