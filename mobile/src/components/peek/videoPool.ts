// WebKit lets a video element make sound only once that very element has been touched by a tap.
// A longer cut starts with no tap, so elements are kept and reused, and one tap serves them all.

/** A clip, the longer cut beneath it, and the next peek. */
const READY = 3

const all: HTMLVideoElement[] = []
const spare: HTMLVideoElement[] = []

function addVideo(): HTMLVideoElement {
  const video = document.createElement('video')
  video.playsInline = true
  video.preload = 'auto'
  video.disablePictureInPicture = true
  video.style.cssText = 'width:100%;height:100%'
  all.push(video)
  return video
}

export const takeVideo = (): HTMLVideoElement => spare.shift() ?? addVideo()

export function returnVideo(video: HTMLVideoElement): void {
  video.pause()
  video.remove()
  video.removeAttribute('src')
  // This frees the decoder, and stops the download.
  video.load()
  spare.push(video)
}

/** Call it within the tap that turns sound on. */
export function allowSound(): void {
  while (all.length < READY) spare.push(addVideo())
  for (const video of all) video.muted = false
  for (const video of spare) video.load()
}
