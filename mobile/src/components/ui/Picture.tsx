import { Image, type ImageProps } from 'expo-image'
import { memo, type ReactNode, useMemo } from 'react'
import { StyleSheet } from 'react-native'
import { mediaSource } from '@/lib/mediaSource'

type Props = {
  mediaKey: string | null
  blurhash?: string | null
  label?: string
  fit?: ImageProps['contentFit']
}

/** A picture from the server, filling its parent. */
export const Picture = memo(function Picture({
  mediaKey,
  blurhash,
  label = '',
  fit = 'cover',
}: Props): ReactNode {
  const source = useMemo(() => (mediaKey ? mediaSource(mediaKey) : null), [mediaKey])
  return (
    <Image
      source={source}
      recyclingKey={mediaKey}
      placeholder={blurhash ? { blurhash } : null}
      contentFit={fit}
      placeholderContentFit="cover"
      accessible={label !== ''}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
    />
  )
})
