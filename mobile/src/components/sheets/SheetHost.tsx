import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet'
import { Fragment, type ReactNode, useEffect, useState } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Box } from '@/components/ui/layout'
import { Heading } from '@/components/ui/Text'
import { usePalette } from '@/lib/ui/theme'
import { SheetFrame } from './SheetFrame'
import { SheetRow } from './SheetRow'
import { closeSheet, type Sheet, sheetChanges } from './sheet'

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Close"
    />
  )
}

export function SheetHost(): ReactNode {
  const [sheet, setSheet] = useState<Sheet | null>(null)
  const insets = useSafeAreaInsets()
  const { surface } = usePalette()
  useEffect(() => sheetChanges.on(setSheet), [])
  if (!sheet) return null
  return (
    <SheetFrame title={sheet.title}>
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        onClose={closeSheet}
        topInset={insets.top}
        keyboardBlurBehavior="restore"
        backdropComponent={Backdrop}
        backgroundComponent={null}
        handleComponent={null}
        style={{
          backgroundColor: surface,
          borderTopLeftRadius: 20,
          borderTopRightRadius: 20,
        }}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <Box px={8} pb={insets.bottom + 8}>
            <Box self="center" w={36} h={4} my={10} rounded={2} backgroundColor="line" />
            <Heading aria-level={2} px={16} py={8}>
              {sheet.title}
            </Heading>
            <Fragment key={sheet.title}>{sheet.content}</Fragment>
            <SheetRow label="Cancel" icon="x" onPress={closeSheet} />
          </Box>
        </BottomSheetScrollView>
      </BottomSheet>
    </SheetFrame>
  )
}
