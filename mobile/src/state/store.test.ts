import { storage } from '@/lib/storage/storage'
import written from '../../test/posting-format-1.json'

/** As version 0.1.0 wrote it. Every later release must open this whole. */
const [FORMAT_1] = Object.values(written.localStorage)

test('drafts stored in format 1 open whole, and outlive a sign-out', async () => {
  jest.useFakeTimers()
  storage.set('persist:drafts', FORMAT_1)
  const { store } = require('./store')
  await jest.advanceTimersByTimeAsync(100)
  await store.dispatch(require('./session/session').forgetSession())
  await jest.advanceTimersByTimeAsync(100)

  const before = Object.values(JSON.parse(JSON.parse(FORMAT_1).byId))
  expect(before).toHaveLength(3)
  const { byId } = store.getState().drafts
  expect(Object.values(byId)).toMatchObject(
    before.map((draft) => ({ ...draft, intent: 'edit', key: draft.id, claimed: true }))
  )
  expect(JSON.parse(JSON.parse(storage.getString('persist:drafts')).byId)).toEqual(byId)
})
