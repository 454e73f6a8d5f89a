import { freezePoints, MAX_PEEK_SEC } from '@moments/core'
import { FRAME_SIDE } from './check/frame'
import { FileFault } from './faults'
import {
  inputArgs,
  type RunOptions,
  runTool,
  splitArgs,
  THREADS,
  VideoToolRefused,
} from './ffmpeg'
import type { EncodePlan, VideoFacts } from './probe'
import { scaleToBt709, type VideoColour } from './video-colour'

export const FPS = 30
const SAMPLE_RATE = 48_000

/** A video file, and the part of it to keep. */
export type Clip = VideoFacts & EncodePlan & { file: string }

/** No metadata, and the same bytes each time from the same input. */
const BARE_MP4 = splitArgs(
  '-map_metadata -1 -map_chapters -1 -fflags +bitexact -movflags +faststart -f mp4'
)
export const BT709_TAGS =
  '-colorspace bt709 -color_primaries bt709 -color_trc bt709 -color_range tv'
/** NAL type 6 carries encoder and camera notes inside the stream. */
const H264 = splitArgs(`
  -c:v libx264 -preset veryfast -crf 24 -maxrate 4M -bufsize 8M -pix_fmt yuv420p
  ${BT709_TAGS} -bsf:v filter_units=remove_types=6`)

/** Each freeze point gets a key frame that nothing before it refers to, so cuts need no encoder. */
export const PEEK_ARGS = [
  ...H264,
  ...splitArgs(`-forced-idr 1 -force_key_frames ${freezePoints(MAX_PEEK_SEC).join(',')}`),
  ...splitArgs('-c:a aac -b:a 128k -ac 2'),
  ...BARE_MP4,
]

const SHRINK = 'min(1,min(720/min(iw*sar,ih),1280/max(iw*sar,ih)))'
const even = (side: string): string => `'max(2,round(${side}*${SHRINK}/2)*2)'`

export function fitTo720p(colour: VideoColour): string {
  const size = `${even('iw*sar')}:${even('ih')}`
  return `${scaleToBt709(size, colour)},setsar=1,format=yuv420p`
}

/** With no encoder beside it, a decoder needs more threads to fill the cores. Each holds frames. */
const readingThreads = (pixels: number): number =>
  (pixels <= 1920 * 1080 ? 2 : 1) * THREADS

/** What ffmpeg holds while it reads, or encodes, frames of this many pixels. */
export const readingMegabytes = (pixels: number): number =>
  70 + (pixels * 4 * (readingThreads(pixels) + 1)) / 1e6
export const encodingMegabytes = (pixels: number): number => 180 + (pixels * 22) / 1e6

export const frameCount = ({ seconds }: { seconds: number }): number =>
  Math.round(seconds * FPS)

/**
 * How to read the part to keep. The check and both encodes share it, so they see the same frames.
 * A screen recording has no frames while nothing moves, so reading starts at the frame that is
 * on screen when the part begins, and the last frame stays to the end.
 */
function reading(
  clip: Clip,
  threads?: number
): { input: string[]; picture: string; sound: string } {
  const { file, startSec, seconds, frameTimes } = clip
  const onScreenSince = frameTimes.reduce(
    (latest, time) => (time <= startSec ? Math.max(latest, time) : latest),
    0
  )
  const seekSec = Math.floor(onScreenSince * 1000) / 1000
  const lead = startSec - seekSec
  const first = frameCount({ seconds: lead })
  const end = first + frameCount(clip)
  return {
    input: [
      ...splitArgs(`-filter_threads ${THREADS} -ss ${seekSec.toFixed(3)}`),
      ...inputArgs(file, threads),
      ...splitArgs('-map 0:V:0'),
    ],
    picture: `fps=${FPS}:start_time=0:eof_action=pass,tpad=stop_mode=clone:stop=${end},trim=start_frame=${first}:end_frame=${end},setpts=N/${FPS}/TB`,
    sound: `aresample=${SAMPLE_RATE}:async=1:first_pts=0,atrim=start=${lead.toFixed(4)}:duration=${seconds.toFixed(4)},asetpts=PTS-STARTPTS`,
  }
}

