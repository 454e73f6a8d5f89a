import type { ReactNode } from 'react'
import { Switch } from 'react-native'
import { usePalette } from '@/lib/ui/theme'
import { Box, Row } from './layout'
import { Text } from './Text'

type Props = {
  label: string
  detail?: string
  value: boolean
  onChange: (on: boolean) => void
}

export function SwitchRow({ label, detail, value, onChange }: Props): ReactNode {
  const { accent, muted, snow } = usePalette()
  // React Native for Web has its own name for the colour of a thumb that is on.
  const thumb = { thumbColor: snow, activeThumbColor: snow }
  return (
    <Row pr={16}>
      <Box
        flex={1}
        minH={52}
        px={16}
        py={8}
        justify="center"
        onPress={() => onChange(!value)}
      >
        <Text>{label}</Text>
        {detail && (
          <Text size={13} tone="muted">
            {detail}
          </Text>
        )}
      </Box>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        trackColor={{ true: accent, false: muted }}
        {...thumb}
      />
    </Row>
  )
}
