/** How often a playing clip tells its position. */
export const REPORT_MS = 100

/** A place to go to. A new object seeks again, even to the same second. */
export type SeekTarget = { sec: number }

export type ClipProps = {
  source: string | { uri: string; headers?: Record<string, string> } | null
  seekTo: SeekTarget
  playing: boolean
  muted: boolean
  fit: 'cover' | 'contain'
  onTime?: (sec: number) => void
  onEnd?: () => void
  onError?: () => void
  /** A browser will play it only muted, until it is next touched. */
  onSoundRefused?: () => void
}
