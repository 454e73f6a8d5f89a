import type { ReactNode } from 'react'
import { Admission } from '@/components/account/Admission'
import { CredentialForm } from '@/components/account/CredentialForm'
import { IssuerButtons } from '@/components/account/IssuerButtons'
import { VisitorScreen } from '@/components/account/VisitorScreen'

export default function Join(): ReactNode {
  return (
    <VisitorScreen title="Create an account">
      <Admission>
        {(newcomer) => (
          <>
            <CredentialForm newcomer={newcomer} />
            <IssuerButtons newcomer={newcomer} />
          </>
        )}
      </Admission>
    </VisitorScreen>
  )
}
