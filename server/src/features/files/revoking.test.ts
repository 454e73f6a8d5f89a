// A picture is authorised from memory. Whatever ends the right to it has to reach that memory.
import { DAY } from '@moments/core'
import { describe, expect, onTestFinished, test } from 'vitest'
import { photo, startCast } from '../../../test'
import { MEDIA_COOKIE } from '../../base/cookies'
import { Db, databaseFile } from '../../base/db'
import { recordsOf } from '../../records/events'
import { eraseMoment, hideMoment } from '../../records/moments/write'
import { mediaSecret, revokeSessions } from '../../records/sessions'
import { closeAccount } from '../../records/users'

const PROOFS = {
  token: ({ token }) => ({ authorization: `Bearer ${token}` }),
  cookie: ({ token }) => ({ cookie: `${MEDIA_COOKIE}=${mediaSecret(token)}` }),
}

/** A friend who has just fetched a card. */
async function watching(proof) {
  const cast = await startCast()
  const moment = await cast.owner.publish(photo)
  async function status(headers = PROOFS[proof](cast.friend)) {
    const reply = await fetch(`${cast.world.url}/api/media/${moment.cardKey}`, {
      headers,
    })
    await reply.arrayBuffer()
    expect(reply.headers.get('x-content-type-options')).toBe('nosniff')
    expect(reply.headers.get('cache-control')).toMatch(
      reply.ok ? /^private,/ : /^no-store$/
    )
    return reply.status
  }
  expect(await status()).toBe(200)
  return { ...cast, moment, status }
}

const block = ({ db }, by, of) =>
  db.run('INSERT INTO blocks VALUES (?, ?, 0)', by.pk, of.pk)
const ENDINGS = [
  ['signing out', 401, (records, { friend }) => revokeSessions(records, friend.pk)],
  [
    'a suspended viewer',
    401,
    (records, { friend }) => closeAccount(records, friend.pk, 'suspended'),
  ],
  [
    'a suspended owner',
    404,
    (records, { owner }) => closeAccount(records, owner.pk, 'suspended'),
  ],
  ['being blocked', 404, (records, { owner, friend }) => block(records, owner, friend)],
  ['blocking', 404, (records, { owner, friend }) => block(records, friend, owner)],
  ['hiding', 404, (records) => hideMoment(records, 1)],
  ['deleting', 404, (records, { moment }) => eraseMoment(records, moment.id)],
]

describe.each(Object.keys(PROOFS))('with a %s', (proof) => {
  test.each(ENDINGS)(
    '%s refuses the next request with %i',
    async (_name, refusal, end) => {
      const cast = await watching(proof)
      end(cast.world.ctx, cast)
      expect(await cast.status()).toBe(refusal)
    }
  )

  test("so does an operator's command, from another process", async () => {
    const { world, friend, status } = await watching(proof)
    const db = new Db(databaseFile(world.folder))
    onTestFinished(() => db.close())
    revokeSessions(recordsOf(db), friend.pk)
    expect(await status()).toBe(401)
  })

  test('so does the clock alone, for the moment and then for the session', async () => {
    const { world, status } = await watching(proof)
    world.advance(DAY)
    expect([await status(), await status()]).toEqual([404, 404])
    world.advance(31 * DAY)
    expect(await status()).toBe(401)
  })
})

test('a cookie that has just been used is still no token, nor a token a cookie', async () => {
  const { friend, status } = await watching('cookie')
  expect(await status(PROOFS.token(friend))).toBe(200)
  expect(await status({ authorization: `Bearer ${mediaSecret(friend.token)}` })).toBe(401)
  expect(await status({ cookie: `${MEDIA_COOKIE}=${friend.token}` })).toBe(401)
})

test('what is read inside a write that rolls back is not remembered', async () => {
  const { world, owner, friend, status } = await watching('token')
  const { db, momentCache } = world.ctx
  block(world.ctx, owner, friend)
  expect(() =>
    db.transaction(() => {
      db.run('DELETE FROM blocks')
      expect(momentCache.blockedWith(friend.pk)).toEqual([])
      throw new Error('undone')
    })
  ).toThrow('undone')
  expect(await status()).toBe(404)
})
