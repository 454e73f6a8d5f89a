import type { ReactNode } from 'react'
import { KeyboardAvoidingView, ScrollView } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { useFieldInView } from '@/hooks/useFieldInView'
import { goBack } from '@/lib/ui/navigation'
import { usePalette } from '@/lib/ui/theme'
import { IconButton } from './IconButton'
import { Row } from './layout'
import { Heading } from './Text'

type Props = {
  title?: string
  action?: ReactNode
  onBack?: () => void
  children: ReactNode
}

/** Keeps a screen clear of the system bars and the keyboard. With a title it has a header. */
export function Screen({ title, action, onBack = goBack, children }: Props): ReactNode {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={{ flex: 1, backgroundColor: usePalette().background }}
    >
      <SafeAreaView role="main" style={{ flex: 1 }}>
        {title && (
          <Row minH={56} pl={4} pr={8} gap={4}>
            <IconButton label="Back" icon="chevron-left" onPress={onBack} />
            <Heading flex={1} oneLine>
              {title}
            </Heading>
            {action}
          </Row>
        )}
        {children}
      </SafeAreaView>
    </KeyboardAvoidingView>
  )
}

/** A screen's scrolling content. It keeps the field that is being typed in above the keyboard. */
export function ScrollBody({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      {...useFieldInView()}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, gap: 16, padding: 24, paddingTop: 8 }}
    >
      {children}
    </ScrollView>
  )
}
