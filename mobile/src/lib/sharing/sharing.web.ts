import { EXPORT_FILE, MINUTE } from '@moments/core'
import { Clipboard } from 'react-native'
import { AppError, apiUrl, authHeaders, readReply } from '@/lib/server/http'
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

function download(href: string, name: string): void {
  Object.assign(document.createElement('a'), { href, download: name }).click()
}

export async function saveToDevice(key: string): Promise<void> {
  download(mediaSource(key).uri, fileName(key))
}

/** A link cannot carry the token, so the zip is fetched first. Browsers keep a large one on disk. */
export async function downloadMyData(): Promise<void> {
  let zip = new Blob()
  await readReply(async () => {
    const response = await fetch(apiUrl('/me/export'), { headers: authHeaders() })
    if (response.ok) zip = await response.blob()
    return { status: response.status, body: response.ok ? '' : await response.text() }
  })
  const address = URL.createObjectURL(zip)
  download(address, EXPORT_FILE)
  setTimeout(() => URL.revokeObjectURL(address), MINUTE)
}
