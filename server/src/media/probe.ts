import { MAX_PEEK_SEC, MINUTE, roundDuration, type UploadFields } from '@moments/core'
import { FileFault } from './faults'
import { inputArgs, runTool, splitArgs } from './ffmpeg'

type Stream = {
  index: number
  codec_type: string
  codec_name?: string
  width?: number
  height?: number
  color_transfer?: string
  disposition?: { attached_pic: number }
}
type Packet = {
  stream_index: number
  pts_time?: string
  duration_time?: string
  flags: string
}
type Report = { streams: Stream[]; packets?: Packet[]; format: { start_time?: string } }

export type VideoFacts = {
  width: number
  height: number
  seconds: number
  hdr: boolean
  sound: number | null
}
/** The part of a source to keep. `sound` is the index of its audio stream. */
export type EncodePlan = {
  startSec: number
  seconds: number
  hdr: boolean
  sound: number | null
}

const ENTRIES = [
  'format=start_time',
  'stream=index,codec_type,codec_name,width,height,color_transfer',
  'stream_disposition=attached_pic',
  'packet=stream_index,pts_time,duration_time,flags',
].join(':')
/** Room for hours of ordinary video, but not for a file made of nothing but packets. */
const MAX_REPORT_BYTES = 128 * 1024 * 1024
const MAX_FRAME_PIXELS = 8192 * 4352

/** Reads every packet's time: headers omit the length of browser video and hide a cut-off. */
export async function probeVideo(file: string): Promise<VideoFacts> {
  let json = ''
  const tooHeavy = new AbortController()
  const complaints = await runTool(
    'ffprobe',
    [...splitArgs(`-of json=c=1 -show_entries ${ENTRIES}`), ...inputArgs(file)],
    {
      timeout: MINUTE,
      urgent: true,
      signal: tooHeavy.signal,
      onOutput: (chunk) => {
        json += chunk
        if (json.length > MAX_REPORT_BYTES)
          tooHeavy.abort(new FileFault('video_too_heavy'))
      },
    }
  )
  if (/partial file|ended prematurely/.test(complaints))
    throw new FileFault('damaged_video')

  const { streams, packets = [], format }: Report = JSON.parse(json)
  const picture = streams.find(
    (stream) => stream.codec_type === 'video' && !stream.disposition?.attached_pic
  )
  // A stream with no codec name, such as an iPhone's spatial audio, cannot be decoded.
  const sound = streams.find(
    (stream) => stream.codec_type === 'audio' && stream.codec_name
  )
  if (!picture) throw new FileFault(sound ? 'no_picture' : 'not_a_video')

  let end = 0
  for (const { stream_index, pts_time, duration_time, flags } of packets) {
    if (stream_index !== picture.index || flags.includes('D')) continue
    end = Math.max(end, Number(pts_time ?? 0) + Number(duration_time ?? 0))
  }
  const { width, height, color_transfer = '' } = picture
  const seconds = end - Math.max(0, Number(format.start_time ?? 0))
  if (!width || !height || seconds <= 0) throw new FileFault('damaged_video')
  if (width * height > MAX_FRAME_PIXELS) throw new FileFault('video_too_heavy')
  const hdr = ['arib-std-b67', 'smpte2084'].includes(color_transfer)
  return { width, height, seconds, hdr, sound: sound?.index ?? null }
}

export function planEncode(
  { seconds: length, hdr, sound }: VideoFacts,
  trim: Pick<UploadFields, 'trimStartSec' | 'trimEndSec'>
): EncodePlan {
  const { trimStartSec: startSec = 0, trimEndSec = length } = trim
  if (startSec >= length) throw new FileFault('trim_outside')
  const seconds = Math.min(trimEndSec, length) - startSec
  if (roundDuration(seconds) > MAX_PEEK_SEC) throw new FileFault('video_too_long')
  return { startSec, seconds: Math.min(Math.max(seconds, 0.1), MAX_PEEK_SEC), hdr, sound }
}
