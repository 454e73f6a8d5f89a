import {
  FOOTER_HEIGHT,
  fitCaption,
  HEADER_HEIGHT,
  lineHeightOf,
  MENTION_ROW,
} from './fitCaption'

const TEXTS = [
  '',
  'Hi',
  'A long day by the lake. '.repeat(5),
  'W'.repeat(120),
  '🌅'.repeat(120),
]
const HANDLES = [[], ['ana'], Array(10).fill('ben'), Array(10).fill('w'.repeat(20))]

test.each([9 / 16, 3 / 4, 1, 16 / 9, 1.91])(
  'every caption fits a peek of ratio %f',
  (ratio) => {
    for (const width of [360, 430])
      for (const text of TEXTS)
        for (const handles of HANDLES) {
          const height = width / ratio - HEADER_HEIGHT - FOOTER_HEIGHT
          const fit = fitCaption(text, handles, {
            width: width - 32,
            height,
            fontScale: 1,
          })
          const textHeight = text ? fit.lines * lineHeightOf(fit.size) + 10 : 0
          expect(textHeight + fit.rows.length * MENTION_ROW).toBeLessThanOrEqual(height)
          expect(fit.beside || fit.rows.length > 0).toBe(handles.length > 0)
        }
  }
)

test('a short caption is large, and names everyone', () => {
  const room = { width: 358, height: 268, fontScale: 1 }
  expect(fitCaption('Wait for it', ['ana', 'ben'], room)).toMatchObject({
    size: 18,
    tight: false,
    rows: [2],
  })
})
