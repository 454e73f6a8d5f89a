import { execFile } from 'node:child_process'
import { setTimeout as sleep } from 'node:timers/promises'
import { promisify } from 'node:util'
import sharp from 'sharp'
import { expect, test } from 'vitest'
import { ffmpegOutput, PEEK, range } from '../../test'
import { startProcess } from '../../test/real-process'

/** Of a process and its children. */
async function residentMb(pid) {
  const { stdout } = await promisify(execFile)('ps', ['-A', '-o', 'pid=,ppid=,rss='])
  return stdout
    .trim()
    .split('\n')
    .map((line) => line.trim().split(/\s+/).map(Number))
    .filter(([own, parent]) => own === pid || parent === pid)
    .reduce((sum, [, , kilobytes]) => sum + kilobytes / 1024, 0)
}

test('12 saved peeks and three 200 MP progressive JPEGs at once stay under 1.5 GB', async () => {
  const server = await startProcess({ people: 3 })
  const clip = await ffmpegOutput(
    '-f lavfi -i color=blue:s=1280x720:d=1 -preset ultrafast'
  )
  const huge = await sharp({
    create: { width: 16_320, height: 12_240, channels: 3, background: 'blue' },
  })
    .jpeg({ progressive: true })
    .toBuffer()
  const peeks = await Promise.all(
    range(12).map(async (index) => {
      const poster = server.people[index % 3]
      return { poster, ...(await poster.publish(clip, { ...PEEK, overlayText: 'Hi' })) }
    })
  )

  let [peak, busy] = [0, true]
  const work = Promise.all([
    Promise.all(server.people.map((poster) => poster.publish(huge))),
    ...peeks.map(({ poster, id }) => poster.ok(`GET /moments/${id}/export`)),
  ]).finally(() => (busy = false))
  for (; busy; await sleep(50)) peak = Math.max(peak, await residentMb(server.pid))
  expect((await work)[0].map(({ status }) => status)).toEqual(['live', 'live', 'live'])
  // One such JPEG needs 600 MB, so the samples did see the work.
  expect(peak).toBeGreaterThan(600)
  expect(peak).toBeLessThan(1500)
}, 300_000)
