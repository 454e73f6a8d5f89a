import { hash } from 'node:crypto'
import { cpSync, readFileSync } from 'node:fs'
import { DAY, HOUR, MINUTE } from '@moments/core'
import Sqlite from 'better-sqlite3'
import { expect, test } from 'vitest'
import { Client, idsIn, SAMPLE_PASSWORD, startWorld, statusOf } from '../test'
import { tempFolder } from '../test/real-process'
import { migrate } from './base/migrate'
import { packagePath } from './base/paths'
import { insertTic } from './records/moments/tics'
import { restoreMoment } from './records/moments/write'

// A data folder as commit 6f83ddc wrote it, and what that server answered when it was stopped.
const FORMAT_1 = packagePath('server/test/format-1')
const old = JSON.parse(readFileSync(`${FORMAT_1}/answers.json`, 'utf8'))

async function openFormat1() {
  const DATA_DIR = tempFolder()
  cpSync(`${FORMAT_1}/folder`, DATA_DIR, { recursive: true })
  const world = await startWorld({ env: { DATA_DIR }, start: old.now })
  const signedIn = Object.entries(old.tokens).map(([name, token]) => [
    name,
    new Client(world.url, token),
  ])
  return { world, ...Object.fromEntries(signedIn) }
}

test.each([
  ['001_initial.sql', 'bf8c72c9ff0ded0229ab3b2de9b7ac5a0e62ae16'],
  ['002_audience_and_rescues.sql', '12156f28242c630827a7b2c3c854452f9d86a0db'],
  ['003_accounts.sql', '4b4465c4051e2ef60f5f25111ff39eb8f79b4423'],
  ['004_safety.sql', '6fbf4b708ade84f7df0197aaf420d6c07ad8e8e5'],
  ['005_uploads.sql', '2c793628c947519046797496da3391638f85f3fa'],
  ['006_notices.sql', '411a4ea52ac2f58b9576c4e7f2257f576aaa2255'],
])('%s is released, so a change to it goes in a new file', (name, sum) => {
  expect(hash('sha1', readFileSync(packagePath(`server/migrations/${name}`)))).toBe(sum)
})

test('format 1 opens whole: sessions, moments in every state, tics and files', async () => {
  const { world, adult, teen, friend } = await openFormat1()
  const ownerOf = (id) => (id === old.ids.teenLive ? teen : adult)
  expect(await adult.ok('GET /me')).toMatchObject(old.me)
  expect(await adult.ok('GET /me/notifications')).toEqual({
    tics: true,
    endingSoon: true,
    theme: false,
  })
  for (const [state, { moment, tics }] of Object.entries(old.moments)) {
    const owner = ownerOf(moment.id)
    const rejection = moment.rejection && { code: moment.rejection.code }
    expect(await owner.moment(moment), state).toMatchObject({
      ...moment,
      rejection,
      giverCount: tics.items.length,
    })
    expect(await owner.ok(`GET /moments/${moment.id}/tics`), state).toMatchObject({
      ...tics,
      items: tics.items.map((tic) => ({ ...tic, leftSec: null })),
    })
  }
  for (const [key, sum] of Object.entries(old.files))
    expect(hash('sha1', await ownerOf(key.split('_')[0]).download(key)), key).toBe(sum)
  for (const state of ['deleted', 'suspendedOwner', 'deletedOwner', 'hidden', 'held'])
    expect(await statusOf(friend, `GET /moments/${old.ids[state]}`), state).toBe(404)
  expect(await idsIn(adult, '/memories')).toEqual([old.ids.expired])
  expect(await idsIn(adult, '/blocks')).toEqual([old.people.blocked])
  expect(await idsIn(adult, '/friend-requests')).toEqual([old.people.stranger])
  expect((await adult.moment({ id: old.ids.revived })).lifeMinutes).toBe(
    (2 * DAY) / MINUTE + 30
  )

  const locked = await friend.moment({ id: old.ids.locked })
  expect((await friend.download(locked.mediaKey)).length).toBeGreaterThan(0)
  expect(await adult.verdictOn({ id: old.ids.pendingPhoto })).toMatchObject({
    status: 'live',
  })
  expect(await adult.verdictOn({ id: old.ids.pendingPeek })).toMatchObject({
    status: 'live',
    durationSec: 6,
  })
  const given = world.ctx.db.get('SELECT * FROM tics')
  const again = { giver: given.giver, level: 1, total: 9999, leftSec: 1, at: world.now() }
  expect(() => insertTic(world.ctx.db, given.moment, again)).toThrow(/already gave/)
  expect(world.ctx.db.all('PRAGMA foreign_key_check')).toEqual([])
})

test("format 1: a minor's moments become Friends, and a hidden one can get its time back", async () => {
  const { world, adult, friend, stranger } = await openFormat1()
  const { teenLive, live, hidden } = old.ids
  expect((await friend.moment({ id: teenLive })).audience).toBe('friends')
  expect((await friend.moment({ id: live })).audience).toBe('everyone')
  expect(await idsIn(friend, '/feed')).toContain(teenLive)
  expect(await idsIn(stranger, '/feed')).toContain(live)
  expect(await idsIn(stranger, '/feed')).not.toContain(teenLive)

  world.advance(HOUR)
  restoreMoment(
    world.ctx,
    world.ctx.db.value('SELECT pk FROM moments WHERE id = ?', hidden)
  )
  // It was hidden the instant that it was published.
  expect(Date.parse((await adult.moment({ id: hidden })).expiresAt)).toBe(
    world.now() + DAY
  )
})

test('format 1: every sign-in name opens the account that it always did', async () => {
  const { world } = await openFormat1()
  // The sign-in name of @stranger is the handle of @adult, and both have the same password.
  for (const name of ['adult', 'teen', 'friend', 'stranger', 'moderator', 'no_profile']) {
    const credential = { login: old.logins[name], password: SAMPLE_PASSWORD }
    const { user } = await world.visitor.ok('POST /auth/session', {
      provider: 'password',
      credential,
    })
    expect(user.id, name).toBe(old.people[name])
  }
})

test('a database from 0.2.0 keeps every tic, with the time that was left', () => {
  const [folder, released] = [tempFolder(), tempFolder()]
  cpSync(`${FORMAT_1}/folder`, folder, { recursive: true })
  cpSync(packagePath('server/migrations'), released, {
    recursive: true,
    filter: (path) => !path.endsWith('.sql') || /00[1-6]_\w+\.sql$/.test(path),
  })
  const sqlite = new Sqlite(`${folder}/moments.sqlite`)
  migrate(sqlite, released)
  sqlite.exec('UPDATE tics SET left_sec = running_total + giver')
  const tics = () => sqlite.prepare('SELECT * FROM tics ORDER BY moment, giver').all()
  const before = tics()
  expect(before.length).toBeGreaterThan(2)
  expect(sqlite.pragma('user_version', { simple: true })).toBe(6)

  migrate(sqlite)
  expect(tics()).toEqual(before)
  expect(sqlite.pragma('integrity_check', { simple: true })).toBe('ok')
  sqlite.close()
})
