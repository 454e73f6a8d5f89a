import { Clipboard } from 'react-native'
import { AppError } from '@/lib/server/http'
import { mediaSource } from '@/lib/server/mediaSource'
import { showToast } from '@/lib/ui/toast'

const fileName = (key: string): string => `moment${key.slice(key.lastIndexOf('.'))}`

/** Gives false where the browser has no share sheet for this, as on most desktops. */
async function offerSheet(data: ShareData): Promise<boolean> {
  if (!navigator.canShare?.(data)) return false
  return navigator.share(data).then(
    () => true,
    ({ name }: Error) => name === 'AbortError'
  )
}

/** The browser keeps no copies of its own. */
export function clearDownloads(): void {}

export async function shareStory(app: string, key: string, link: string): Promise<void> {
  const response = await fetch(mediaSource(key).uri)
  if (!response.ok) throw new AppError('This moment is no longer available.')
  const blob = await response.blob()
  if (
    await offerSheet({
      files: [new File([blob], fileName(key), { type: blob.type })],
      text: link,
    })
  )
    return
  await saveToDevice(key)
  showToast(`Downloaded. Add it to your story in ${app}.`)
}

export async function shareLink(message: string, link: string): Promise<void> {
  if (!(await offerSheet({ text: message, url: link }))) await copyLink(link)
}

export async function copyLink(link: string): Promise<void> {
  Clipboard.setString(link)
  showToast('Link copied')
}

export async function saveToDevice(key: string): Promise<void> {
  Object.assign(document.createElement('a'), {
    href: mediaSource(key).uri,
    download: fileName(key),
  }).click()
}
