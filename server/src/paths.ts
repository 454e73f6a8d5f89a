import { fileURLToPath } from 'node:url'

/** A path in the package. This file and its bundle both sit two folders below the root. */
export function packagePath(relative: string): string {
  return fileURLToPath(new URL(`../../${relative}`, import.meta.url))
}
