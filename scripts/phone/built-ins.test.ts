import { expect, test } from 'vitest'
import { missingBuiltIns } from './built-ins'

test.each([
  [
    'new FinalizationRegistry(() => {}); crypto.randomUUID()',
    ['FinalizationRegistry', 'crypto'],
  ],
  ['[2, 1].toSorted(); Object.groupBy([], String)', ['.toSorted', 'Object.groupBy']],
  ['new Intl.Segmenter(); new Intl.DateTimeFormat()', ['Intl.Segmenter']],
  ['if (typeof document !== "undefined") document.title = ""', []],
  ['if (global.FinalizationRegistry != null) new FinalizationRegistry(f)', ['f']],
  ['Symbol.dispose ??= Symbol(); thing = { [Symbol.dispose]() {} }', []],
  ['(function (Buffer) { return Buffer.from(new TextEncoder().encode("")) })', []],
])('in %s a phone lacks %j', (code, names) => {
  expect(missingBuiltIns(code).map(({ name }) => name)).toEqual(names)
})
