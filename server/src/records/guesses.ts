import { isIPv6 } from 'node:net'
import type { Limits } from '../base/limits'

/** A device where the account has signed in before, or else just an address. */
export type Guesser = { device: string } | { address: string }

/** One IPv6 customer has a whole /64 to choose addresses from. */
function networkOf(address: string): string {
  if (!isIPv6(address) || address.includes('.')) return address
  const [head = [], tail = []] = address
    .split('::')
    .map((half) => half.match(/\w+/g) ?? [])
  const zeros = Array(Math.max(0, 8 - head.length - tail.length)).fill('0')
  return [...head, ...zeros, ...tail].slice(0, 4).join(':')
}

/**
 * Counts a wrong guess against whoever made it, so that nobody can lock the owner out. When
 * many networks guess at one name, each is left only a few tries.
 */
export async function limitGuesses<Match>(
  limits: Limits,
  name: string,
  guesser: Guesser,
  guess: () => Promise<Match | undefined>
): Promise<Match | undefined> {
  const isStranger = 'address' in guesser
  const key = `${name} ${isStranger ? networkOf(guesser.address) : guesser.device}`
  await limits.spend('signInsPerName', key)
  const underAttack =
    isStranger &&
    (await limits.spend('guessesPerName', name).then(
      () => false,
      () => true
    ))
  if (underAttack) await limits.spend('guessesUnderAttack', key)
  const match = await guess()
  if (match) {
    await limits.refund('signInsPerName', key)
    if (isStranger) await limits.refund('guessesPerName', name)
    if (underAttack) await limits.refund('guessesUnderAttack', key)
  }
  return match
}
