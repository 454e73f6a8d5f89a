import { hash, randomBytes, randomInt } from 'node:crypto'

/** No look-alike characters: people read these codes aloud and copy them by hand. */
const CODE_ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789'

export function readableCode(length: number): string {
  const letter = (): string => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length))
  return Array.from({ length }, letter).join('')
}

export const randomSecret = (): string => randomBytes(32).toString('base64url')

/** How a random secret is stored. It is too long to guess, so it needs no slow hash. */
export const digest = (secret: string): string => hash('sha256', secret, 'base64url')
