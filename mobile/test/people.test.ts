import { Linking } from 'react-native'
import {
  after,
  button,
  emit,
  fireEvent,
  friend,
  launch,
  me,
  press,
  screen,
  sent,
  server,
  visit,
  wait,
} from './support/app'

const page = (items) => ({ items, nextCursor: null })
const failure = () => ({
  error: { status: 500, code: 'server_error', message: 'Something went wrong.' },
})
const asker = (name) => ({
  ...friend,
  id: name,
  handle: name,
  relation: 'incoming',
  requestId: name,
})
const tapAt = (control, pageX, timestamp) =>
  after(() => fireEvent.press(control, { nativeEvent: { pageX, pageY: 300, timestamp } }))

test('a double tap answers one request, though the next has moved under the finger', async () => {
  let waiting = ['one', 'two', 'three'].map(asker)
  const replies = {
    'GET /friend-requests': (query) =>
      page(query.get('direction') === 'incoming' ? waiting : []),
  }
  for (const { id } of waiting)
    replies[`POST /friend-requests/${id}/accept`] = () => {
      waiting = waiting.filter((person) => person.id !== id)
      return { id, status: 'accepted' }
    }
  await launch([], replies)
  await visit('/friends')
  const accepts = () => screen.getAllByRole('button', { name: 'Accept' })
  await tapAt(accepts()[0], 100, 1000)
  await wait(100)
  expect(accepts()).toHaveLength(2)
  await tapAt(accepts()[0], 110, 1499)
  expect(sent('/accept')).toHaveLength(1)
  await tapAt(accepts()[0], 110, 1500)
  await wait(100)
  await tapAt(accepts()[0], 200, 1600)
  expect(sent('/accept')).toHaveLength(3)
})

test('Profile and Friends say what did not load, retry it, and then keep what they know', async () => {
  const routes = [
    'GET /me/waiting',
    'GET /friend-requests',
    `GET /users/${me.id}/moments`,
  ]
  const failAll = () => routes.map((route) => [route, failure])
  await launch([], Object.fromEntries(failAll()))
  await visit('/profile')
  expect(screen.getByText('–')).toBeTruthy()
  expect(screen.queryByText('0')).toBeNull()
  expect(screen.getByText("Requests didn't load.")).toBeTruthy()

  await visit('/friends')
  expect(screen.getByText("Requests for you didn't load.")).toBeTruthy()
  server.replies['GET /friend-requests'] = () => page([asker('waiting')])
  await after(() =>
    fireEvent.press(screen.getAllByRole('button', { name: 'Try again' })[0])
  )
  expect(button('Accept')).toBeTruthy()
  Object.assign(server.replies, Object.fromEntries(failAll()))
  await emit({ type: 'people.changed' })
  expect(button('Accept')).toBeTruthy()
  expect(screen.getByText("Requests for you didn't load.")).toBeTruthy()
})

test("a moderator's Profile counts what waits, and opens the back office", async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue()
  await launch([], { 'GET /me/waiting': () => ({ friendRequests: 1, moderation: 4 }) })
  expect(screen.getByLabelText('5 waiting')).toBeTruthy()
  await press('Profile')
  expect(screen.getByLabelText('4 waiting')).toBeTruthy()
  await press('Moderation')
  expect(openURL).toHaveBeenCalledWith('http://localhost:3000/moderation')
})
