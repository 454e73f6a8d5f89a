import type { ReactNode } from 'react'
import { RecoveryForm } from '@/components/account/RecoveryForm'
import { VisitorScreen } from '@/components/account/VisitorScreen'

export default function Recover(): ReactNode {
  return (
    <VisitorScreen title="Forgot password">
      <RecoveryForm />
    </VisitorScreen>
  )
}
