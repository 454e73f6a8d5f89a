import { storage } from '@/lib/storage/storage'
import { saveToken } from '@/lib/storage/token'

/** As format 1 stores a slice: each value is JSON inside JSON. */
function saveSlice(key, name, value) {
  const _persist = '{"version":1,"rehydrated":true}'
  storage.set(
    `persist:${key}`,
    JSON.stringify({ [name]: JSON.stringify(value), _persist })
  )
}

test('a feed stored in format 1 is shown before the server has answered', async () => {
  jest.useFakeTimers()
  await saveToken('sample-token')
  saveSlice('account', 'user', { id: 'u1', handle: 'sample' })
  saveSlice('feed', 'top', { ids: ['m1', 'gone'], nextCursor: 'more' })
  const owner = { id: 'u2', avatarKey: null }
  saveSlice('moments', 'byId', {
    m1: { id: 'm1', ownerId: 'u2', owner, status: 'live', thumbKey: null },
  })
  const { store } = require('./store')
  const { selectNextCursor } = require('./feed/api')
  const { selectFeedIds } = require('./feed/rows')
  await jest.advanceTimersByTimeAsync(100)
  expect(selectFeedIds(store.getState())).toEqual(['m1'])
  expect(selectNextCursor(store.getState())).toBe('more')
})
