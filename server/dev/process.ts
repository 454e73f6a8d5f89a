import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { packagePath } from '../src/base/paths'

export const BUILT_SERVER: string = packagePath('bin/moments')

export type ServerProcess = {
  url: string
  pid: number
  output: () => string
  /** Gives the exit code. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>
}

/** Runs a server as its own process on a free port, and waits for it to print its address. */
export function spawnServer(
  env: Record<string, string>,
  [program = '', ...args]: string[] = [BUILT_SERVER]
): Promise<ServerProcess> {
  const child = spawn(program, args, {
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...env },
  })
  const exited = once(child, 'close')
  let output = ''

  async function stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    child.kill(signal)
    return (await exited)[0]
  }

  return new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk: Buffer) => {
        output += chunk
        const url = String(chunk).match(/ is at (\S+)/)?.[1]
        if (url) resolve({ url, pid: child.pid ?? 0, output: () => output, stop })
      })
    }
    exited.then(() => reject(new Error(`The server stopped: ${output}`)), reject)
  })
}
