import { ScrollView, TextInput } from 'react-native'
import {
  after,
  emit,
  fireEvent,
  friend,
  launch,
  me,
  photoBy,
  press,
  screen,
  sent,
  visit,
} from './support/app'

const page =
  (...items) =>
  () => ({ items, nextCursor: null, revival: 'available' })
const requester = { ...friend, relation: 'incoming', requestId: friend.id }

test.each([
  ['/memories', 'Bring back for a day'],
  ['/profile', me.inviteUrl],
  ['/edit-profile', 'Save profile'],
  ['/friends', 'Requests for you'],
  ['/i/sample12', 'Requests for you'],
  ['/blocked', 'Unblock'],
  [`/u/${friend.id}`, 'Accept'],
  ['/nowhere', "This isn't available"],
])('%s draws with native components', async (path, text) => {
  await launch([], {
    'GET /memories': page(photoBy(me, { status: 'expired' })),
    'GET /friend-requests': page(requester),
    'GET /blocks': page(friend),
    [`GET /users/${friend.id}`]: () => requester,
  })
  await visit(path)
  expect(await screen.findByText(text)).toBeOnTheScreen()
})

test('the report sheet sends its reason and note', async () => {
  const photo = photoBy(friend)
  await launch([photo])
  for (const step of ['More', 'Report']) await press(step)
  await after(() => fireEvent.press(screen.getByRole('radio', { name: 'spam' })))
  await after(() =>
    fireEvent.changeText(screen.getByLabelText('Note (optional)'), ' Again ')
  )
  await press('Send report')
  expect(sent('POST /reports')).toMatchObject([
    {
      body: {
        targetUserId: friend.id,
        momentId: photo.id,
        reason: 'spam',
        note: 'Again',
      },
    },
  ])
})

test.each(['/', '/profile'])(
  '%s outlives measurements that arrive after its list has shrunk',
  async (path) => {
    const photos = [photoBy(me), photoBy(me), photoBy(me)]
    await launch(photos)
    await visit(path)
    const measurers = screen.UNSAFE_root.findAll(
      ({ type, props }) => type === 'View' && 'index' in props
    ).map(({ props }) => props.onLayout)
    expect(measurers.length).toBeGreaterThanOrEqual(3)
    for (const { id } of [photos[0], photos[2]])
      await emit({ type: 'moment.gone', momentId: id })
    const measured = { nativeEvent: { layout: { width: 400, height: 550 } } }
    await after(() => expect(() => measurers.map((tell) => tell(measured))).not.toThrow())
  }
)

test('a screen reader cannot leave an open sheet', async () => {
  await launch([photoBy(friend)])
  await press('More')
  expect(screen.queryByRole('button', { name: 'Camera' })).toBeNull()
  // VoiceOver obeys the first, and TalkBack only the second.
  const hosts = (match) =>
    screen.UNSAFE_root.findAll(({ type, props }) => type === 'View' && match(props))
  expect(hosts((props) => props.accessibilityViewIsModal)).toHaveLength(1)
  const isFeedBehind = (view) =>
    view.findAllByProps({ 'aria-label': 'Camera' }).length > 0
  expect(hosts((props) => props['aria-hidden']).some(isFeedBehind)).toBe(true)
  await press('Cancel')
  expect(screen.getByRole('button', { name: 'Camera' })).toBeOnTheScreen()
})

test('a form scrolls the focused field clear of the keyboard', async () => {
  await launch()
  await visit('/edit-profile')
  const form = screen.UNSAFE_getAllByType(ScrollView).at(-1)
  let fieldTop = 500
  const focused = jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_content, tell) => tell(24, fieldTop, 342, 52),
  })
  const resize = (height) =>
    after(() => form.props.onLayout({ nativeEvent: { layout: { height } } }))
  const { scrollTo } = form.instance
  await resize(700)
  expect(scrollTo).not.toHaveBeenCalled()
  await resize(360)
  expect(scrollTo).toHaveBeenLastCalledWith({ y: 240 })

  form.props.onScroll({ nativeEvent: { contentOffset: { y: 240 } } })
  fieldTop = 200
  await after(form.props.onFocus)
  expect(scrollTo).toHaveBeenLastCalledWith({ y: 152 })
  focused.mockRestore()
})
