import { execFileSync, spawn } from 'node:child_process'
import { once } from 'node:events'
import { rmSync } from 'node:fs'
import { afterAll, beforeAll, expect, test } from 'vitest'
import { BUILT_SERVER } from '../../dev/process'
import { startGarage } from '../../dev/services'
import { clockClip, eventually, PEEK, photo, range, scratchFolder } from '..'
import { startProcess, tempFolder } from '../real-process'
import { storeSuite } from '../store-suite'

const folder = scratchFolder()
let garage = null
beforeAll(async () => {
  garage = await startGarage(folder)
})
afterAll(async () => {
  await garage.stop()
  rmSync(folder, { recursive: true })
})

storeSuite(() => garage.env)

test("a running server's media moves to the bucket, across an interruption, and backs up from it", async () => {
  const server = await startProcess()
  const [poster] = server.people
  const moments = [await poster.publish(await clockClip(8), PEEK)]
  for (const _ of range(30)) moments.push(await poster.publish(photo))
  const everyFile = () =>
    Promise.all(
      moments.flatMap(({ mediaKey, thumbKey }) =>
        [mediaKey, thumbKey].map((key) => poster.download(key))
      )
    )
  const onDisk = () => server.files().filter((file) => file.startsWith('media/'))
  for (const { cardKey } of moments.slice(1)) await poster.download(cardKey)
  const before = await everyFile()

  const env = { ...process.env, ...garage.env, DATA_DIR: server.DATA_DIR }
  expect(() =>
    execFileSync(BUILT_SERVER, ['move-media'], { env, stdio: 'pipe' })
  ).toThrow('Start the server with these S3 settings first')
  await server.stop()
  await server.start(garage.env)
  const count = onDisk().length
  const first = spawn(BUILT_SERVER, ['move-media'], { env })
  const ended = once(first, 'close')
  await eventually(() => expect(onDisk().length).toBeLessThan(count))
  first.kill('SIGKILL')
  await ended
  expect(await everyFile()).toEqual(before)
  expect(await server.command('move-media')).toContain('None is left on the disk')
  expect([onDisk(), await everyFile()]).toEqual([[], before])

  const DATA_DIR = tempFolder()
  expect(await server.command('backup', DATA_DIR)).toContain('31 uploads')
  await server.stop()
  await expect(server.start()).rejects.toThrow('This server keeps media in')
  await server.start({ DATA_DIR })
  expect(await everyFile()).toEqual(before)
})
