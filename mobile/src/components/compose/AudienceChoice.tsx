import { AUDIENCES, type Audience } from '@moments/core'
import type { ReactNode } from 'react'
import { Icon } from '@/components/ui/Icon'
import { Box, Row } from '@/components/ui/layout'
import { Tap } from '@/components/ui/Tap'
import { Text } from '@/components/ui/Text'
import { usePalette } from '@/lib/ui/theme'
import type { Draft } from '@/state/posting/slice'
import { describeAudience } from './audience'

const OPTIONS = {
  everyone: { label: 'Everyone', icon: 'globe' },
  friends: { label: 'Friends', icon: 'users' },
} as const

type Props = { draft: Draft; audience: Audience; onChange: (audience: Audience) => void }

export function AudienceChoice({ draft, audience, onChange }: Props): ReactNode {
  const { color } = usePalette()
  return (
    <Box gap={8}>
      <Row
        role="radiogroup"
        aria-label="Who can see this"
        p={3}
        rounded={14}
        backgroundColor="raised"
      >
        {AUDIENCES.map((option) => {
          const { label, icon } = OPTIONS[option]
          const chosen = option === audience
          const tone = chosen ? 'background' : 'muted'
          return (
            <Tap
              key={option}
              role="radio"
              label={label}
              aria-checked={chosen}
              onPress={() => onChange(option)}
              style={{
                flex: 1,
                gap: 8,
                justifyContent: 'center',
                borderRadius: 11,
                backgroundColor: chosen ? color : undefined,
              }}
            >
              <Icon name={icon} size={16} tone={tone} />
              <Text bold size={14} tone={tone} shrink={1}>
                {label}
              </Text>
            </Tap>
          )
        })}
      </Row>
      <Text size={14} tone="muted" aria-live="polite">
        {describeAudience(draft, audience)}
      </Text>
    </Box>
  )
}
