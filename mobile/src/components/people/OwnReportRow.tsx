import type { OwnReport } from '@moments/core'
import type { ReactNode } from 'react'
import { Icon } from '@/components/ui/Icon'
import { Box, Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/Text'
import { formatDay } from '@/lib/util/formatDay'

const OUTCOMES = {
  open: { icon: 'clock', tone: 'muted', words: 'Waiting for a moderator' },
  actioned: {
    icon: 'check-circle',
    tone: 'link',
    words: 'Decided: a moderator agreed with you',
  },
  dismissed: {
    icon: 'minus-circle',
    tone: 'muted',
    words: 'Decided: no action was taken',
  },
} as const

export function OwnReportRow({ report }: { report: OwnReport }): ReactNode {
  const { targetHandle, reason, createdAt } = report
  const { icon, tone, words } = OUTCOMES[report.status]
  return (
    <Row accessible px={16} py={10} gap={14}>
      <Icon name={icon} size={24} tone={tone} />
      <Box flex={1}>
        <Text bold oneLine>
          {targetHandle ? `@${targetHandle}` : 'Someone'}
        </Text>
        <Text size={14}>{words}</Text>
        <Text size={13} tone="muted">
          Reported for {reason === 'other' ? 'another reason' : reason} ·{' '}
          {formatDay(createdAt)}
        </Text>
      </Box>
    </Row>
  )
}
