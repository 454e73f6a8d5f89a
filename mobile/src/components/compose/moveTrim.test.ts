import fc from 'fast-check'
import { moveTrim } from './moveTrim'

test('any drags keep whole seconds, and between a second and a minute of the clip', () => {
  const drag = fc.tuple(
    fc.constantFrom('startSec', 'endSec'),
    fc.double({ min: -100, max: 1000, noNaN: true })
  )
  fc.assert(
    fc.property(fc.integer({ min: 61, max: 900 }), fc.array(drag), (length, drags) => {
      const { startSec, endSec } = drags.reduce(
        (trim, [edge, sec]) => moveTrim(trim, edge, sec, length),
        { startSec: 0, endSec: 60 }
      )
      return (
        [startSec, endSec].every(Number.isInteger) &&
        startSec >= 0 &&
        endSec <= length &&
        endSec - startSec >= 1 &&
        endSec - startSec <= 60
      )
    }),
    { seed: 24 }
  )
})
