import type { Acquaintance } from '@moments/core'
import type { ReactNode } from 'react'
import { Row } from '@/components/ui/layout'
import { FriendActions } from './FriendActions'
import { PersonMenuButton } from './PersonMenuButton'
import { PersonRow } from './PersonRow'

type Props = { person: Acquaintance; detail?: string }

export function AcquaintanceRow({ person, detail }: Props): ReactNode {
  const actions = <FriendActions person={person} />
  // A request's buttons would leave no room for the handle, so they get a line of their own.
  return (
    <>
      <PersonRow person={person} detail={detail}>
        {!person.requestId && actions}
        <PersonMenuButton person={person} />
      </PersonRow>
      {person.requestId && (
        <Row pl={73} pb={8}>
          {actions}
        </Row>
      )}
    </>
  )
}
