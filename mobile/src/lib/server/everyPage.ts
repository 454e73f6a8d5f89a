import type { Page } from '@moments/core'

export async function everyPage<Item>(
  fetchPage: (cursor: string) => Promise<Page<Item>>
): Promise<Item[]> {
  const items: Item[] = []
  for (let cursor: string | null = ''; cursor !== null; ) {
    const page: Page<Item> = await fetchPage(cursor)
    items.push(...page.items)
    cursor = page.nextCursor
  }
  return items
}
