import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { constants, getPriority, setPriority } from 'node:os'
import { createInterface } from 'node:readline'
import { pipeline, type Readable } from 'node:stream'
import { SECOND } from '@moments/core'

/** ffmpeg could not do its work. Unless the caller knows better, the file is not to blame. */
export class VideoToolDown extends Error {
  constructor(cause: unknown) {
    super('This server cannot process video right now. Photos still work.', { cause })
  }
}

/** ffmpeg is missing, lacks a part, or has no room to work. */
export class VideoToolUnusable extends VideoToolDown {}

/** ffmpeg was killed, for making no progress or by the system. */
export class VideoToolStopped extends VideoToolDown {}

/** ffmpeg gave up by itself, and said this. */
export class VideoToolRefused extends VideoToolDown {
  constructor(readonly complaints: string) {
    super(new Error(complaints))
  }
}

/** More threads gain little, and each holds frames of its own. */
export const THREADS = 4
export const STALL_MS = 45 * SECOND

/** Without these two lists, a playlist renamed .mp4 makes ffmpeg read other local files. */
export function inputArgs(file: string, threads = THREADS): string[] {
  const options = `-threads ${threads} -protocol_whitelist file -format_whitelist mov,matroska`
  return [...splitArgs(options), '-i', file]
}

/** Splits fixed options. Paths and anything else that may hold a space stay outside. */
export function splitArgs(options: string): string[] {
  return options.trim().split(/\s+/)
}

export type RunOptions = {
  signal?: AbortSignal
  /** Long work that nobody may be waiting for, which gets the processor last. */
  background?: boolean
  input?: Iterable<Buffer> | AsyncIterable<Buffer>
  onOutput?: (chunk: Buffer) => void
  /** Called with the count of frames written, whenever it has grown. */
  onFrames?: (count: number) => void
}

const MACHINE_FAULT =
  /No space left|quota exceeded|Read-only file|File too large|Permission denied|Input\/output error|Cannot allocate memory|temporarily unavailable|No such filter|Unknown encoder|shared libraries/

/** Gives what the tool complained of, if it finished all the same. */
export async function runTool(
  tool: 'ffmpeg' | 'ffprobe',
  args: string[],
  { signal, background, input = [], onOutput, onFrames }: RunOptions = {}
): Promise<string> {
  signal?.throwIfAborted()
  const reporting = tool === 'ffmpeg' ? ['-progress', 'pipe:3'] : []
  const child = spawn(tool, ['-v', 'error', ...reporting, ...args], {
    stdio: ['pipe', 'pipe', 'pipe', 'pipe'],
  })
  const { PRIORITY_BELOW_NORMAL, PRIORITY_LOW } = constants.priority
  const priority = background ? PRIORITY_LOW : PRIORITY_BELOW_NORMAL
  if (child.pid) setPriority(child.pid, Math.max(getPriority(), priority))
  // A tool that stops reading says why through its exit.
  pipeline(input, child.stdin, () => {})

  const kill = (): void => {
    child.kill('SIGKILL')
    // A wrapper script's own children would keep these open.
    for (const stream of child.stdio) stream?.destroy()
  }
  const watchdog = setTimeout(kill, STALL_MS)
  signal?.addEventListener('abort', kill)
  let [complaints, frames] = ['', 0]
  child.stdout.on('data', (chunk: Buffer) => {
    watchdog.refresh()
    onOutput?.(chunk)
  })
  child.stderr.on('data', (chunk: Buffer) => {
    complaints = (complaints + chunk).slice(-4000)
  })
  // A stuck ffmpeg may go on reporting, so only a higher count is progress.
  createInterface(child.stdio[3] as Readable).on('line', (line) => {
    const count = Number(/^frame=(\d+)/.exec(line)?.[1] ?? 0)
    if (count <= frames) return
    frames = count
    watchdog.refresh()
    onFrames?.(count)
  })

  const [code] = await once(child, 'close')
    .catch((cause) => {
      throw new VideoToolUnusable(cause)
    })
    .finally(() => {
      clearTimeout(watchdog)
      signal?.removeEventListener('abort', kill)
    })
  signal?.throwIfAborted()
  // ffmpeg can exit with 0 after failing to write the end of its output.
  const machineFault = MACHINE_FAULT.exec(complaints)
  if (machineFault) throw new VideoToolUnusable(new Error(machineFault[0]))
  if (code === 0) return complaints
  if (code === null || code === 255)
    throw new VideoToolStopped(new Error(`${tool} was stopped`))
  throw new VideoToolRefused(complaints)
}
