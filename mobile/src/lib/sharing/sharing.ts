import { EXPORT_FILE } from '@moments/core'
import Clipboard from '@react-native-clipboard/clipboard'
import { Directory, File, Paths } from 'expo-file-system'
import { Asset, requestPermissionsAsync } from 'expo-media-library'
import { Linking, Platform, Share } from 'react-native'
import StoryShare, { Social } from 'react-native-share'
import { AppError, apiUrl, authHeaders, UNREACHABLE } from '@/lib/server/http'
import { type MediaSource, mediaSource } from '@/lib/server/mediaSource'
import { showToast } from '@/lib/ui/toast'

const STORY_APPS = {
  Instagram: {
    social: Social.InstagramStories,
    url: 'instagram-stories://share',
    id: 'com.instagram.android',
  },
  Facebook: {
    social: Social.FacebookStories,
    url: 'facebook-stories://share',
    id: 'com.facebook.katana',
  },
} as const
export type StoryApp = keyof typeof STORY_APPS

const TOO_OFTEN = 'That is a lot of downloads. Try again in an hour.'

const downloads = (): Directory => new Directory(Paths.cache, 'shared')

async function download({ uri, headers }: MediaSource, name: string): Promise<File> {
  downloads().create({ idempotent: true })
  return File.downloadFileAsync(uri, new File(downloads(), name), {
    headers,
    idempotent: true,
  }).catch((error: Error) => {
    throw new AppError(/\b429\b/.test(error.message) ? TOO_OFTEN : UNREACHABLE)
  })
}

export function clearDownloads(): void {
  if (downloads().exists) downloads().delete()
}

// Another app may read a shared copy at its leisure, so copies stay until the next launch.
clearDownloads()

async function isInstalled(app: StoryApp): Promise<boolean> {
  const { url, id } = STORY_APPS[app]
  return Platform.OS === 'ios'
    ? Linking.canOpenURL(url)
    : (await StoryShare.isPackageInstalled(id)).isInstalled
}

export async function shareStory(
  app: StoryApp,
  key: string,
  link: string
): Promise<void> {
  const { uri } = await download(mediaSource(key), key)
  const appId = process.env.EXPO_PUBLIC_FACEBOOK_APP_ID
  const isVideo = key.endsWith('.mp4')
  // On Android, react-native-share tells Facebook that any story file is a JPEG.
  const wouldMislabel = isVideo && app === 'Facebook' && Platform.OS === 'android'
  if (appId && !wouldMislabel && (await isInstalled(app))) {
    const background = isVideo ? { backgroundVideo: uri } : { backgroundImage: uri }
    await StoryShare.shareSingle({
      social: STORY_APPS[app].social,
      appId,
      attributionURL: link,
      ...background,
    })
  } else {
    const type = isVideo ? 'video/mp4' : 'image/jpeg'
    await StoryShare.open({ url: uri, type, message: link, failOnCancel: false })
  }
}

export async function shareLink(message: string, link: string): Promise<void> {
  await Share.share({ message: `${message} ${link}` })
}

export async function copyLink(link: string): Promise<void> {
  Clipboard.setString(link)
  showToast('Link copied')
}

export async function saveToDevice(key: string): Promise<void> {
  const writeOnly = true
  if (!(await requestPermissionsAsync(writeOnly, [])).granted)
    throw new AppError("Can't save without permission")
  const file = await download(mediaSource(key), key)
  await Asset.create(file.uri)
  file.delete()
  showToast('Saved to your library')
}

/** Streams the zip to disk, then lets the system's sheet take it to Files, a drive or a computer. */
export async function downloadMyData(): Promise<void> {
  const source = { uri: apiUrl('/me/export'), headers: authHeaders() }
  const { uri } = await download(source, EXPORT_FILE)
  await StoryShare.open({ url: uri, type: 'application/zip', failOnCancel: false })
}
