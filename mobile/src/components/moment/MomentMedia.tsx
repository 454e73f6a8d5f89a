import type { ReactNode } from 'react'
import { Pressable, StyleSheet } from 'react-native'
import { Caption } from '@/components/media/Caption'
import { Fade, type GiftPreview } from '@/components/media/Fade'
import { Peek } from '@/components/peek/Peek'
import { Icon } from '@/components/ui/Icon'
import { Centre, Pill } from '@/components/ui/layout'
import { Picture } from '@/components/ui/Picture'
import { Text } from '@/components/ui/Text'
import { openMoment } from '@/lib/ui/navigation'

/** A card and its smiley fit on one screen. The feed crops beyond these; Moment detail does not. */
const TALLEST = 3 / 4
const WIDEST = 1.91

type Props = GiftPreview & { inFeed: boolean }

export function MomentMedia({ inFeed, ...preview }: Props): ReactNode {
  const { id, kind, mediaKey, width, height, placeholder, owner, themePrompt } =
    preview.moment
  const ratio = Math.min(WIDEST, Math.max(TALLEST, width && height ? width / height : 1))
  const fit = inFeed ? 'cover' : 'contain'
  const label = `Photo by @${owner.handle}`
  return (
    <Centre
      testID="media"
      w="100%"
      style={{ aspectRatio: ratio }}
      overflow="hidden"
      backgroundColor="raised"
    >
      {!mediaKey && <Icon name="film" size={40} tone="muted" />}
      {mediaKey && kind === 'peek' && (
        <Peek key={id} {...preview} mediaKey={mediaKey} fit={fit} inFeed={inFeed} />
      )}
      {kind === 'photo' && (
        <Fade {...preview}>
          <Picture
            mediaKey={mediaKey}
            blurhash={placeholder}
            fit={fit}
            label={inFeed ? '' : label}
          />
        </Fade>
      )}
      {kind === 'photo' && inFeed && (
        <Pressable
          role="link"
          aria-label={label}
          style={StyleSheet.absoluteFill}
          onPress={() => openMoment(id)}
        />
      )}
      <Caption {...preview.moment} />
      {themePrompt && (
        <Pill position="absolute" t={12} l={12} maxW="65%" pointerEvents="none">
          <Icon name="sun" size={14} tone="amber" />
          <Text bold size={13} tone="snow" shrink={1} oneLine>
            {themePrompt}
          </Text>
        </Pill>
      )}
    </Centre>
  )
}
