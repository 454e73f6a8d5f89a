import { writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { setImmediate as turn } from 'node:timers/promises'
import { MINUTE } from '@moments/core'
import { afterEach, expect, test, vi } from 'vitest'
import { clockClip, photo } from '../../test'
import { pathWithWrapped } from '../../test/clips-and-tools'
import { tempFolder } from '../../test/real-process'
import { MemoryBudget } from './budget'
import { FileFault, Outage } from './faults'
import { runTool, STALL_MS, VideoToolStopped } from './ffmpeg'
import { SOURCE } from './keys'
import { MediaStore } from './store/store'
import { runMediaTask } from './tasks'
import { findVideoToolFault } from './tool-check'

afterEach(() => {
  vi.unstubAllEnvs()
  vi.useRealTimers()
})

const id = 'an-upload'
async function storedUpload(bytes, judge = async () => 'approve') {
  const store = new MediaStore(tempFolder())
  await store.inWorkspace(async (folder) => {
    writeFileSync(join(folder, SOURCE), bytes)
    await store.moveIn(folder, id)
  })
  return {
    store,
    run: (task) => runMediaTask({ store, checker: { judge } }, { id, ...task }),
  }
}
const opening = { type: 'peekOpening', plan: { startSec: 0, seconds: 4 } }

test.each([
  ['ffmpeg', 'exits 1 with an unfamiliar message', 'echo "Gremlin 7" >&2; exit 1'],
  ['ffmpeg', 'exits 0 having done nothing', 'exit 0'],
  [
    'ffmpeg',
    'writes a broken first frame',
    'for last; do :; done; case $last in *.png) echo x > $last; exit;; esac',
  ],
  [
    'ffmpeg',
    'ends an encode early',
    'case "$*" in *libx264*) exec ffmpeg $(echo "$*" | sed "s/-r 30/-frames:v 9/");; esac',
  ],
  ['ffmpeg', 'is killed', 'kill -9 $$'],
  ['ffprobe', 'exits 1 with an unfamiliar message', 'echo "Gremlin 7" >&2; exit 1'],
])(
  'when %s %s, the file is not blamed and a retry publishes it',
  async (tool, _does, shell) => {
    const { run } = await storedUpload(await clockClip(4))
    vi.stubEnv('PATH', pathWithWrapped(tool, shell))
    const failure = await run(opening).catch((error) => error)
    expect(failure).toBeInstanceOf(Error)
    expect(failure).not.toBeInstanceOf(FileFault)
    vi.unstubAllEnvs()
    expect(await run(opening)).toMatchObject({ verdict: 'approve', whole: false })
  }
)

test('a check that is down, or an ffmpeg without zscale, is an outage', async () => {
  const down = await storedUpload(photo, () => Promise.reject(new Error('down')))
  await expect(down.run({ type: 'photo' })).rejects.toBeInstanceOf(Outage)
  const { run } = await storedUpload(await clockClip(4))
  vi.stubEnv(
    'PATH',
    pathWithWrapped('ffmpeg', 'echo "No such filter: zscale" >&2; exit 1')
  )
  await expect(run(opening)).rejects.toBeInstanceOf(Outage)
})

test.each([
  [
    'photo',
    async () => photo,
    [{ type: 'photo' }, { type: 'card' }],
    ['card.avif', 'photo.jpg', 'thumb.jpg'],
  ],
  ['avatar', async () => photo, [{ type: 'avatar' }], ['avatar.jpg']],
  [
    'peek',
    () => clockClip(4),
    [opening, { ...opening, type: 'peekRest' }],
    ['first3s.mp4', 'peek.mp4', 'thumb.jpg'],
  ],
])(
  "a %s's tasks can run twice, and no stored byte changes",
  async (_kind, make, tasks, names) => {
    const { store, run } = await storedUpload(await make())
    const runAll = async () => {
      for (const task of tasks) await run(task)
      expect((await store.list(id)).sort()).toEqual(names)
      return Promise.all(
        names.map(async (name) => (await store.read(id, name)).toArray())
      )
    }
    expect(await runAll()).toEqual(await runAll())
  }
)

test('an ffmpeg that goes on reporting but makes no progress is ended within a minute', async () => {
  const go = join(tempFolder(), 'go')
  const shell = `while echo "frame=$([ -e ${go} ] && echo 2 || echo 1)" >&3; do sleep 0.05; done; exit`
  vi.stubEnv('PATH', pathWithWrapped('ffmpeg', shell))
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] })
  let reported = () => {}
  const progress = () => new Promise((resolve) => (reported = resolve))
  const ended = runTool('ffmpeg', [], { onFrames: (count) => reported(count) }).catch(
    (error) => error
  )
  await progress()
  vi.advanceTimersByTime(STALL_MS - 1)
  writeFileSync(go, '')
  await progress()
  vi.advanceTimersByTime(STALL_MS - 1)
  expect(vi.getTimerCount()).toBe(1)
  vi.advanceTimersByTime(MINUTE - STALL_MS)
  expect(await ended).toBeInstanceOf(VideoToolStopped)
})

test('a missing ffmpeg, or one without zscale, is named', async () => {
  expect(await findVideoToolFault()).toBeNull()
  vi.stubEnv('PATH', pathWithWrapped('ffmpeg', 'ffmpeg "$@" | grep -v zscale; exit'))
  expect(await findVideoToolFault()).toMatch(/^This ffmpeg has no zscale/)
  vi.stubEnv('PATH', tempFolder())
  expect(await findVideoToolFault()).toMatch(/^ffmpeg is missing/)
})

test('work waits its turn for memory, and what is too large for the budget runs alone', async () => {
  const budget = new MemoryBudget(100)
  const running = new Map()
  const leaving = new AbortController()
  const ask = (name, megabytes, signal = new AbortController().signal) =>
    budget.run(megabytes, signal, () => new Promise((end) => running.set(name, end)))
  const after = async (...ended) => {
    for (const name of ended) {
      running.get(name)()
      running.delete(name)
    }
    await turn()
    return [...running.keys()]
  }
  ask('a', 60)
  ask('b', 40)
  ask('huge', 500)
  const left = ask('gone', 100, leaving.signal).catch(() => 'left')
  ask('c', 10)
  expect(await after()).toEqual(['a', 'b'])
  leaving.abort()
  expect([await left, await after('a')]).toEqual(['left', ['b']])
  expect(await after('b')).toEqual(['huge'])
  expect(await after('huge')).toEqual(['c'])
})
