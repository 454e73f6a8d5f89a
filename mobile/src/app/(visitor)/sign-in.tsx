import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { CredentialForm } from '@/components/account/CredentialForm'
import { VisitorScreen } from '@/components/account/VisitorScreen'
import { Button } from '@/components/ui/Button'

export default function SignIn(): ReactNode {
  return (
    <VisitorScreen title="Sign in">
      <CredentialForm />
      <Button
        look="quiet"
        label="Forgot password?"
        onPress={() => router.replace('/recover')}
      />
    </VisitorScreen>
  )
}
