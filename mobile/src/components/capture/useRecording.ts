import { MAX_PEEK_SEC, SECOND } from '@moments/core'
import { useState } from 'react'
import { AppState } from 'react-native'
import { whileAwake } from '@/lib/posting/awake'
import type { Captured } from '@/lib/posting/captured'
import type { CameraHandle } from './camera'

/** Records a peek and counts its seconds, which are null while nothing is being recorded. */
export function useRecording(): [
  seconds: number | null,
  record: (camera: CameraHandle) => Promise<Captured>,
] {
  const [seconds, setSeconds] = useState<number | null>(null)
  async function record(camera: CameraHandle): Promise<Captured> {
    const startedAt = performance.now()
    const elapsed = (): number =>
      Math.min(MAX_PEEK_SEC, (performance.now() - startedAt) / SECOND)
    const timer = setInterval(() => setSeconds(Math.floor(elapsed())), SECOND / 4)
    // The system takes the camera from an app in the background, so keep what there is.
    const leaving = AppState.addEventListener(
      'change',
      (state) => state === 'background' && camera.stop()
    )
    setSeconds(0)
    try {
      return { kind: 'peek', uri: await whileAwake(camera.record), seconds: elapsed() }
    } finally {
      leaving.remove()
      clearInterval(timer)
      setSeconds(null)
    }
  }
  return [seconds, record]
}
