import { avatarColour, themes } from './theme'

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const share = Number.parseInt(pair, 16) / 255
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4
  })
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function contrast(...colours) {
  const [darker, lighter] = colours.map(luminance).sort((a, b) => a - b)
  return (lighter + 0.05) / (darker + 0.05)
}

test.each(Object.values(themes))(
  'text has a contrast of 4.5 on every ground',
  (theme) => {
    for (const ink of ['color', 'muted', 'link', 'gift', 'danger'])
      for (const ground of ['background', 'surface', 'raised', 'giftSoft'])
        expect(contrast(theme[ink], theme[ground])).toBeGreaterThanOrEqual(4.5)
  }
)

test('handles spread over the avatar colours, and white initials read on each', () => {
  const colours = new Set(Array.from({ length: 50 }, (_, n) => avatarColour(`user_${n}`)))
  expect(colours.size).toBe(10)
  for (const colour of colours)
    expect(contrast(colour, '#FFFFFF')).toBeGreaterThanOrEqual(4.5)
})
