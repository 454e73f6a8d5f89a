import {
  BackgroundTaskResult,
  registerTaskAsync,
  unregisterTaskAsync,
} from 'expo-background-task'
import { defineTask } from 'expo-task-manager'

const TASK = 'notices'
/** The least that Android allows. Left out, both systems wait 12 hours. */
const EVERY_MINUTES = 15

export function onWake(work: () => Promise<void>): void {
  defineTask(TASK, () =>
    work().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed
    )
  )
}

export const startWaking = (): Promise<void> =>
  registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES })

export const stopWaking = (): Promise<void> => unregisterTaskAsync(TASK)
