import { expect, test } from 'vitest'
import { describeLife, levelGiving } from './tics'

test('the lowest level that gives enough is named, if there is one', () => {
  expect([30, 60, 90, 150, 180, 210].map(levelGiving)).toEqual([1, 2, 3, 4, 4, undefined])
})

test.each([
  [1440, 0, 'Lived 24 h'],
  [1470, 1, 'Lived 24 h 30 min, thanks to 1 person'],
  [1860, 4, 'Lived 31 h, thanks to 4 people'],
])('a life of %i minutes with %i givers reads "%s"', (lifeMinutes, giverCount, words) => {
  expect(describeLife({ lifeMinutes, giverCount })).toBe(words)
})
