import type { VideoPlayer, VideoView } from 'expo-video'

/** Asks the element itself, since the player drops the browser's answer. */
export async function play(_player: VideoPlayer, view: VideoView | null): Promise<void> {
  await view?.nativeRef.current?.play().catch((error: Error) => {
    // It was paused or removed while it loaded.
    if (error.name !== 'AbortError') throw error
  })
}
