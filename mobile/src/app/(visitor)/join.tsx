import type { ReactNode } from 'react'
import { Admission } from '@/components/account/Admission'
import { CredentialForm } from '@/components/account/CredentialForm'
import { IssuerButtons } from '@/components/account/IssuerButtons'
import { VisitorScreen } from '@/components/account/VisitorScreen'
import { PolicyLink } from '@/components/people/PolicyLink'
import { Row } from '@/components/ui/layout'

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
      <Row justify="center" columnGap={24} flexWrap="wrap">
        <PolicyLink to="/guidelines" />
        <PolicyLink to="/privacy" />
      </Row>
    </VisitorScreen>
  )
}
