import type { MomentKind } from '@moments/core'
import type { Captured } from './captured'

const ACCEPT = { photo: 'image/*,.heic,.heif', peek: 'video/*,.mov' }

function lengthOf(uri: string): Promise<number | null> {
  return new Promise((resolve) => {
    const video = document.createElement('video')
    video.preload = 'metadata'
    video.onerror = () => resolve(null)
    video.ondurationchange = () => {
      if (Number.isFinite(video.duration)) resolve(video.duration)
      // A browser's own recording has no stated length until something seeks past its end.
      else video.currentTime = Number.MAX_SAFE_INTEGER
    }
    video.src = uri
  })
}

export async function pickFromLibrary(
  kinds: MomentKind[]
): Promise<Captured | 'denied' | 'cancelled'> {
  const input = document.body.appendChild(document.createElement('input'))
  Object.assign(input, {
    type: 'file',
    hidden: true,
    accept: kinds.map((kind) => ACCEPT[kind]).join(),
  })
  await new Promise((resolve) => {
    input.onchange = resolve
    input.oncancel = resolve
    input.click()
  })
  input.remove()
  const file = input.files?.[0]
  if (!file) return 'cancelled'
  const uri = URL.createObjectURL(file)
  if (!file.type.startsWith('video/')) return { kind: 'photo', uri, seconds: null }
  return { kind: 'peek', uri, seconds: await lengthOf(uri) }
}
