import { Image } from 'expo-image'
import { type ReactNode, useMemo, useState } from 'react'
import { StyleSheet } from 'react-native'
import { Caption } from '@/components/media/Caption'
import { Clip } from '@/components/peek/Clip'
import { Centre } from '@/components/ui/layout'
import { Text } from '@/components/ui/Text'
import { useDraftUri } from '@/hooks/useDraft'
import { useIsScreenActive } from '@/hooks/useIsScreenActive'
import type { Draft } from '@/state/posting/slice'

/** A draft as it will look. A clip loops over the part that is kept. */
export function DraftPreview({ draft }: { draft: Draft }): ReactNode {
  const uri = useDraftUri(draft)
  const screenActive = useIsScreenActive()
  const [unreadable, setUnreadable] = useState(false)
  const [loop, setLoop] = useState(0)
  const { startSec = 0, endSec = Number.POSITIVE_INFINITY } = draft.trim ?? {}
  const seekTo = useMemo(() => ({ sec: startSec, loop }), [startSec, loop])
  const again = (): void => setLoop(loop + 1)
  const onError = (): void => setUnreadable(true)

  const media =
    draft.kind === 'photo' ? (
      <Image
        accessibilityLabel="Your photo"
        source={uri}
        contentFit="contain"
        style={StyleSheet.absoluteFill}
        onError={onError}
      />
    ) : (
      <Clip
        source={uri ?? null}
        seekTo={seekTo}
        playing={screenActive}
        muted
        fit="contain"
        onTime={(sec) => sec >= endSec && again()}
        onEnd={again}
        onError={onError}
      />
    )
  return (
    <Centre aspectRatio={1} rounded={14} overflow="hidden" backgroundColor="surface">
      {unreadable ? (
        <Text p={24} tone="muted" text="center">
          This device can't preview the file. You can still try to publish it.
        </Text>
      ) : (
        uri && media
      )}
      <Caption {...draft} />
    </Centre>
  )
}
