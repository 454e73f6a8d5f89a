import { ffmpegOutput } from '../dev/clips'

/**
 * A clip that carries its own time: twelve bars spell each frame's number in binary, and the
 * sound is silent but for a tone in the half second after each freeze point.
 */
export function clockClip(seconds) {
  return ffmpegOutput(
    `
    -f lavfi -i nullsrc=s=12x2:r=30:d=${seconds},format=gray,geq='255*mod(floor(N/pow(2,X)),2)',scale=192:192:flags=neighbor,setsar=1
    -f lavfi -i aevalsrc='0.8*sin(2*PI*1000*t)*lt(mod(t+2,5),0.5)':s=48000:d=${seconds}
    -pix_fmt yuv420p -preset ultrafast -c:a pcm_s16le -movflags +faststart`,
    'mov'
  )
}

/** The frame numbers and the times of the tones in a clip, edit lists ignored so nothing hides. */
export async function readClock(clip) {
  const input = '-ignore_editlist 1 -i -'
  const bars = await ffmpegOutput(
    `${input} -fps_mode passthrough -vf scale=12:1:flags=area -pix_fmt gray -f rawvideo`,
    'raw',
    clip
  )
  const frames = Array.from({ length: bars.length / 12 }, (_, frame) =>
    bars
      .subarray(frame * 12, frame * 12 + 12)
      .reduce((sum, bar, bit) => sum + (bar > 127 ? 2 ** bit : 0), 0)
  )

  const pcm = await ffmpegOutput(`${input} -ac 1 -ar 8000 -f s16le`, 'raw', clip)
  const tones = []
  for (let sample = 0; sample < pcm.length / 2; sample++) {
    if (Math.abs(pcm.readInt16LE(sample * 2)) < 20) continue
    tones.push(Math.round(sample / 8000))
    sample += 8000
  }
  return { frames, tones, soundSec: pcm.length / 16_000 }
}
