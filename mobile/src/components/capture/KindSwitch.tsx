import { type MomentKind, momentKind } from '@moments/core'
import type { ReactNode } from 'react'
import { Row } from '@/components/ui/layout'
import { Tap } from '@/components/ui/Tap'
import { Text } from '@/components/ui/Text'

type Props = { kind: MomentKind; disabled: boolean; onChange: (kind: MomentKind) => void }

export function KindSwitch({ kind, disabled, onChange }: Props): ReactNode {
  return (
    <Row role="radiogroup" aria-label="What to capture" justify="center" gap={24}>
      {momentKind.options.map((option) => (
        <Tap
          key={option}
          role="radio"
          aria-checked={option === kind}
          disabled={disabled}
          onPress={() => onChange(option)}
        >
          <Text
            bold
            tone={option === kind ? 'amber' : 'muted'}
            textTransform="capitalize"
          >
            {option}
          </Text>
        </Tap>
      ))}
    </Row>
  )
}
