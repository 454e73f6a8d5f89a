import { animations } from '@tamagui/config/animations-css'
import { createV6Config } from '@tamagui/config/v6-base'
import { createTamagui, isWeb, useThemeName } from '@tamagui/core'
import { useColorScheme } from 'react-native'

const light = {
  background: '#FFFFFF',
  surface: '#F5F5F5',
  raised: '#EFEFEF',
  color: '#000000',
  muted: '#555555',
  line: '#E0E0E0',
  accent: '#2B7FFF',
  link: '#155DD6',
  gift: '#BE1287',
  giftSoft: '#FFEDF7',
  danger: '#C62828',
}
const dark: typeof light = {
  background: '#000000',
  surface: '#1E1E1E',
  raised: '#2A2A2A',
  color: '#FFFFFF',
  muted: '#BBBBBB',
  line: '#333333',
  accent: '#51A2FF',
  link: '#51A2FF',
  gift: '#FF7AC8',
  giftSoft: '#361028',
  danger: '#FF6B6B',
}
/** What lies over media looks the same in both schemes. */
const overMedia = {
  scrim: 'rgba(0,0,0,0.62)',
  snow: '#FFFFFF',
  amber: '#FFB224',
  glow: '#FF3DA6',
}

export const themes = {
  light: { ...light, ...overMedia },
  dark: { ...dark, ...overMedia },
}
export type Palette = typeof themes.light
export type Tone = keyof Palette

/** Grounds for initials, each at 4.5:1 against white. */
const AVATAR_COLOURS = [
  '#D1352B',
  '#C94A00',
  '#2F8132',
  '#00806B',
  '#007A9E',
  '#2468E0',
  '#5B4FE0',
  '#8E3FD6',
  '#B82EB0',
  '#D02670',
] as const

/** The same for a handle on every device. */
export function avatarColour(handle: string): (typeof AVATAR_COLOURS)[number] {
  const hash = [...handle].reduce(
    (sum, char) => (sum * 31 + char.charCodeAt(0)) % 9973,
    0
  )
  return AVATAR_COLOURS[hash % AVATAR_COLOURS.length] ?? AVATAR_COLOURS[0]
}

export const COLUMN_WIDTH = 480
/** Text grows with the system's setting up to twice its size, past which controls leave the screen. */
export const MAX_FONT_SCALE = 2

const family = (name: string): string => (isWeb ? `${name}, system-ui, sans-serif` : name)
export const FONTS = {
  regular: family('Inter_400Regular'),
  bold: family('Inter_700Bold'),
}

const base = createV6Config({ themes })

export const tamagui = createTamagui({
  ...base,
  animations,
  fonts: {
    body: { ...base.fonts.body, family: FONTS.regular },
    heading: { ...base.fonts.body, family: FONTS.bold },
  },
  settings: {
    ...base.settings,
    allowedStyleValues: false,
    onlyAllowShorthands: false,
    fastSchemeChange: false,
    defaultPosition: 'relative',
    styleCompat: 'react-native',
  },
})

type Config = typeof tamagui
declare module '@tamagui/core' {
  interface TamaguiCustomConfig extends Config {}
}

export function useScheme(): keyof typeof themes {
  return useColorScheme() === 'dark' ? 'dark' : 'light'
}

/** Colour values, for what Tamagui does not draw: icons, rings and animated views. */
export function usePalette(): Palette {
  return themes[useThemeName() === 'dark' ? 'dark' : 'light']
}
