import Clipboard from '@react-native-clipboard/clipboard'
import { Directory, File, Paths } from 'expo-file-system'
import { Asset, requestPermissionsAsync } from 'expo-media-library'
import { Linking, Platform, Share } from 'react-native'
import StoryShare, { Social } from 'react-native-share'
import { AppError } from '@/lib/server/http'
import { mediaSource } from '@/lib/server/mediaSource'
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

const downloads = (): Directory => new Directory(Paths.cache, 'shared')

async function download(key: string): Promise<File> {
  const { uri, headers } = mediaSource(key)
  downloads().create({ idempotent: true })
  return File.downloadFileAsync(uri, new File(downloads(), key), {
    headers,
    idempotent: true,
  })
}

export function clearDownloads(): void {
  if (downloads().exists) downloads().delete()
}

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
  const { uri } = await download(key)
  const appId = process.env.EXPO_PUBLIC_FACEBOOK_APP_ID
  if (appId && (await isInstalled(app))) {
    const background = key.endsWith('.mp4')
      ? { backgroundVideo: uri }
      : { backgroundImage: uri }
    await StoryShare.shareSingle({
      social: STORY_APPS[app].social,
      appId,
      attributionURL: link,
      ...background,
    })
  } else await StoryShare.open({ url: uri, message: link, failOnCancel: false })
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
  const file = await download(key)
  await Asset.create(file.uri)
  file.delete()
  showToast('Saved to your library')
}
