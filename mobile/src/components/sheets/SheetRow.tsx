import type { ReactNode } from 'react'
import { MenuRow, type MenuRowProps } from '@/components/ui/MenuRow'

export function SheetRow(props: MenuRowProps): ReactNode {
  return <MenuRow height={64} {...props} />
}
