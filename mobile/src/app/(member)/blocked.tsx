import type { ReactNode } from 'react'
import { PersonRow } from '@/components/people/PersonRow'
import { ReportForm } from '@/components/people/ReportForm'
import { openSheet } from '@/components/sheets/sheet'
import { Button } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'
import { IconButton } from '@/components/ui/IconButton'
import { PagedList } from '@/components/ui/PagedList'
import { Screen } from '@/components/ui/Screen'
import { itemsOf } from '@/state/base/api'
import { peopleApi } from '@/state/people/api'

export default function BlockedUsers(): ReactNode {
  const blocked = peopleApi.useBlockedPeopleInfiniteQuery()
  const [unblock] = peopleApi.useUnblockMutation()
  return (
    <Screen title="Blocked users">
      <PagedList
        query={blocked}
        items={itemsOf(blocked.data)}
        empty={
          <EmptyState
            icon="slash"
            title="You have blocked nobody"
            detail="You can block anyone from the menu beside their name."
          />
        }
        row={(person) => {
          const report = `Report @${person.handle}`
          return (
            <PersonRow person={person}>
              <Button
                small
                look="quiet"
                label="Unblock"
                onPress={() => unblock({ id: person.id }).unwrap()}
              />
              <IconButton
                label={report}
                icon="flag"
                onPress={() => openSheet(report, <ReportForm targetUserId={person.id} />)}
              />
            </PersonRow>
          )
        }}
      />
    </Screen>
  )
}
