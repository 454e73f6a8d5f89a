import { type Logger, pino } from 'pino'
import type { Settings } from './settings'

/** A line that cannot be written, as on a full disk, is dropped. pino's own output would hang. */
export function createLog({ LOG_LEVEL }: Pick<Settings, 'LOG_LEVEL'>): Logger {
  for (const stream of [process.stdout, process.stderr]) stream.on('error', () => {})
  return pino({ level: LOG_LEVEL, base: undefined }, process.stdout)
}
