import { execFile } from 'node:child_process'
import { mkdtemp, readFile, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { splitArgs } from '../src/media/ffmpeg'
import { scenePhoto } from './scenes'

/** What ffmpeg writes with these options, to a file with this extension. */
export async function ffmpegOutput(
  options: string,
  extension = 'mp4',
  input?: Buffer
): Promise<Buffer> {
  const folder = await mkdtemp(join(tmpdir(), 'moments-clip-'))
  const file = join(folder, `out.${extension}`)
  try {
    const running = promisify(execFile)('ffmpeg', [
      '-v',
      'error',
      ...splitArgs(options),
      file,
    ])
    running.child.stdin?.end(input)
    await running
    return await readFile(file)
  } finally {
    await rm(folder, { recursive: true })
  }
}

/** A sunrise over one of the drawn scenes, with a soft tone. */
export async function sunriseClip(seed: number, seconds: number): Promise<Buffer> {
  const count = seconds * 3
  const frames = await Promise.all(
    Array.from({ length: count }, (_, index) =>
      scenePhoto(seed, 576, 720, 0.25 + (0.75 * index) / count)
    )
  )
  return ffmpegOutput(
    `-f image2pipe -framerate 3 -i - -f lavfi -i sine=220:d=${seconds},volume=0.3 -preset ultrafast`,
    'mp4',
    Buffer.concat(frames)
  )
}
