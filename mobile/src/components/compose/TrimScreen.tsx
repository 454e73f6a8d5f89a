import { MAX_PEEK_SEC, roundDuration } from '@moments/core'
import { router, Stack } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { Button } from '@/components/ui/Button'
import { IconButton } from '@/components/ui/IconButton'
import { Centre, Row } from '@/components/ui/layout'
import { Screen, ScrollBody } from '@/components/ui/Screen'
import type { Trim } from '@/lib/posting/captured'
import { type Draft, draftEdited } from '@/state/posting/slice'
import { useAppDispatch } from '@/state/store'
import { LocalMedia } from './LocalMedia'
import { moveTrim } from './moveTrim'
import { SoundButton } from './SoundButton'
import { Trimmer } from './Trimmer'
import { useLeavePrompt } from './useLeavePrompt'

/** The end handle shows the last frame that is kept, not the first that is not. */
const LAST_FRAME_SEC = 0.05

export function TrimScreen({ draft }: { draft: Draft }): ReactNode {
  const dispatch = useAppDispatch()
  const { id } = draft
  const length = roundDuration(draft.seconds ?? 0)
  const trim = draft.trim ?? { startSec: 0, endSec: Math.min(length, MAX_PEEK_SEC) }
  const [stillAt, setStillAt] = useState<number | null>(null)
  const [muted, setMuted] = useState(true)

  function move(edge: keyof Trim, toSec: number): void {
    const moved = moveTrim(trim, edge, toSec, length)
    const lastSec = Math.min(moved.endSec, draft.seconds ?? 0) - LAST_FRAME_SEC
    setStillAt(edge === 'startSec' ? moved.startSec : lastSec)
    if (moved[edge] !== trim[edge]) dispatch(draftEdited({ id, trim: moved }))
  }

  return (
    <Screen
      title="Trim"
      onBack={useLeavePrompt(id)}
      action={
        <Button small label="Next" onPress={() => router.replace(`/draft/${id}`)} />
      }
    >
      {/* iOS takes a drag to the right, from anywhere, for Back. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <ScrollBody>
        <Centre
          flex={1}
          minH={200}
          rounded={14}
          overflow="hidden"
          backgroundColor="surface"
        >
          <LocalMedia
            draft={draft}
            fit="contain"
            stillAt={stillAt}
            muted={muted}
            apology="This device can't play the clip, but you can still choose the part to keep."
          />
          {!draft.isAnimation && (
            <Row position="absolute" l={4} r={4} b={4} justify="space-between">
              <IconButton
                overMedia
                label={stillAt === null ? 'Pause' : 'Play the kept part'}
                icon={stillAt === null ? 'pause' : 'play'}
                onPress={() => setStillAt(stillAt === null ? trim.startSec : null)}
              />
              <SoundButton muted={muted} onChange={setMuted} />
            </Row>
          )}
        </Centre>
        <Trimmer draft={draft} trim={trim} length={length} onMove={move} />
      </ScrollBody>
    </Screen>
  )
}
