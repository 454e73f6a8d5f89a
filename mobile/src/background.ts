// The system can start the script with no screen, so this loads from the entry file.
import { localPushChannel } from '@/lib/notices/pushChannel'
import { checkWhileClosed } from '@/state/notices/catchUp'
import { persistor, store } from '@/state/store'

const restored = new Promise<void>((resolve) => {
  const check = (): unknown => persistor.getState().bootstrapped && resolve()
  persistor.subscribe(check)
  check()
})

localPushChannel.onWake(async () => {
  await restored
  // The process may end as soon as the task does.
  await store.dispatch(checkWhileClosed()).finally(persistor.flush)
})
