// A moving GIF or WebP becomes a video first: most builds of ffmpeg cannot read the latter.
import { open, rm, stat } from 'node:fs/promises'
import { join } from 'node:path'
import sharp from 'sharp'
import { blameDamage, FileFault } from './faults'
import { runTool, splitArgs, THREADS } from './ffmpeg'
import { readBytes } from './file-bytes'
import type { EncodePlan } from './probe'
import { BT709_TAGS, FPS, frameCount } from './video'

export type Animation = {
  width: number
  height: number
  seconds: number
  /** The second at which each frame leaves the screen. */
  ends: number[]
}

const MAX_BYTES = 100 * 1024 * 1024
/** Of all frames together, which are unpacked on disk. */
const MAX_PIXELS = 600_000_000
const MAX_FRAME_PIXELS = 4096 * 2160
/** libvips's own format is this header and then bare pixels. */
const VIPS_HEADER_BYTES = 64

/** Browsers show a frame that asks for 10 ms or less for 100. */
const shownMs = (delay = 0): number => (delay <= 10 ? 100 : delay)

/** Gives null for a file that is neither a GIF nor a WebP. */
export async function readAnimation(file: string): Promise<Animation | null> {
  const signature = (await readBytes(file, 0, 12)).toString('latin1')
  if (!/^(GIF8|RIFF.{4}WEBP)/s.test(signature)) return null
  if ((await stat(file)).size > MAX_BYTES) throw new FileFault('video_too_heavy')
  const about = await sharp(file, { limitInputPixels: false })
    .metadata()
    .catch(blameDamage)
  const { width, height, pages = 1, delay = [] } = about
  if (pages < 2) throw new FileFault('still_picture')
  if (width * height > MAX_FRAME_PIXELS || width * height * pages > MAX_PIXELS)
    throw new FileFault('video_too_heavy')
  let seconds = 0
  const ends = Array.from({ length: pages }, (_, page) => {
    seconds += shownMs(delay[page]) / 1000
    return seconds
  })
  return { width, height, seconds, ends }
}

async function* framesOf(
  unpacked: string,
  { width, height, ends }: Animation,
  plan: EncodePlan
): AsyncGenerator<Buffer> {
  const size = width * height * 3
  const file = await open(unpacked)
  try {
    for (let frame = 0, page = 0; frame < frameCount(plan); frame++) {
      const time = plan.startSec + (frame + 0.5) / FPS
      while (page < ends.length - 1 && (ends[page] as number) <= time) page++
      const position = VIPS_HEADER_BYTES + page * size
      yield (await file.read(Buffer.alloc(size), 0, size, position)).buffer
    }
  } finally {
    await file.close()
  }
}

/** Writes the planned part as a lossless video in `folder`, and gives its path. */
export async function animationAsVideo(
  file: string,
  animation: Animation,
  plan: EncodePlan,
  folder: string,
  signal: AbortSignal
): Promise<string> {
  const [unpacked, video] = [join(folder, 'frames.v'), join(folder, 'frames.mov')]
  await sharp(file, { animated: true, failOn: 'error', limitInputPixels: MAX_PIXELS })
    .flatten({ background: 'white' })
    .toFile(unpacked)
    .catch(blameDamage)
  const args = splitArgs(`
    -f rawvideo -pix_fmt rgb24 -s ${animation.width}x${animation.height} -r ${FPS} -i pipe:0
    -vf scale=out_color_matrix=bt709 -pix_fmt yuv444p ${BT709_TAGS}
    -c:v libx264 -preset ultrafast -qp 0 -threads ${THREADS}`)
  const input = framesOf(unpacked, animation, plan)
  await runTool('ffmpeg', [...args, video], { signal, input })
  await rm(unpacked)
  return video
}
