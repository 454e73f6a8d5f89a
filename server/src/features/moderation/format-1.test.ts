import { randomUUID } from 'node:crypto'
import { cpSync, readFileSync } from 'node:fs'
import { DAY } from '@moments/core'
import Sqlite from 'better-sqlite3'
import { expect, test } from 'vitest'
import { Client, startWorld, statusOf } from '../../../test'
import { addModerator } from '../../../test/office'
import { tempFolder } from '../../../test/real-process'
import { databaseFile } from '../../base/db'
import { packagePath } from '../../base/paths'

const FORMAT_1 = packagePath('server/test/format-1')
const old = JSON.parse(readFileSync(`${FORMAT_1}/answers.json`, 'utf8'))

test("format 1's reports, log, declined requests and friend counts carry on", async () => {
  const DATA_DIR = tempFolder()
  cpSync(`${FORMAT_1}/folder`, DATA_DIR, { recursive: true })
  // What the folder lacks, as that release wrote it: a repeat, a dismissal, a declined
  // request, and a friendship with someone who was then suspended.
  const [repeat, dismissed] = [randomUUID(), randomUUID()]
  const pkOf = (name) => `(SELECT pk FROM users WHERE handle = '${name}')`
  new Sqlite(databaseFile(DATA_DIR))
    .exec(`
      INSERT INTO reports SELECT NULL, '${repeat}', reporter, target, moment, 'violence', 'Again', status, created_at FROM reports WHERE pk = 1;
      INSERT INTO reports VALUES (NULL, '${dismissed}', ${pkOf('teen')}, ${pkOf('stranger')}, NULL, 'harassment', NULL, 'dismissed', ${old.now});
      INSERT INTO moderation_log VALUES (NULL, ${pkOf('moderator')}, 'dismiss', '${dismissed}', ${old.now});
      INSERT INTO friend_requests VALUES (NULL, '${randomUUID()}', ${pkOf('stranger')}, ${pkOf('teen')}, 'declined', ${old.now - DAY});
      INSERT INTO friend_spans (user, friend, since) VALUES (${pkOf('teen')}, ${pkOf('suspended')}, 1), (${pkOf('suspended')}, ${pkOf('teen')}, 1);`)
    .close()
  const world = await startWorld({ env: { DATA_DIR }, start: old.now })
  const { office } = addModerator(world)
  const [teen, stranger] = ['teen', 'stranger'].map(
    (name) => new Client(world.url, old.tokens[name])
  )

  expect(await office.read()).toMatch(
    /@adult.*Hidden until you decide.*3 people reported this moment.*@friend: spam, violence.*Sample note Again/
  )
  expect(await office.read('?queue=log')).toMatch(
    /Dismissed reports about @stranger Reported for harassment By @moderator.*Suspended @suspended.*Undo.*Removed a moment by @adult.*Undo/
  )
  expect(
    await statusOf(stranger, 'POST /friend-requests', { userId: old.people.teen })
  ).toBe(409)
  const friendsCount = async () => (await teen.ok('GET /me')).friendsCount
  expect(await friendsCount()).toBe(1)
  await office.act('reinstate', old.people.suspended)
  expect(await friendsCount()).toBe(2)

  await office.act('dismiss', repeat)
  await office.act('restore', old.ids.removed)
  for (const id of [old.ids.hidden, old.ids.removed])
    expect(await statusOf(stranger, `GET /moments/${id}`)).toBe(200)
})
