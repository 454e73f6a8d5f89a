import { hash, randomBytes } from 'node:crypto'
import { expect, onTestFinished, test } from 'vitest'
import { outcome, startWorld } from '../../../test'
import { addIssuer } from '../../../test/issuer'

/** Follows the redirects as the phone's browser would, until they return to the app. */
async function visitIssuer({ visitor }) {
  const codeVerifier = randomBytes(32).toString('hex')
  const flow = { issuerId: 'sample', state: `app.${randomBytes(16).toString('hex')}` }
  let { url } = await visitor.ok('POST /auth/oidc/start', {
    ...flow,
    codeChallenge: hash('sha256', codeVerifier, 'base64url'),
  })
  expect(new URL(url).searchParams.get('prompt')).toBe('login')
  const cookies = []
  while (!url.startsWith('moments://oidc?')) {
    const { headers } = await fetch(url, {
      redirect: 'manual',
      headers: { cookie: cookies.join('; ') },
    })
    cookies.unshift(...headers.getSetCookie().map((cookie) => cookie.split(';')[0]))
    expect(headers.get('location')).toBeTruthy()
    url = new URL(headers.get('location'), url).href
  }
  return {
    provider: 'oidc',
    credential: { ...flow, codeVerifier, callbackQuery: new URL(url).search },
  }
}

test('OpenID Connect needs an explicit sign-up, the age, the verifier and a fresh code', async () => {
  const world = await startWorld()
  expect((await world.visitor.ok('GET /server')).issuers).toEqual([])
  onTestFinished(await addIssuer(world))
  expect((await world.visitor.ok('GET /server')).issuers).toEqual([
    { id: 'sample', name: 'Sample ID' },
  ])
  const tried = (body) => outcome(world.visitor, 'POST /auth/session', body)

  const newcomer = await visitIssuer(world)
  expect(await tried(newcomer)).toMatchObject({
    status: 401,
    code: 'no_account',
  })
  expect(
    await tried({ ...(await visitIssuer(world)), create: true, birthDate: '2015-01-01' })
  ).toMatchObject({ status: 403 })
  expect(world.ctx.db.value('SELECT count(*) FROM users')).toBe(0)

  const made = await world.visitor.ok('POST /auth/session', {
    ...newcomer,
    create: true,
    birthDate: '2000-01-01',
  })
  expect(await tried(newcomer)).toMatchObject({ status: 401 })
  const again = await visitIssuer(world)
  expect((await world.visitor.ok('POST /auth/session', again)).user.id).toBe(made.user.id)
  expect(await tried(again)).toMatchObject({ status: 401 })
  const wrongVerifier = await visitIssuer(world)
  wrongVerifier.credential.codeVerifier = 'x'.repeat(43)
  expect(await tried(wrongVerifier)).toMatchObject({ status: 401 })
})
