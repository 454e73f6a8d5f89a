import type { ReactNode } from 'react'
import { CredentialForm } from '@/components/account/CredentialForm'
import { Screen, ScrollBody } from '@/components/ui/Screen'

export default function SignIn(): ReactNode {
  return (
    <Screen title="Sign in">
      <ScrollBody>
        <CredentialForm />
      </ScrollBody>
    </Screen>
  )
}
