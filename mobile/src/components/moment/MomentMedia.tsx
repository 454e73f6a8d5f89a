import type { ReactNode } from 'react'
import { Pressable, StyleSheet } from 'react-native'
import { PendingMedia } from '@/components/compose/PendingMedia'
import { Caption } from '@/components/media/Caption'
import { Fade, type GiftPreview } from '@/components/media/Fade'
import { Peek } from '@/components/peek/Peek'
import { Cheers } from '@/components/smiley/Cheers'
import { Centre } from '@/components/ui/layout'
import { Picture } from '@/components/ui/Picture'
import { ThemeBadge } from '@/components/ui/ThemeBadge'
import { cardPictureOf } from '@/lib/moments/cardPicture'
import { openMoment } from '@/lib/ui/navigation'

type Props = GiftPreview & {
  ratio: number
  inFeed: boolean
  /** What a tap on a photo does outside the feed. */
  onEnlarge?: () => void
}

/** A photo or a peek with all that lies over it, as wide as its parent. */
export function MomentMedia({ ratio, inFeed, onEnlarge, ...preview }: Props): ReactNode {
  const { moment } = preview
  const { id, kind, mediaKey, placeholder, owner, themePrompt } = moment
  const cardPicture = cardPictureOf(moment)
  return (
    <Centre
      testID="media"
      w="100%"
      style={{ aspectRatio: ratio }}
      overflow="hidden"
      backgroundColor="raised"
    >
      {!mediaKey && <PendingMedia moment={moment} />}
      {mediaKey && kind === 'peek' && (
        <Peek key={id} {...preview} mediaKey={mediaKey} fit="cover" inFeed={inFeed} />
      )}
      {kind === 'photo' && (
        <>
          <Fade {...preview}>
            <Picture mediaKey={cardPicture} blurhash={placeholder} />
            {/* The card's picture is at hand, and shows until the full one has come. */}
            {!inFeed && mediaKey !== cardPicture && <Picture mediaKey={mediaKey} />}
          </Fade>
          <Pressable
            role={inFeed ? 'link' : 'img'}
            aria-label={`Photo by @${owner.handle}`}
            tabIndex={inFeed ? 0 : -1}
            style={StyleSheet.absoluteFill}
            onPress={inFeed ? () => openMoment(id) : onEnlarge}
          />
        </>
      )}
      <Caption {...moment} />
      {themePrompt && <ThemeBadge prompt={themePrompt} />}
      <Cheers moment={moment} />
    </Centre>
  )
}
