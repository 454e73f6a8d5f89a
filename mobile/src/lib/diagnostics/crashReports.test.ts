// Sentry starts a clean-up interval as it loads, which would outlive the test.
jest.useFakeTimers()
const Sentry = require('@sentry/react-native')
const { startCrashReports } = require('./crashReports')
jest.useRealTimers()

const SECRETS = [
  'sample_handle',
  'words on a peek',
  'Bearer abc123',
  '1f0c_photo.jpg',
  'https://moments.example/i/sample12',
]

test('without a DSN there is no reporting', () => {
  startCrashReports()
  expect(Sentry.getClient()).toBeUndefined()
})

test('a report says where the code failed, and carries no handle, text, token, key or link', async () => {
  Object.assign(globalThis, {
    __DEV__: false,
    fetch: jest.fn(async () => ({ status: 200, headers: new Map() })),
  })
  process.env.EXPO_PUBLIC_SENTRY_DSN = 'http://key@127.0.0.1/1'
  startCrashReports()
  const envelopes = []
  Sentry.getClient().getTransport().send = async (envelope) => envelopes.push(envelope)

  for (const secret of SECRETS) {
    Sentry.addBreadcrumb({ message: secret })
    Sentry.setTag(secret, secret)
  }
  Sentry.setUser({ username: SECRETS[0] })
  const error = new TypeError(SECRETS.join('\n'), { cause: new Error(SECRETS.join()) })
  error.stack = `TypeError: ${error.message}\n    at MomentCard (address at main.jsbundle:1:4242)`
  Sentry.captureException(error, { extra: { SECRETS } })
  await Sentry.getClient().close()

  const report = JSON.stringify(envelopes)
  expect(report).toContain('"type":"TypeError"')
  expect(report).toContain('"function":"MomentCard"')
  for (const secret of [...SECRETS, 'sample12']) expect(report).not.toContain(secret)
})
