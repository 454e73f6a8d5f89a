import type { ReactNode } from 'react'
import { OwnReportRow } from '@/components/people/OwnReportRow'
import { PolicyLink } from '@/components/people/PolicyLink'
import { EmptyState } from '@/components/ui/EmptyState'
import { PagedList } from '@/components/ui/PagedList'
import { Screen } from '@/components/ui/Screen'
import { itemsOf } from '@/state/base/api'
import { peopleApi } from '@/state/people/api'

export default function OwnReports(): ReactNode {
  const query = peopleApi.useOwnReportsInfiniteQuery()
  return (
    <Screen title="Your reports" action={<PolicyLink to="/guidelines" />}>
      <PagedList
        query={query}
        items={itemsOf(query.data)}
        row={(report) => <OwnReportRow report={report} />}
        empty={
          <EmptyState
            icon="flag"
            title="You have reported nothing"
            detail="Report a person or a moment from the menu beside it. What a moderator decides shows here."
          />
        }
      />
    </Screen>
  )
}
