import fc from 'fast-check'
import { expect, test } from 'vitest'
import { iso } from './iso'

test('any time reads exactly as Date writes it', () => {
  const time = fc.integer({ min: -1e12, max: 1e13 })
  fc.assert(
    fc.property(time, (ms) => void expect(iso(ms)).toBe(new Date(ms).toISOString())),
    { seed: 24, numRuns: 2000 }
  )
})
