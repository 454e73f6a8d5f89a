import type { ReactNode } from 'react'
import { PersonRow } from '@/components/people/PersonRow'
import { ReportForm } from '@/components/people/ReportForm'
import { openSheet } from '@/components/sheets/sheet'
import { Button } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'
import { IconButton } from '@/components/ui/IconButton'
import { PagedList } from '@/components/ui/PagedList'
import { Screen } from '@/components/ui/Screen'
import { usePages } from '@/hooks/useServerData'
import { changePeople } from '@/state/changes'
import { useAppDispatch } from '@/state/store'

export default function BlockedUsers(): ReactNode {
  const dispatch = useAppDispatch()
  return (
    <Screen title="Blocked users">
      <PagedList
        list={usePages('GET /blocks')}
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
                onPress={() =>
                  dispatch(changePeople('DELETE /blocks/:id', { id: person.id }))
                }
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
