import type { ReactNode } from 'react'
import QRCode from 'react-native-qrcode-svg'
import { openSheet } from '@/components/sheets/sheet'
import { Button } from '@/components/ui/Button'
import { Box, Group, Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/Text'
import { copyLink } from '@/lib/sharing/sharing'
import { InviteButton } from './InviteButton'

export function InviteCard({ link }: { link: string }): ReactNode {
  const code = (
    <Box
      accessible
      role="img"
      aria-label="QR code of your invite link"
      self="center"
      my={12}
      rounded={14}
      overflow="hidden"
    >
      <QRCode value={link} size={240} quietZone={24} />
    </Box>
  )
  return (
    <Group p={16} gap={12}>
      <Box>
        <Text bold>Your invite link</Text>
        <Text size={13} tone="muted">
          {link}
        </Text>
      </Box>
      <Row gap={8} flexWrap="wrap">
        <InviteButton small label="Share" />
        <Button small look="quiet" label="Copy" onPress={() => copyLink(link)} />
        <Button
          small
          look="quiet"
          label="QR code"
          onPress={() => openSheet('Scan to add me', code)}
        />
      </Row>
    </Group>
  )
}
