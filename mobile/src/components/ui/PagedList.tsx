import { FlashList } from '@shopify/flash-list'
import type { ReactElement, ReactNode } from 'react'
import { ListCell } from './ListCell'
import { LoadState, type QueryState } from './LoadState'

export type PagedListProps<Item> = {
  query: QueryState & { hasNextPage: boolean; fetchNextPage: () => unknown }
  items: Item[]
  row: (item: Item) => ReactElement
  empty: ReactNode
  header?: ReactElement
  columns?: number
}

export function PagedList<Item extends { id: string }>(
  props: PagedListProps<Item>
): ReactNode {
  const { query, items, row, empty, header, columns } = props
  return (
    <FlashList
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => row(item)}
      CellRendererComponent={ListCell}
      numColumns={columns}
      onEndReached={() => query.hasNextPage && query.fetchNextPage()}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListFooterComponent={
        <LoadState query={query}>{items.length === 0 && empty}</LoadState>
      }
    />
  )
}
