import type { Context } from '../context'

/**
 * Runs `dropRows` in a transaction, then stops all work on the media ids it gives and removes
 * their files. After a crash in between, the next start removes them.
 */
export async function discardMedia(
  { db, store, queue }: Context,
  dropRows: () => string[]
): Promise<void> {
  const ids = db.transaction(() => {
    const dropped = dropRows()
    for (const id of dropped) {
      queue.forget(id)
      store.loosen(id)
    }
    return dropped
  })
  for (const id of ids) queue.abort(id)
  await Promise.all(ids.map((id) => store.remove(id)))
}
