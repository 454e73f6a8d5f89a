import type { Page, ReplyOf, RouteName } from '@moments/core'
import { useMemo } from 'react'
import type { Args } from '@/lib/http'
import { api, type Failure } from '@/state/api'

type Lookup<Name extends RouteName> = Pick<Args<Name>, 'id' | 'query'>
export type Loading = { failure?: Failure; loading: boolean; retry: () => void }

export function useReply<Name extends RouteName>(
  route: Name,
  args?: Lookup<Name>
): Loading & { reply?: ReplyOf<Name> } {
  const { currentData, error, isFetching, refetch } = api.useOneQuery({ route, ...args })
  return {
    reply: currentData as ReplyOf<Name>,
    failure: error as Failure,
    loading: isFetching && !currentData,
    retry: refetch,
  }
}

type ItemOf<Name extends RouteName> =
  ReplyOf<Name> extends Page<infer Item> ? Item : never
export type Paged<Item> = Loading & {
  items: Item[]
  hasMore: boolean
  loadMore: () => void
}

export function usePages<Name extends RouteName>(
  route: Name,
  args?: Lookup<Name>
): Paged<ItemOf<Name>> & { firstPage?: ReplyOf<Name> } {
  const query = api.usePagesInfiniteQuery({ route, ...args })
  const pages = query.currentData?.pages
  const items = useMemo(
    () => (pages ?? []).flatMap((page) => page.items as ItemOf<Name>[]),
    [pages]
  )
  return {
    items,
    firstPage: pages?.[0] as ReplyOf<Name>,
    failure: query.error as Failure,
    loading: (query.isFetching && !pages) || query.isFetchingNextPage,
    retry: query.refetch,
    hasMore: query.hasNextPage,
    loadMore: () => query.hasNextPage && query.fetchNextPage(),
  }
}
