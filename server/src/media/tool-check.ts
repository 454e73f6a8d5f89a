import { runTool } from './ffmpeg'

const REMEDY = 'Peeks need ffmpeg with libx264 and zscale (on macOS, ffmpeg-full).'

async function listed(tool: 'ffmpeg' | 'ffprobe', list: string): Promise<string> {
  let text = ''
  await runTool(tool, [list], { onOutput: (chunk) => (text += chunk) })
  return text
}

/** What keeps this machine from converting peeks, in words for its operator. */
export async function findVideoToolFault(): Promise<string | null> {
  const [filters, encoders, prober] = await Promise.all(
    [
      listed('ffmpeg', '-filters'),
      listed('ffmpeg', '-encoders'),
      listed('ffprobe', '-version'),
    ].map((asked) => asked.catch(() => null))
  )
  if (!filters || !encoders) return `ffmpeg is missing or does not run. ${REMEDY}`
  if (!prober) return `ffprobe is missing or does not run. ${REMEDY}`
  if (!/\bzscale\b/.test(filters)) return `This ffmpeg has no zscale. ${REMEDY}`
  if (!/\blibx264\b/.test(encoders)) return `This ffmpeg has no libx264. ${REMEDY}`
  return null
}
