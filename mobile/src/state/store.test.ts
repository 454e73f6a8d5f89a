import { storage } from '@/lib/storage/storage'

/** Exactly as format 1 stores it. Every later release must open this whole. */
const FORMAT_1 = String.raw`{"byId":"{\"d1\":{\"id\":\"d1\",\"ownerId\":\"u1\",\"kind\":\"peek\",\"file\":\"d1.mov\",\"seconds\":95,\"trim\":{\"startSec\":1,\"endSec\":61},\"overlayText\":\"Hi 🌅\",\"mentioned\":[{\"id\":\"u2\",\"handle\":\"friend\",\"displayName\":\"Sample\",\"avatarKey\":null}],\"themeId\":\"t1\",\"failure\":null}}","_persist":"{\"version\":1,\"rehydrated\":true}"}`

test('a draft stored in format 1 opens whole, and outlives a sign-out', async () => {
  jest.useFakeTimers()
  storage.set('persist:drafts', FORMAT_1)
  const { store } = require('./store')
  await jest.advanceTimersByTimeAsync(100)
  await store.dispatch(require('./session/session').forgetSession())
  await jest.advanceTimersByTimeAsync(100)
  expect(store.getState().drafts.byId).toEqual(JSON.parse(JSON.parse(FORMAT_1).byId))
  expect(storage.getString('persist:drafts')).toBe(FORMAT_1)
})