export async function encodePeek(
  clip: Clip,
  target: string,
  options: RunOptions
): Promise<void> {
  const { input, picture, sound } = reading(clip)
  const output = `-vf ${picture},${fitTo720p(clip.colour)} -r ${FPS} -threads ${THREADS}
    ${clip.sound === null ? '' : `-map 0:${clip.sound} -af ${sound}`}`
  let written = 0
  const complaints = await runTool(
    'ffmpeg',
    [...input, ...splitArgs(output), ...PEEK_ARGS, target],
    {
      ...options,
      onFrames: (count) => {
        written = count
        options.onFrames?.(count)
      },
    }
  )
  // The source goes once this is stored, so an exit of 0 is not proof enough.
  if (written < frameCount(clip)) throw new VideoToolRefused(complaints)
}

const FRAME_BYTES = FRAME_SIDE * FRAME_SIDE * 3
const UNDECODABLE = /Invalid data found|Decode error rate|decoding for stream \d+ failed/i

/** Scaling is three times as quick if it shrinks first, to an even size, and converts colour after. */
function fitToFrame(colour: VideoColour): string {
  const shrink = `scale=${FRAME_SIDE + 1}:${FRAME_SIDE + 1}:flags=area`
  return `${shrink},${scaleToBt709('iw:ih', colour)},format=rgb24,crop=${FRAME_SIDE}:${FRAME_SIDE}`
}

/**
 * Lends every frame that the peek will have, as the check sees it. Each buffer is written again
 * `FPS` frames later: half a gigabyte of garbage a clip would keep the collector busy.
 */
export async function readFrames(
  clip: Clip,
  signal: AbortSignal,
  onFrame: (frame: Buffer) => void
): Promise<void> {
  const { input, picture } = reading(clip, readingThreads(clip.pixels))
  const output = `-vf ${picture},${fitToFrame(clip.colour)} -r ${FPS} -threads 1 -f rawvideo pipe:1`
  const second = Buffer.allocUnsafe(FPS * FRAME_BYTES)
  let [filled, count] = [0, 0]
  const onOutput = (chunk: Buffer): void => {
    for (let read = 0; read < chunk.length; ) {
      const frame = second.subarray((count % FPS) * FRAME_BYTES).subarray(0, FRAME_BYTES)
      const copied = chunk.copy(frame, filled, read)
      read += copied
      filled += copied
      if (filled < FRAME_BYTES) return
      onFrame(frame)
      ;[filled, count] = [0, count + 1]
    }
  }
  const failure = await runTool('ffmpeg', [...input, ...splitArgs(output)], {
    signal,
    onOutput,
  }).then(
    (complaints) => count < frameCount(clip) && new VideoToolRefused(complaints),
    (error: unknown) => error
  )
  if (!failure) return
  const isDamaged =
    failure instanceof VideoToolRefused &&
    UNDECODABLE.test(failure.complaints) &&
    // ffmpeg fails at the very end when most of the frames could not be decoded.
    (count === 0 || count === frameCount(clip))
  throw isDamaged ? new FileFault('damaged_video') : failure
}

export async function firstFrame(
  peek: string,
  target: string,
  signal: AbortSignal
): Promise<void> {
  const output = splitArgs('-frames:v 1 -c:v png -compression_level 0 -f image2pipe')
  await runTool('ffmpeg', [...inputArgs(peek), ...output, target], { signal })
}

/**
 * Copies a peek up to a freeze point. `-t` alone cuts by decoding order and lets locked
 * frames through, so packets are dropped by presentation time. Sound stops two AAC frames
 * early, because each frame overlaps the next.
 */
export async function cutPeek(
  master: string,
  target: string,
  seconds: number,
  signal: AbortSignal
): Promise<void> {
  const dropFrom = (time: number): string => `noise=amount=0:drop='gte(pts*tb\\,${time})'`
  const cut = `-t ${seconds} -c copy -bsf:v ${dropFrom(seconds - 0.5 / FPS)} -bsf:a ${dropFrom(seconds - 2048 / SAMPLE_RATE)}`
  const args = [...inputArgs(master), ...splitArgs(cut), ...BARE_MP4, target]
  await runTool('ffmpeg', args, { signal })
}

/** Draws a picture of the peek's own size over every frame. */
export async function overlayPeek(
  peek: string,
  overlay: string,
  target: string,
  signal: AbortSignal
): Promise<void> {
  const inputs = [...inputArgs(peek), '-f', 'png_pipe', '-i', overlay]
  const output = splitArgs(`-filter_complex overlay -c:a copy -threads ${THREADS}`)
  await runTool('ffmpeg', [...inputs, ...output, ...H264, ...BARE_MP4, target], {
    signal,
  })
}
