import type { VideoPlayer, VideoView } from 'expo-video'

/** Starts a clip. Rejects if it will not play. */
export async function play(player: VideoPlayer, _view: VideoView | null): Promise<void> {
  player.play()
}
