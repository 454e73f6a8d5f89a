import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet'
import { Fragment, type ReactNode, useEffect, useState } from 'react'
import { View } from 'react-native'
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

function OpenSheet({ sheet }: { sheet: Sheet }): ReactNode {
  const insets = useSafeAreaInsets()
  const { surface } = usePalette()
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

/** Android has no modal views, so what lies behind a sheet is hidden from screen readers. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const [sheet, setSheet] = useState<Sheet | null>(null)
  useEffect(() => sheetChanges.on(setSheet), [])
  return (
    <>
      <View collapsable={false} aria-hidden={sheet !== null} style={{ flex: 1 }}>
        {children}
      </View>
      {sheet && <OpenSheet sheet={sheet} />}
    </>
  )
}
