import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { constants, getPriority, setPriority } from 'node:os'
import { FileFault } from './faults'

/** ffmpeg could not do its work, through no fault of the file. */
export class VideoToolDown extends Error {
  constructor(cause: unknown) {
    super('This server cannot process video right now. Photos still work.', { cause })
  }
}

/** ffmpeg was killed, by its time limit or by the system. */
export class VideoToolStopped extends VideoToolDown {}

/** Without these two lists, a playlist renamed .mp4 makes ffmpeg read other local files. */
export function inputArgs(file: string): string[] {
  return ['-protocol_whitelist', 'file', '-format_whitelist', 'mov,matroska', '-i', file]
}

/** Splits fixed options. Paths and anything else that may hold a space stay outside. */
export function splitArgs(options: string): string[] {
  return options.trim().split(/\s+/)
}

type RunOptions = {
  timeout: number
  signal?: AbortSignal
  /** Someone is waiting on this short task, so it goes before encodes. */
  urgent?: boolean
  input?: Buffer
  onOutput?: (chunk: Buffer) => void
}

const MACHINE_FAULT =
  /No space left|quota exceeded|Read-only file|File too large|Permission denied|Input\/output error|Cannot allocate memory|temporarily unavailable|No such filter|Unknown encoder|shared libraries/

/** Gives what the tool complained of, if it finished all the same. */
export async function runTool(
  tool: 'ffmpeg' | 'ffprobe',
  args: string[],
  options: RunOptions
): Promise<string> {
  const { timeout, signal, urgent, input, onOutput } = options
  signal?.throwIfAborted()
  const child = spawn(tool, ['-v', 'error', ...args])
  // A tool that stops reading says why through its exit.
  child.stdin.on('error', () => {}).end(input)
  const { PRIORITY_BELOW_NORMAL, PRIORITY_LOW } = constants.priority
  if (child.pid)
    setPriority(
      child.pid,
      Math.max(getPriority(), urgent ? PRIORITY_BELOW_NORMAL : PRIORITY_LOW)
    )
  let complaints = ''
  child.stdout.on('data', (chunk: Buffer) => onOutput?.(chunk))
  child.stderr.on('data', (chunk: Buffer) => {
    complaints = (complaints + chunk).slice(-4000)
  })

  const kill = (): boolean => child.kill('SIGKILL')
  const timer = setTimeout(kill, timeout)
  signal?.addEventListener('abort', kill)
  const [code] = await once(child, 'close')
    .catch((cause) => {
      throw new VideoToolDown(cause)
    })
    .finally(() => {
      clearTimeout(timer)
      signal?.removeEventListener('abort', kill)
    })
  signal?.throwIfAborted()
  // ffmpeg can exit with 0 after failing to write the end of its output.
  const machineFault = MACHINE_FAULT.exec(complaints)
  if (machineFault) throw new VideoToolDown(new Error(machineFault[0]))
  if (code === 0) return complaints
  if (code === null || code === 255)
    throw new VideoToolStopped(new Error(`${tool} was stopped`))
  throw new FileFault(
    /moov atom|EBML|End of file|partial|error reading header/.test(complaints) ||
      tool === 'ffmpeg'
      ? 'damaged_video'
      : 'not_a_video'
  )
}
