import { MINUTE } from '@moments/core'
import { Directory, Paths } from 'expo-file-system'
import { Image } from 'expo-image'
import { ownerBlocked } from '@/state/moments/slice'
import { forgetSession } from '@/state/session/session'
import { store } from '@/state/store'
import {
  after,
  emit,
  friend,
  iso,
  launch,
  photoBy,
  screen,
  setOnline,
  visit,
  wait,
} from './support/app'

const onDisk = () => [
  ...new Directory(Paths.cache, 'pictures')
    .list()
    .map(({ name }) => name)
    .sort(),
  ...Image.disk,
]
const keysOf = (...moments) => moments.map(({ mediaKey }) => mediaKey).sort()
const images = () => screen.UNSAFE_getAllByType(Image)
const shownUris = () => images().flatMap(({ props }) => props.source?.uri ?? [])

test('a picture leaves the disk when its moment ends, is deleted, is blocked or signs out', async () => {
  const other = { ...friend, id: photoBy(friend).id, handle: 'other' }
  const ending = photoBy(friend, { expiresAt: iso(MINUTE), placeholder: 'LEHV6nWB2yk8' })
  const [deleted, blocked, kept] = [friend, other, friend].map((one) => photoBy(one))
  await launch([ending, deleted, blocked, kept])
  expect(onDisk()).toEqual(expect.arrayContaining(keysOf(ending, deleted, blocked, kept)))

  await setOnline(false)
  await wait(MINUTE)
  expect(onDisk()).toEqual(keysOf(deleted, blocked, kept))
  await emit({ type: 'moment.gone', momentId: deleted.id })
  expect(onDisk()).toEqual(keysOf(blocked, kept))
  await after(() => store.dispatch(ownerBlocked(other.id)))
  expect(onDisk()).toEqual(keysOf(kept))
  await after(() => store.dispatch(forgetSession()))
  expect(onDisk()).toEqual([])
})

test('a moment that was only opened by its link leaves nothing either', async () => {
  const [listed, linked] = [photoBy(friend), photoBy(friend, { placeholder: 'L6PZfSi_' })]
  await launch([listed], { [`GET /moments/${linked.id}`]: () => linked })
  await visit(`/m/${linked.id}`)
  expect(shownUris()).toContainEqual(expect.stringContaining(linked.mediaKey))
  await emit({ type: 'moment.gone', momentId: linked.id })
  expect(onDisk()).toEqual(keysOf(listed))
})

test("the whole first page is kept, in the cards' lighter form, and shown from disk", async () => {
  const page = Array.from({ length: 20 }, (_, index) =>
    photoBy(friend, { cardKey: `card${index}.webp` })
  )
  await launch(page)
  expect(onDisk()).toEqual(page.map(({ cardKey }) => cardKey).sort())
  await setOnline(false)
  await visit(`/m/${page[19].id}`)
  expect(shownUris()).toContainEqual(expect.stringMatching(/^file:.*card19\.webp$/))
})

test('a picture that failed is asked for again at a reconnect, not at every event', async () => {
  await launch([photoBy(friend)])
  await after(() => images()[0].props.onError())
  await emit({ type: 'pong', serverTime: iso() })
  await emit({ type: 'theme.revealed' })
  expect(shownUris()).toEqual([])
  await emit({ type: 'ready', serverTime: iso() })
  expect(shownUris()).toHaveLength(1)
})
