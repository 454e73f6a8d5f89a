import type { Moment } from '@moments/core'
import type { ReactElement, ReactNode } from 'react'
import { Box } from '@/components/ui/layout'
import { PagedList, type PagedListProps } from '@/components/ui/PagedList'
import { MomentTile } from './MomentTile'

const tile = (moment: Moment): ReactElement => (
  <Box p={1}>
    <MomentTile moment={moment} />
  </Box>
)

export function MomentGrid(
  props: Omit<PagedListProps<Moment>, 'row' | 'columns'>
): ReactNode {
  return <PagedList columns={3} row={tile} {...props} />
}
