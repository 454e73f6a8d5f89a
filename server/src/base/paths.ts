import { fileURLToPath } from 'node:url'

/** This file sits three folders below the package's root, and so does its bundle. */
export function packagePath(relative: string): string {
  return fileURLToPath(new URL(`../../../${relative}`, import.meta.url))
}
