import type { ReactNode } from 'react'
import { Modal } from 'react-native'
import { Box } from '@/components/ui/layout'
import { COLUMN_WIDTH } from '@/lib/ui/theme'
import { closeSheet } from './sheet'

type Props = { title: string; children: ReactNode }

/** A Modal keeps the keyboard's focus inside the sheet, and closes on Escape. */
export function SheetFrame({ title, children }: Props): ReactNode {
  return (
    <Modal transparent aria-label={title} onRequestClose={closeSheet}>
      <Box
        flex={1}
        w="100%"
        maxW={COLUMN_WIDTH}
        self="center"
        boxShadow="0 0 0 100vmax rgba(0,0,0,0.5)"
      >
        {children}
      </Box>
    </Modal>
  )
}
