import { hash } from 'node:crypto'
import { openAuthSessionAsync } from 'expo-web-browser'
import { Linking, Platform } from 'react-native'
import { readAbandonedTokens, readToken } from '@/lib/storage/token'
import { forgetSession, signIn, signOut } from '@/state/session/session'
import { store } from '@/state/store'
import {
  after,
  button,
  iso,
  launch,
  press,
  sent,
  server,
  setOnline,
  wait,
} from './support/app'

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }))
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => require('node:crypto').randomUUID(),
  digestStringAsync: async (algorithm, text, { encoding }) =>
    require('node:crypto').hash(algorithm, text, encoding),
}))

const ISSUER_PAGE = 'https://issuer.example/authorize'
const started = () => sent('POST /auth/oidc/start')[0].body

const openWith = (url) => after(() => Linking.addEventListener.mock.lastCall[1]({ url }))

async function openWelcome() {
  await launch([], {
    'GET /server': () => ({
      issuers: [{ id: 'school', name: 'School' }],
      today: iso().slice(0, 10),
    }),
    'POST /auth/oidc/start': () => ({ url: ISSUER_PAGE }),
  })
  await after(() => store.dispatch(forgetSession()))
  await wait(500)
  server.calls = []
}

test("an issuer's answer signs in once, unchanged and with the verifier of the challenge", async () => {
  await openWelcome()
  const answer = () => `code=c0%2Bd%2525e%26&state=${started().state}`
  openAuthSessionAsync.mockImplementation(async () => ({
    type: 'success',
    url: `moments://oidc?${answer()}`,
  }))
  await press('Sign in with School')
  expect(openAuthSessionAsync).toHaveBeenCalledWith(ISSUER_PAGE, 'moments://oidc', {
    preferEphemeralSession: true,
  })
  // Android also hands the answer to the router, as a deep link.
  if (Platform.OS === 'android') await openWith(`moments://oidc?${answer()}`)
  await wait(500)

  const sessions = sent('POST /auth/session').map(({ body }) => body)
  expect(sessions).toMatchObject([
    {
      provider: 'oidc',
      create: false,
      credential: { issuerId: 'school', callbackQuery: answer() },
    },
  ])
  expect(hash('sha256', sessions[0].credential.codeVerifier, 'base64url')).toBe(
    started().codeChallenge
  )
  expect(button('Camera')).toBeOnTheScreen()
})

test("closing the issuer's page leaves the user at Welcome", async () => {
  await openWelcome()
  openAuthSessionAsync.mockResolvedValue({ type: 'cancel' })
  await press('Sign in with School')
  expect(sent('POST /auth/session')).toEqual([])
  expect(button('Sign in with School')).toBeEnabled()
})

test('a link with a bracket and a full stop after it opens after sign-in', async () => {
  await openWelcome()
  await openWith('https://moments.example/i/sample12).')
  await wait(500)
  await after(() => store.dispatch(signIn({})))
  await wait(500)
  expect(server.calls.map(({ route }) => route)).toContain('POST /invites/sample12')
})

test('a token that was signed out offline is revoked when the network is back', async () => {
  await launch([], { 'DELETE /auth/session': () => Promise.reject(new Error('offline')) })
  await after(() => store.dispatch(signOut()))
  expect([readToken(), readAbandonedTokens()]).toEqual([null, ['secret-token']])
  server.replies['DELETE /auth/session'] = () => ({ error: { status: 204 } })
  await setOnline(true)
  expect(readAbandonedTokens()).toEqual([])
})
