import type { MomentKind } from '@moments/core'
import {
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker'
import type { Captured } from './captured'

export async function pickFromLibrary(
  kinds: MomentKind[]
): Promise<Captured | 'denied' | 'cancelled'> {
  if (!(await requestMediaLibraryPermissionsAsync()).granted) return 'denied'
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: kinds.map((kind) => (kind === 'photo' ? 'images' : 'videos')),
    shouldDownloadFromNetwork: true,
  })
  const asset = assets?.[0]
  if (!asset) return 'cancelled'
  const kind = asset.type === 'video' ? 'peek' : 'photo'
  return { kind, uri: asset.uri, seconds: asset.duration ? asset.duration / 1000 : null }
}
