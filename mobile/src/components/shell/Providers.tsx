import { TamaguiProvider } from '@tamagui/core'
import type { ReactNode } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Provider } from 'react-redux'
import { PersistGate } from 'redux-persist/integration/react'
import { SheetHost } from '@/components/sheets/SheetHost'
import { Box } from '@/components/ui/layout'
import { COLUMN_WIDTH, tamagui, useScheme } from '@/lib/ui/theme'
import { persistor, store } from '@/state/store'
import { Toasts } from './Toasts'

export function Providers({ children }: { children: ReactNode }): ReactNode {
  return (
    <GestureHandlerRootView>
      <Provider store={store}>
        <TamaguiProvider
          config={tamagui}
          defaultTheme={useScheme()}
          insets={useSafeAreaInsets()}
        >
          <Box flex={1} backgroundColor="surface">
            <Box
              flex={1}
              w="100%"
              maxW={COLUMN_WIDTH}
              self="center"
              backgroundColor="background"
            >
              <SheetHost>
                <PersistGate persistor={persistor}>{children}</PersistGate>
              </SheetHost>
            </Box>
            <Toasts />
          </Box>
        </TamaguiProvider>
      </Provider>
    </GestureHandlerRootView>
  )
}
