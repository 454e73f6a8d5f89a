import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import * as core from '../index'

fc.configureGlobal({ seed: 24, numRuns: 300 })
const { HOUR, MINUTE } = core
const duration = fc.integer({ min: 1, max: 60 })
const given = fc.nat(20).map((steps) => steps * 30)

describe('holding the smiley', () => {
  test.each([
    [0, 1],
    [999, 1],
    [1000, 2],
    [1999, 2],
    [2000, 3],
    [2500, 3],
    [2999, 3],
    [3000, 4],
    [600_000, 4],
  ])('%i ms is level %i', (ms, level) => expect(core.levelForHold(ms)).toBe(level))

  test('levels give 30, 60, 120 and 180 minutes', () => {
    expect(core.TIC_LEVELS.map((level) => core.TICS[level].minutes)).toEqual([
      30, 60, 120, 180,
    ])
  })
})

describe('a life', () => {
  test('lasts a day plus its tics, and is over at that very instant', () => {
    const end = core.expiryOf(5, 120)
    expect(end).toBe(5 + 26 * HOUR)
    expect([core.isOver(end, end - 1), core.isOver(end, end)]).toEqual([false, true])
  })

  test('colour stays within 0.1 and 1, and never returns as time runs out', () => {
    const remaining = fc.integer({ min: -HOUR, max: 50 * HOUR })
    fc.assert(
      fc.property(remaining, fc.nat(HOUR), (ms, passed) => {
        const later = core.saturationFor(ms - passed)
        expect(later).toBeGreaterThanOrEqual(0.1)
        expect(later).toBeLessThanOrEqual(Math.min(1, core.saturationFor(ms)))
      })
    )
    expect(core.saturationFor(12 * HOUR)).toBe(0.5)
  })

  test('time spent hidden comes back whole, but only to a moment that was still alive', () => {
    fc.assert(
      fc.property(fc.integer({ min: -HOUR, max: HOUR }), fc.nat(), (left, away) => {
        const restored = core.expiryAfterHiding(1e12 + left, 1e12, 1e12 + away)
        expect(restored).toBe(left > 0 ? 1e12 + away + left : 1e12 + left)
      }),
      { seed: 24 }
    )
  })

  test('fading is the last three hours, and a rescue the last one', () => {
    expect([0, 1, 3 * HOUR, 3 * HOUR + 1].map(core.isFading)).toEqual([
      false,
      true,
      true,
      false,
    ])
    expect([1, HOUR, HOUR + 1].map(core.isRescue)).toEqual([true, true, false])
  })

  test.each([
    [26 * HOUR, '26:00'],
    [24 * HOUR - 900, '24:00'],
    [65 * MINUTE, '1:05'],
    [HOUR, '1:00'],
    [59 * MINUTE, '59 min'],
    [17 * MINUTE - 900, '17 min'],
    [MINUTE, '1 min'],
    [40_000, '40 s'],
    [1, '1 s'],
    [-5, '0 s'],
  ])('%i ms left reads %s', (ms, label) => expect(core.formatCountdown(ms)).toBe(label))

  test.each([
    [0, '0 min'],
    [30, '30 min'],
    [120, '2 h'],
    [210, '3 h 30 min'],
  ])('a gift of %i minutes reads %s', (minutes, label) =>
    expect(core.formatGift(minutes)).toBe(label)
  )
})

describe('a peek', () => {
  test.each([
    [40, 0, 3],
    [40, 30, 8],
    [40, 180, 33],
    [40, 210, 40],
    [41, 210, 38],
    [5, 0, 3],
    [5, 30, 5],
    [3, 0, 3],
    [1, 0, 1],
  ])('of %i s with %i minutes is open to %i s', (seconds, minutes, open) =>
    expect(core.unlockedSecFor(seconds, minutes)).toBe(open)
  )

  test('only ever opens further, and stops at a freeze point or its end', () => {
    fc.assert(
      fc.property(duration, given, (seconds, minutes) => {
        const open = core.unlockedSecFor(seconds, minutes)
        expect([...core.freezePoints(seconds), seconds]).toContain(open)
        expect(core.unlockedSecFor(seconds, minutes + 30)).toBeGreaterThanOrEqual(open)
      })
    )
  })

  test('is whole exactly when it has the time that Compose promised', () => {
    fc.assert(
      fc.property(duration, given, (seconds, minutes) => {
        expect(core.unlockedSecFor(seconds, minutes) === seconds).toBe(
          minutes >= core.minutesToUnlock(seconds)
        )
      })
    )
  })

  test('has a duration rounded to the nearest second, at least 1', () => {
    expect([0.2, 2.86, 5.35, 60.4].map(core.roundDuration)).toEqual([1, 3, 5, 60])
  })
})

test.each([
  ['2014-01-06', '2027-01-06', true],
  ['2014-01-07', '2027-01-06', false],
  ['2012-02-29', '2025-02-28', false],
  ['2012-02-29', '2025-03-01', true],
  ['2040-01-01', '2027-01-06', false],
])('born %s, on %s old enough is %s', (born, today, old) => {
  expect(core.isOldEnough(born, today)).toBe(old)
})
