import { FREE_PEEK_SEC } from '@moments/core'
import { type ReactNode, useState } from 'react'
import { Icon } from '@/components/ui/Icon'
import { Box, Pill, Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/Text'
import type { Draft } from '@/state/posting/slice'
import { keptSeconds } from './audience'
import { DraftFrame } from './DraftFrame'
import { LocalMedia } from './LocalMedia'
import { SoundButton } from './SoundButton'

const APOLOGY = "This device can't preview the file. You can still try to publish it."

/** A draft as friends will see it, edge to edge. A clip says which of its seconds start locked. */
export function DraftPreview({ draft }: { draft: Draft }): ReactNode {
  const [muted, setMuted] = useState(true)
  // Null until a clip has begun to play.
  const [locked, setLocked] = useState<boolean | null>(null)
  const freezes = (keptSeconds(draft) ?? 0) > FREE_PEEK_SEC
  const freezeSec = (draft.trim?.startSec ?? 0) + FREE_PEEK_SEC
  return (
    <Box mx={-24}>
      <DraftFrame draft={draft}>
        <LocalMedia
          draft={draft}
          muted={muted}
          apology={APOLOGY}
          onTime={(sec) => setLocked(freezes && sec >= freezeSec)}
        />
      </DraftFrame>
      {locked !== null && (
        <Row position="absolute" l={12} r={4} b={4} justify="space-between">
          <Pill shrink={1}>
            <Icon
              name={locked ? 'lock' : 'eye'}
              size={14}
              tone={locked ? 'amber' : 'snow'}
            />
            <Text size={13} tone="snow" shrink={1}>
              {locked ? 'Locked until friends give time' : 'Friends see this at once'}
            </Text>
          </Pill>
          <SoundButton muted={muted} onChange={setMuted} />
        </Row>
      )}
    </Box>
  )
}
