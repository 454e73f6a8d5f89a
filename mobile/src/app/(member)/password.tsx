import { type ReactNode, useState } from 'react'
import { PasswordChangeForm } from '@/components/account/PasswordChangeForm'
import { RecoveryCode } from '@/components/account/RecoveryCode'
import { Screen, ScrollBody } from '@/components/ui/Screen'
import { Text } from '@/components/ui/Text'

export default function ChangePassword(): ReactNode {
  const [code, setCode] = useState<string>()
  return (
    <Screen title="Change password">
      <ScrollBody>
        {code ? (
          <>
            <Text>
              Your old recovery code went with the old password. Here is a new one.
            </Text>
            <RecoveryCode code={code} />
          </>
        ) : (
          <PasswordChangeForm onNewCode={setCode} />
        )}
      </ScrollBody>
    </Screen>
  )
}
