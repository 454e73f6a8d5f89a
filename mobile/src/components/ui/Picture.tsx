import { Image, type ImageProps } from 'expo-image'
import { memo, type ReactNode, useEffect, useMemo, useState } from 'react'
import { StyleSheet } from 'react-native'
import { mediaSource } from '@/lib/server/mediaSource'
import { serverEvents } from '@/lib/server/socket'

type Props = {
  mediaKey: string | null
  blurhash?: string | null
  label?: string
  fit?: ImageProps['contentFit']
}

/** A picture from the server, filling its parent. */
export const Picture = memo(function Picture(props: Props): ReactNode {
  const { mediaKey, blurhash, label = '', fit = 'cover' } = props
  const source = useMemo(() => (mediaKey ? mediaSource(mediaKey) : null), [mediaKey])
  const [{ attempt, failed }, setLoad] = useState({ attempt: 0, failed: false })
  // A picture that failed is tried again when the server is next heard from.
  useEffect(() => {
    if (failed)
      return serverEvents.on(() => setLoad({ attempt: attempt + 1, failed: false }))
  }, [attempt, failed])
  return (
    <Image
      key={attempt}
      onError={() => setLoad({ attempt, failed: true })}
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
