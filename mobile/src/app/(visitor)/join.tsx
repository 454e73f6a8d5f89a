import { isOldEnough, MIN_AGE } from '@moments/core'
import { type ReactNode, useState } from 'react'
import { BirthDateForm } from '@/components/account/BirthDateForm'
import { CredentialForm } from '@/components/account/CredentialForm'
import { IssuerButtons } from '@/components/account/IssuerButtons'
import { EmptyState } from '@/components/ui/EmptyState'
import { LoadState } from '@/components/ui/LoadState'
import { Screen, ScrollBody } from '@/components/ui/Screen'
import { accountApi } from '@/state/account/api'

/** The birth date comes first, so a child is never asked for anything else. */
function Steps(): ReactNode {
  const server = accountApi.useServerInfoQuery()
  const [birthDate, setBirthDate] = useState<string>()
  const today = server.data?.today
  if (!today) return <LoadState query={server} />
  if (!birthDate) return <BirthDateForm today={today} onDone={setBirthDate} />
  if (!isOldEnough(birthDate, today)) {
    return (
      <EmptyState
        icon="slash"
        title={`Moments is for people aged ${MIN_AGE} and older`}
        detail="No account was created."
      />
    )
  }
  return (
    <>
      <CredentialForm birthDate={birthDate} />
      <IssuerButtons birthDate={birthDate} />
    </>
  )
}

export default function Join(): ReactNode {
  return (
    <Screen title="Create an account">
      <ScrollBody>
        <Steps />
      </ScrollBody>
    </Screen>
  )
}
