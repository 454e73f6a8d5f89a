import { MAX_PEEK_SEC, roundDuration, type UploadFields } from '@moments/core'
import { FileFault } from './faults'
import { inputArgs, runTool, splitArgs, VideoToolRefused } from './ffmpeg'
import { type ColourTags, colourOf, type VideoColour } from './video-colour'

type Stream = ColourTags & {
  index: number
  codec_type: string
  codec_name?: string
  width?: number
  height?: number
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
  pixels: number
  seconds: number
  colour: VideoColour
  /** The index of the audio stream. */
  sound: number | null
  /** When each frame appears, in no order. */
  frameTimes: number[]
}
/** The part of a source to keep. */
export type EncodePlan = { startSec: number; seconds: number }
export type Trim = Pick<UploadFields, 'trimStartSec' | 'trimEndSec'>

const ENTRIES = [
  'format=start_time',
  'stream=index,codec_type,codec_name,width,height,color_space,color_primaries,color_transfer',
  'stream_disposition=attached_pic',
  'packet=stream_index,pts_time,duration_time,flags',
].join(':')
/** Room for an hour of ordinary video, but not for a file made of nothing but packets. */
const MAX_REPORT_BYTES = 128 * 1024 * 1024
const MAX_FRAME_PIXELS = 8192 * 4352
/** A camera's sound often runs this far past its last frame. That is no still ending. */
const SOUND_OVERRUN_SEC = 0.25

function blameContainer(error: unknown): never {
  const complaints = error instanceof VideoToolRefused ? error.complaints : ''
  if (/moov atom|EBML|End of file|partial file|error reading header/.test(complaints))
    throw new FileFault('damaged_video')
  if (/not on whitelist|Invalid data found/.test(complaints))
    throw new FileFault('not_a_video')
  throw error
}

async function readReport(file: string): Promise<Report> {
  let json = ''
  const tooHeavy = new AbortController()
  const args = [...splitArgs(`-of json=c=1 -show_entries ${ENTRIES}`), ...inputArgs(file)]
  const complaints = await runTool('ffprobe', args, {
    signal: tooHeavy.signal,
    onOutput: (chunk) => {
      json += chunk
      if (json.length > MAX_REPORT_BYTES) tooHeavy.abort(new FileFault('video_too_heavy'))
    },
  }).catch(blameContainer)
  if (/partial file|ended prematurely/.test(complaints))
    throw new FileFault('damaged_video')
  return JSON.parse(json)
}

/** Reads every packet's time: headers omit the length of browser video and hide a cut-off. */
export async function probeVideo(file: string): Promise<VideoFacts> {
  const { streams, packets = [], format } = await readReport(file)
  // A stream with no codec name, such as an iPhone's spatial audio, cannot be decoded.
  const [picture, sound] = [
    streams.find(
      (stream) => stream.codec_type === 'video' && !stream.disposition?.attached_pic
    ),
    streams.find((stream) => stream.codec_type === 'audio' && stream.codec_name),
  ]
  if (!picture?.codec_name)
    throw new FileFault(sound && !picture ? 'no_picture' : 'not_a_video')

  const origin = Math.max(0, Number(format.start_time ?? 0))
  const startOf = ({ pts_time = '0' }: Packet): number => Number(pts_time) - origin
  const shown = (stream?: Stream): Packet[] =>
    packets.filter(
      ({ stream_index, flags }) => stream_index === stream?.index && !flags.includes('D')
    )
  const endOf = (stream?: Stream): number =>
    shown(stream).reduce(
      (end, packet) => Math.max(end, startOf(packet) + Number(packet.duration_time ?? 0)),
      0
    )
  const [pictureEnd, soundEnd] = [endOf(picture), endOf(sound)]
  const { width, height } = picture
  if (!width || !height || pictureEnd <= 0) throw new FileFault('damaged_video')
  if (width * height > MAX_FRAME_PIXELS) throw new FileFault('video_too_heavy')
  return {
    pixels: width * height,
    seconds: soundEnd > pictureEnd + SOUND_OVERRUN_SEC ? soundEnd : pictureEnd,
    colour: colourOf(picture, Math.min(width, height)),
    sound: sound?.index ?? null,
    frameTimes: shown(picture).map(startOf),
  }
}

export function planEncode(
  { seconds: length }: { seconds: number },
  trim: Trim
): EncodePlan {
  const { trimStartSec: startSec = 0, trimEndSec = length } = trim
  if (startSec >= length) throw new FileFault('trim_outside')
  const seconds = Math.min(trimEndSec, length) - startSec
  if (roundDuration(seconds) > MAX_PEEK_SEC) throw new FileFault('video_too_long')
  return { startSec, seconds: Math.min(Math.max(seconds, 0.1), MAX_PEEK_SEC) }
}
