import type { Moment } from '@moments/core'
import type { ReactNode } from 'react'
import { openSheet } from '@/components/sheets/sheet'
import { IconButton } from '@/components/ui/IconButton'
import { MomentMenu } from './MomentMenu'

export const titleOf = ({ owner }: Moment): string => `Moment by @${owner.handle}`

export function MoreButton({ moment }: { moment: Moment }): ReactNode {
  return (
    <IconButton
      label="More"
      icon="more-horizontal"
      onPress={() => openSheet(titleOf(moment), <MomentMenu moment={moment} />)}
    />
  )
}
