import { Image, type ImageProps } from 'expo-image'
import { memo, type ReactNode, useEffect, useMemo, useState } from 'react'
import { StyleSheet } from 'react-native'
import { pictureSource } from '@/lib/server/pictureShelf'
import { retries } from '@/lib/server/socket'

type Props = {
  mediaKey: string | null
  blurhash?: string | null
  label?: string
  fit?: ImageProps['contentFit']
  /** Decodes every pixel, however small it is drawn, for zooming into. */
  fullSize?: boolean
}

/** A picture from the server, filling its parent. */
export const Picture = memo(function Picture(props: Props): ReactNode {
  const { mediaKey, blurhash, label = '', fit = 'cover', fullSize } = props
  const [failedKey, setFailedKey] = useState<string | null>()
  const failed = failedKey === mediaKey
  // Looked up again after a failure, since the picture may have left the shelf or reached it.
  const source = useMemo(
    () => (mediaKey && !failed ? pictureSource(mediaKey) : null),
    [mediaKey, failed]
  )
  useEffect(() => {
    if (failed) return retries.on(() => setFailedKey(undefined))
  }, [failed])
  return (
    <Image
      key={String(failed)}
      onError={() => setFailedKey(mediaKey)}
      source={source}
      cachePolicy="memory"
      allowDownscaling={!fullSize}
      recyclingKey={mediaKey}
      placeholder={blurhash ? { blurhash } : null}
      contentFit={fit}
      placeholderContentFit="cover"
      draggable={false}
      accessible={label !== ''}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
    />
  )
})
