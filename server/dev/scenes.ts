import sharp from 'sharp'

/** Sky from top to horizon, sun, then land from far to near. */
const PALETTES = [
  [
    '#3b1c7a',
    '#e8447a',
    '#ffb347',
    '#fff3c4',
    '#c2417f',
    '#7a2a78',
    '#3d1a5b',
    '#1b0f33',
  ],
  [
    '#0b63d6',
    '#4fb7ff',
    '#d9f6ff',
    '#fffbe0',
    '#6fb1e8',
    '#2f9e8f',
    '#1d7a4c',
    '#0c4429',
  ],
  [
    '#ff5e3a',
    '#ff9a3c',
    '#ffe08a',
    '#ffffff',
    '#f08a4b',
    '#d4552d',
    '#992f22',
    '#4f1616',
  ],
  [
    '#06143f',
    '#0f6d8c',
    '#4cf2b0',
    '#f2fff9',
    '#1f8f9a',
    '#14607d',
    '#0c3a5b',
    '#061a33',
  ],
  [
    '#7b5cff',
    '#ff8fd0',
    '#ffe3d0',
    '#fffdf2',
    '#d98ae0',
    '#9a5fd6',
    '#5c3bb0',
    '#2a1d6b',
  ],
  [
    '#00a3c4',
    '#5fe0d0',
    '#fff2b0',
    '#fffef5',
    '#f2c14e',
    '#e58f34',
    '#2b8a6e',
    '#11493f',
  ],
] as const

/** A drawn landscape with a lake, different for each seed. `rise` lifts its sun, from 0 to 1. */
export function sceneSvg(
  seed: number,
  width: number,
  height: number,
  rise = 0.6
): string {
  let state = seed * 7919 + 104_729
  const random = (): number => {
    state = (state * 48_271) % 2_147_483_647
    return state / 2_147_483_647
  }
  const [top, middle, glow, sun, ...land] =
    PALETTES[seed % PALETTES.length] ?? PALETTES[0]
  const tall = (1000 * height) / width
  const shore = tall * 0.68
  const repeat = (count: number, draw: (index: number) => string): string =>
    Array.from({ length: count }, (_, index) => draw(index)).join('')

  const ridge = (depth: number): string => {
    const [a, b, c] = [random() * 9, random() * 9, random() * 9]
    const peak = tall * (0.26 - depth * 0.085)
    const edge = repeat(101, (x) => {
      const lift =
        1 -
        0.45 * Math.abs(Math.sin(x / 15 + a)) -
        0.2 * Math.abs(Math.sin(x / 5.3 + b)) +
        0.03 * Math.sin(x * 1.1 + c)
      return `L${x * 10} ${shore - peak * lift}`
    })
    return `<path d="M0 ${shore}${edge}V${shore}" fill="${land[depth]}"/>`
  }
  const pine = (index: number): string => {
    const x = index % 2 ? random() * 230 : 1000 - random() * 170
    const size = tall * (0.14 + random() * 0.26)
    return repeat(7, (tier) => {
      const half = size * (0.04 + tier * 0.026)
      return `<path d="M${x} ${tall - size + tier * size * 0.115}l${half} ${size * 0.24 + tier * 6}h${-2 * half}z" fill="${land[3]}"/>`
    })
  }
  const sunAt = `cx="${300 + random() * 400}" cy="${shore - tall * (0.12 + rise * 0.36)}"`
  const cloud = (): string =>
    `<ellipse cx="${random() * 1000}" cy="${random() * tall * 0.36}" rx="${90 + random() * 150}" ry="${6 + random() * 12}" fill="${glow}" opacity=".22"/>`
  const ripple = (): string =>
    `<rect x="${random() * 950}" y="${shore + random() * (tall - shore)}" width="${30 + random() * 140}" height="2.5" rx="1" fill="${sun}" opacity=".3"/>`

  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 1000 ${tall}">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="${top}"/><stop offset=".5" stop-color="${middle}"/><stop offset=".85" stop-color="${glow}"/></linearGradient>
    <radialGradient id="halo"><stop stop-color="${sun}" stop-opacity=".7"/><stop offset="1" stop-color="${sun}" stop-opacity="0"/></radialGradient>
    <g id="view"><rect width="1000" height="${shore + 2}" fill="url(#sky)"/>
      <circle ${sunAt} r="260" fill="url(#halo)"/><circle ${sunAt} r="72" fill="${sun}"/>
      ${repeat(9, cloud)}${repeat(3, ridge)}</g>
    <use href="#view" transform="translate(0 ${shore * 1.55}) scale(1 -.55)"/>
    <rect y="${shore}" width="1000" height="${tall}" fill="${top}" opacity=".3"/>
    ${repeat(36, ripple)}${repeat(12, pine)}</svg>`
}

export function scenePhoto(
  seed: number,
  width = 1200,
  height = 1200,
  rise?: number
): Promise<Buffer> {
  return sharp(Buffer.from(sceneSvg(seed, width, height, rise)))
    .jpeg({ quality: 90 })
    .toBuffer()
}

/** Smooth sand, which the check's quick model doubts, so that the careful one is asked. */
export function sandPhoto(): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="600">
    <filter id="sand">
      <feTurbulence baseFrequency="0.003" seed="2"/>
      <feDiffuseLighting lighting-color="#e0ac69" surfaceScale="120">
        <feDistantLight azimuth="45" elevation="55"/>
      </feDiffuseLighting>
      <feGaussianBlur stdDeviation="3"/>
    </filter>
    <rect width="600" height="600" filter="url(#sand)"/>
  </svg>`
  return sharp(Buffer.from(svg)).png().toBuffer()
}
