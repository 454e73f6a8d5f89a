import { type ReactNode, useState } from 'react'
import { RecoveryCode } from '@/components/account/RecoveryCode'
import { RecoveryCodeForm } from '@/components/account/RecoveryCodeForm'
import { Screen, ScrollBody } from '@/components/ui/Screen'

export default function MakeRecoveryCode(): ReactNode {
  const [code, setCode] = useState<string>()
  return (
    <Screen title="Recovery code">
      <ScrollBody>
        {code ? <RecoveryCode code={code} /> : <RecoveryCodeForm onNewCode={setCode} />}
      </ScrollBody>
    </Screen>
  )
}
