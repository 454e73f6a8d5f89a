import { useRef, useState } from 'react'
import { showErrorToast } from '@/lib/ui/toast'

export type Action = () => unknown

/** Runs what a control does, one run at a time, and says so if it fails. */
export function useAction(action: Action): [run: () => Promise<void>, busy: boolean] {
  const [busy, setBusy] = useState(false)
  const running = useRef(false)
  async function run(): Promise<void> {
    if (running.current) return
    const result = action()
    if (!(result instanceof Promise)) return
    running.current = true
    setBusy(true)
    await result.catch(showErrorToast)
    running.current = false
    setBusy(false)
  }
  return [run, busy]
}
