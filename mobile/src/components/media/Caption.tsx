import type { Person } from '@moments/core'
import type { ReactNode } from 'react'
import { Box, Pill, Row } from '@/components/ui/layout'
import { Tap } from '@/components/ui/Tap'
import { Text } from '@/components/ui/Text'
import { openPerson } from '@/lib/ui/navigation'

type Props = { overlayText: string | null; mentioned: Person[] }

/** The text and mentions on top of a peek. */
export function Caption({ overlayText, mentioned }: Props): ReactNode {
  if (!overlayText && mentioned.length === 0) return null
  return (
    <Box position="absolute" t={48} l={24} r={24} items="center" pointerEvents="box-none">
      {overlayText ? (
        <Pill maxW="100%" px={14} pointerEvents="none">
          <Text bold size={18} tone="snow" text="center" shrink={1} minW={0}>
            {overlayText}
          </Text>
        </Pill>
      ) : null}
      <Row flexWrap="wrap" justify="center" columnGap={6} pointerEvents="box-none">
        {mentioned.map(({ id, handle }) => (
          <Tap key={id} role="link" onPress={() => openPerson(id)}>
            <Pill>
              <Text bold size={14} tone="snow">
                @{handle}
              </Text>
            </Pill>
          </Tap>
        ))}
      </Row>
    </Box>
  )
}
