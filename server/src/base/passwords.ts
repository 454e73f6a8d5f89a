import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto'
import PQueue from 'p-queue'

/** scrypt's N, r and p. Each hash records its own, so they can be raised later. */
const COST = '16384,8,5'

/** scrypt runs on libuv's four threads, and files and pictures need the other two. */
const hashing = new PQueue({ concurrency: 2 })

function derive(password: string, salt: string, cost: string): Promise<Buffer> {
  const [N, r, p] = cost.split(',').map(Number)
  return hashing.add(
    () =>
      new Promise<Buffer>((resolve, reject) => {
        scrypt(password, salt, 32, { N, r, p }, (error, key) =>
          error ? reject(error) : resolve(key)
        )
      })
  )
}

export async function hashPassword(password: string): Promise<string> {
  const salt = randomBytes(16).toString('hex')
  return `scrypt:${COST}:${salt}:${(await derive(password, salt, COST)).toString('hex')}`
}

/** Takes as long without a stored hash, so timing does not tell which names exist. */
export async function passwordMatches(
  password: string,
  stored: string | undefined
): Promise<boolean> {
  const [, cost = COST, salt = '', key] = stored?.split(':') ?? []
  const derived = await derive(password, salt, cost)
  return key !== undefined && timingSafeEqual(derived, Buffer.from(key, 'hex'))
}
