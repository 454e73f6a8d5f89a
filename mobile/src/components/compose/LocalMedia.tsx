import { Image } from 'expo-image'
import { type ReactNode, useMemo, useState } from 'react'
import { StyleSheet } from 'react-native'
import { Clip } from '@/components/peek/Clip'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { useDraftUri } from '@/hooks/useDraft'
import { useIsScreenActive } from '@/hooks/useIsScreenActive'
import type { Draft } from '@/state/posting/slice'

type Props = {
  draft: Draft
  fit?: 'cover' | 'contain'
  /** Shows a clip's frame at this second. Without it the kept part plays in a loop. */
  stillAt?: number | null
  muted?: boolean
  /** What to say if the device cannot show the file. */
  apology?: string
  onTime?: (sec: number) => void
}

/** A draft's own file, filling its parent. */
export function LocalMedia(props: Props): ReactNode {
  const { draft, fit = 'cover', stillAt = null, muted = true, apology, onTime } = props
  const uri = useDraftUri(draft)
  const screenActive = useIsScreenActive()
  const [unreadable, setUnreadable] = useState(false)
  const [loop, setLoop] = useState(0)
  const { startSec = 0, endSec = Number.POSITIVE_INFINITY } = draft.trim ?? {}
  const sec = stillAt ?? startSec
  const seekTo = useMemo(() => ({ sec, loop }), [sec, loop])
  const again = (): void => setLoop(stillAt === null ? loop + 1 : loop)
  const onError = (): void => setUnreadable(true)

  if (uri === undefined) return null
  if (uri === null || unreadable)
    return apology ? (
      <Text p={24} tone="muted" text="center">
        {apology}
      </Text>
    ) : (
      <Icon name={draft.kind === 'peek' ? 'film' : 'image'} size={40} tone="muted" />
    )
  return draft.kind === 'photo' || draft.isAnimation ? (
    <Image
      accessibilityLabel={`Your ${draft.kind}`}
      source={uri}
      // The disk cache would keep a copy after the draft has gone.
      cachePolicy="none"
      contentFit={fit}
      style={StyleSheet.absoluteFill}
      onError={onError}
    />
  ) : (
    <Clip
      source={uri}
      seekTo={seekTo}
      playing={screenActive && stillAt === null}
      muted={muted}
      fit={fit}
      onTime={(at) => (at >= endSec ? again() : onTime?.(at))}
      onEnd={again}
      onError={onError}
    />
  )
}
