import { MAX_PEEK_SEC, SECOND } from '@moments/core'
import { useState } from 'react'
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
    setSeconds(0)
    try {
      return { kind: 'peek', uri: await camera.record(), seconds: elapsed() }
    } finally {
      clearInterval(timer)
      setSeconds(null)
    }
  }
  return [seconds, record]
}
