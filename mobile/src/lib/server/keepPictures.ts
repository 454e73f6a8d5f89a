import { dropPicturesExcept, shelvePicture } from './pictureShelf'

let wanted: string[] = []
/** Fetched or failed. Neither is asked for again until `retryPictures`. */
const tried = new Set<string>()
let isFetching = false

/** One at a time, so that the pictures on screen have the connection almost to themselves. */
async function fetchWanted(): Promise<void> {
  const key = wanted.find((one) => !tried.has(one))
  if (isFetching || !key) return
  isFetching = true
  tried.add(key)
  await shelvePicture(key).catch(() => {})
  if (!wanted.includes(key)) dropPicturesExcept(wanted)
  isFetching = false
  return fetchWanted()
}

/** Has these pictures on the device, fetching them in this order, and no others. */
export function keepPictures(keys: string[]): void {
  wanted = keys
  for (const key of tried) if (!keys.includes(key)) tried.delete(key)
  dropPicturesExcept(keys)
  void fetchWanted()
}

export function retryPictures(): void {
  tried.clear()
  void fetchWanted()
}
