import { spawnSync } from 'node:child_process'
import { DAY } from '@moments/core'
import Sqlite from 'better-sqlite3'
import { expect, test } from 'vitest'
import { Client, photo, range, startCast } from '../../../test'
import { addModerator, report } from '../../../test/office'
import { databaseFile } from '../../base/db'

const MARK = 'zq7x'

/** Read by another process: closing a database file here would drop SQLite's locks on it. */
function filesWithMark(folder) {
  const { stdout, status } = spawnSync('grep', ['-ral', MARK, folder], {
    encoding: 'utf8',
  })
  expect([0, 1]).toContain(status)
  return stdout.split('\n').filter(Boolean)
}

async function deletedAccount() {
  const { world, owner, friend } = await startCast()
  const { office } = addModerator(world)
  const leaver = await Client.signUp(world.url, `${MARK}_first`, `Name ${MARK}`)
  await leaver.ok('PATCH /me', { handle: `${MARK}_second` })
  const post = () => leaver.publish(photo, { overlayText: `Text ${MARK}` })
  const [kept, withdrawn, removed] = [await post(), await post(), await post()]
  await leaver.verdictOn(
    await leaver.upload(photo, {}, { 'Idempotency-Key': `key-${MARK}` })
  )
  await leaver.tic(await owner.publish(photo), 1)
  // A note that fills more than one page of the database.
  const note = `${'👨‍👩‍👧‍👦'.repeat(400)} ${MARK}`
  await report(leaver, { ownerId: owner.id }, { note })
  for (const moment of [kept, withdrawn])
    await report(friend, moment, { note: `About ${MARK}` })
  await office.act('remove', removed.id, { note: `Warned ${MARK}` })
  await leaver.ok(`DELETE /moments/${withdrawn.id}`)
  // Enough later rows to split the pages that hold theirs.
  world.ctx.db.transaction(() => range(300).map((index) => world.person(`z${index}`)))
  await leaver.ok('DELETE /me')
  world.advance(7 * DAY)
  expect(filesWithMark(world.folder)).not.toEqual([])
  return { world, office }
}

test("after a purge an account's text is in no file, while the server still runs", async () => {
  const { world, office } = await deletedAccount()
  await world.minuteJob()
  expect(filesWithMark(world.folder)).toEqual([])
  expect(await office.read('?queue=log')).toContain(
    'Removed a moment by a deleted account'
  )
  expect(await office.read()).toMatch(
    /@owner.*1 person reported this account ?a deleted account/
  )
})

test('a reader that holds the log open only puts that off until the next minute', async () => {
  const { world } = await deletedAccount()
  const reader = new Sqlite(databaseFile(world.folder), { readonly: true })
  reader.exec('BEGIN; SELECT count(*) FROM users')
  await world.minuteJob()
  expect(filesWithMark(world.folder)).not.toEqual([])
  reader.close()
  await world.minuteJob()
  expect(filesWithMark(world.folder)).toEqual([])
})
