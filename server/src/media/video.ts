import { freezePoints, MAX_PEEK_SEC, MINUTE } from '@moments/core'
import { FRAME_SIDE } from './check/frame'
import { inputArgs, runTool, splitArgs } from './ffmpeg'
import type { EncodePlan } from './probe'

const FPS = 30
const SAMPLE_RATE = 48_000
const ENCODE_TIMEOUT = 15 * MINUTE

/** No metadata, and the same bytes each time from the same input. */
const BARE_MP4 = splitArgs(
  '-map_metadata -1 -map_chapters -1 -fflags +bitexact -movflags +faststart -f mp4'
)
/** NAL type 6 carries encoder and camera notes inside the stream. */
const H264 = splitArgs(`
  -c:v libx264 -preset veryfast -crf 24 -maxrate 4M -bufsize 8M -pix_fmt yuv420p
  -colorspace bt709 -color_primaries bt709 -color_trc bt709 -color_range tv
  -bsf:v filter_units=remove_types=6`)

const SHRINK = 'min(1,min(720/min(iw*sar,ih),1280/max(iw*sar,ih)))'
const even = (side: string): string => `'max(2,round(${side}*${SHRINK}/2)*2)'`
const FIT_720P = `scale=${even('iw*sar')}:${even('ih')}`
export const HDR_TO_LINEAR =
  'zscale=t=linear:npl=203,format=gbrpf32le,zscale=p=bt709,tonemap=mobius:desat=0'
const TONE_MAP = `${HDR_TO_LINEAR},zscale=t=bt709:m=bt709:r=tv`

export function pictureFilter({ hdr }: EncodePlan): string {
  const colour = hdr ? `,${TONE_MAP}` : ':out_color_matrix=bt709:out_range=tv'
  return `fps=${FPS}:start_time=0,${FIT_720P}${colour},setsar=1,format=yuv420p`
}

/** Each freeze point gets a key frame that nothing before it refers to, so cuts need no encoder. */
export function masterArgs({ sound }: EncodePlan): string[] {
  const audio = `-map 0:${sound} -af aresample=${SAMPLE_RATE}:async=1:first_pts=0 -c:a aac -b:a 128k -ac 2`
  return [
    ...H264,
    ...splitArgs(
      `-forced-idr 1 -force_key_frames ${freezePoints(MAX_PEEK_SEC).join(',')}`
    ),
    ...(sound === null ? [] : splitArgs(audio)),
    ...BARE_MP4,
  ]
}

type OnFrame = (pixels: Buffer) => void
const EACH_SECOND = `select='not(mod(n,${FPS}))',scale=${FRAME_SIDE}:${FRAME_SIDE}`
const RAW_FRAMES = splitArgs('-fps_mode passthrough -pix_fmt rgb24 -f rawvideo pipe:1')

function splitFrames(onFrame: OnFrame): (chunk: Buffer) => void {
  const size = FRAME_SIDE * FRAME_SIDE * 3
  let unread = Buffer.alloc(0)
  return (chunk) => {
    for (
      unread = Buffer.concat([unread, chunk]);
      unread.length >= size;
      unread = unread.subarray(size)
    ) {
      onFrame(unread.subarray(0, size))
    }
  }
}

/** Encodes a peek, handing over a frame of each second as it goes, for the check. */
export async function encodePeek(
  source: string,
  target: string,
  plan: EncodePlan,
  signal: AbortSignal,
  onFrame: OnFrame
): Promise<void> {
  const seconds = plan.seconds.toFixed(3)
  const graph = `[0:V:0]${pictureFilter(plan)},trim=end=${seconds},split[peek][check];[check]${EACH_SECOND}[frames]`
  const args = [
    ...splitArgs(`-ss ${plan.startSec.toFixed(3)}`),
    ...inputArgs(source),
    ...[
      '-filter_complex',
      graph,
      '-map',
      '[peek]',
      '-t',
      seconds,
      ...masterArgs(plan),
      target,
    ],
    ...['-map', '[frames]', ...RAW_FRAMES],
  ]
  await runTool('ffmpeg', args, {
    timeout: ENCODE_TIMEOUT,
    signal,
    onOutput: splitFrames(onFrame),
  })
}

/** The same frames from a peek that is already encoded. */
export async function samplePeek(
  master: string,
  signal: AbortSignal,
  onFrame: OnFrame
): Promise<void> {
  const args = [...inputArgs(master), '-vf', EACH_SECOND, ...RAW_FRAMES]
  await runTool('ffmpeg', args, {
    timeout: ENCODE_TIMEOUT,
    signal,
    onOutput: splitFrames(onFrame),
  })
}

export async function firstFrame(master: string, target: string): Promise<void> {
  const args = [
    ...inputArgs(master),
    ...splitArgs('-frames:v 1 -c:v png -compression_level 0 -f image2pipe'),
    target,
  ]
  await runTool('ffmpeg', args, { timeout: MINUTE, urgent: true })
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
  await runTool(
    'ffmpeg',
    [...inputArgs(master), ...splitArgs(cut), ...BARE_MP4, target],
    {
      timeout: MINUTE,
      signal,
      urgent: true,
    }
  )
}

/** Draws a picture of the peek's own size over every frame. */
export async function overlayPeek(
  master: string,
  overlay: string,
  target: string,
  signal: AbortSignal
): Promise<void> {
  const args = [
    ...inputArgs(master),
    '-f',
    'png_pipe',
    '-i',
    overlay,
    ...splitArgs('-filter_complex overlay -c:a copy'),
  ]
  await runTool('ffmpeg', [...args, ...H264, ...BARE_MP4, target], {
    timeout: ENCODE_TIMEOUT,
    signal,
  })
}
