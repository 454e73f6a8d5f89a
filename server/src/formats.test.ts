import { hash } from 'node:crypto'
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { HOUR } from '@moments/core'
import Sqlite from 'better-sqlite3'
import { expect, test } from 'vitest'
import { Client, MONDAY, photo, SAMPLE_PASSWORD, startWorld } from '../test'
import { tempFolder } from '../test/real-process'
import { packagePath } from './base/paths'

const FORMAT_1 = readFileSync(packagePath('server/migrations/001_initial.sql'), 'utf8')
const MOMENT = 'ab000000-0000-4000-8000-000000000001'

test('a released migration is never edited: a change goes in a new file', () => {
  expect(hash('sha1', FORMAT_1)).toBe('bf8c72c9ff0ded0229ab3b2de9b7ac5a0e62ae16')
})

test('a data folder in format 1 opens whole', async () => {
  const DATA_DIR = tempFolder()
  const posted = MONDAY - HOUR
  new Sqlite(join(DATA_DIR, 'moments.sqlite'))
    .exec(`${FORMAT_1}
      PRAGMA user_version = 1;
      INSERT INTO users (pk, id, auth_subject, password_hash, handle, display_name, created_at) VALUES
        (1, 'u1', 'password:old', 'scrypt:16384,8,5:e9e098041342c1de6942e5b5bd40a34f:e247775ca99b32d9f7e2ebc7bd5307aab9ee3b214e9e691d9ceee475965f8dd0', 'old', 'Sample', 0),
        (2, 'u2', 'password:giver', NULL, 'giver', 'Sample', 0);
      INSERT INTO moments (pk, id, owner, kind, status, width, height, created_at, published_at,
        listed_at, expires_at, total_tic_minutes, fully_unlocked)
      VALUES (1, '${MOMENT}', 1, 'photo', 'live', 300, 200, ${posted}, ${posted}, ${posted}, ${posted + 26 * HOUR}, 120, 1);
      INSERT INTO tics VALUES (1, 2, 3, 120, 120, ${posted});`)
    .close()
  mkdirSync(join(DATA_DIR, 'media/ab', MOMENT), { recursive: true })
  writeFileSync(join(DATA_DIR, 'media/ab', MOMENT, 'photo.jpg'), photo)

  const world = await startWorld({ env: { DATA_DIR } })
  const credential = { login: 'old', password: SAMPLE_PASSWORD }
  const owner = new Client(
    world.url,
    (await world.visitor.ok('POST /auth/session', { provider: 'password', credential }))
      .token
  )
  const [moment] = (await owner.ok('GET /feed')).items
  expect(moment).toMatchObject({ id: MOMENT, expiresAt: '2027-03-02T09:00:00.000Z' })
  expect(await owner.download(moment.mediaKey)).toEqual(photo)
  expect((await owner.ok(`GET /moments/${MOMENT}/tics`)).items).toMatchObject([
    { giver: { handle: 'giver' }, level: 3 },
  ])
})
