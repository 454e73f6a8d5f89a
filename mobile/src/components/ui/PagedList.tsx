import { FlashList } from '@shopify/flash-list'
import type { ReactElement, ReactNode } from 'react'
import type { Paged } from '@/hooks/useServerData'
import { ListCell } from './ListCell'
import { LoadState } from './LoadState'

type Props<Item> = {
  list: Paged<Item>
  row: (item: Item) => ReactElement
  empty: ReactNode
  header?: ReactElement
  columns?: number
}

export function PagedList<Item extends { id: string }>({
  list,
  row,
  empty,
  header,
  columns,
}: Props<Item>): ReactNode {
  return (
    <FlashList
      data={list.items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => row(item)}
      CellRendererComponent={ListCell}
      numColumns={columns}
      onEndReached={list.loadMore}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListFooterComponent={
        <LoadState {...list}>{list.items.length === 0 && empty}</LoadState>
      }
    />
  )
}
