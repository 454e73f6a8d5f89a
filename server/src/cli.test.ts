import { expect, test } from 'vitest'
import { Client, clockClip, PEEK, photo, readClock, statusOf } from '../test'
import { startProcess, tempFolder } from '../test/real-process'

test('a backup of a running server restores whole, with its media and unfinished uploads', async () => {
  const server = await startProcess()
  const [owner, friend] = server.people
  const clip = await clockClip(20)
  const moments = [await owner.publish(photo), await owner.publish(clip, PEEK)]
  await friend.tic(moments[1], 1)
  const snapshot = () =>
    Promise.all(
      moments.flatMap((moment) => [
        owner.moment(moment),
        owner.download(moment.mediaKey).then(String),
      ])
    )
  const before = await snapshot()
  const unfinished = await owner.upload(clip, PEEK)

  const DATA_DIR = tempFolder()
  expect(await server.command('backup', DATA_DIR)).toContain('3 uploads')
  await expect(server.command('backup', DATA_DIR)).rejects.toThrow('is not empty')
  for (const { id } of moments) await owner.ok(`DELETE /moments/${id}`)
  await server.stop()

  await server.start({ DATA_DIR })
  expect(await snapshot()).toEqual(before)
  const { frames } = await readClock(
    await friend.download((await friend.moment(moments[1])).mediaKey)
  )
  expect(frames).toHaveLength(8 * 30)
  expect(await owner.verdictOn(unfinished)).toMatchObject({
    status: 'live',
    durationSec: 20,
  })
})

test('reset-password prints a working password and signs the account out', async () => {
  const server = await startProcess()
  const forgetful = await Client.signUp(server.url, 'forgetful')
  const [, login, password] = (
    await server.command('reset-password', '@Forgetful')
  ).match(/name: (.+)\n.*: (.+)/)
  expect(await statusOf(forgetful, 'GET /me')).toBe(401)
  const { user } = await forgetful.ok('POST /auth/session', {
    provider: 'password',
    credential: { login, password },
  })
  expect(user.id).toBe(forgetful.id)
  expect(await server.command('add-moderator', 'forgetful')).toContain(
    'can now sign in at /moderation'
  )
  await expect(server.command('add-moderator', 'nobody')).rejects.toThrow('No account')
  await expect(server.command('nonsense')).rejects.toThrow('Usage')
})
