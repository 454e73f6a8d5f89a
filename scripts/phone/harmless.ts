/** Built-ins that a phone lacks, by the files that name them and with why that does no harm. */
const HARMLESS: Record<string, string> = {
  // Browser code, behind a platform check or in functions that only a browser's build calls.
  'expo-asset/build/ImageAssets': 'Image',
  'expo-router/build/react-navigation/elements/useFrameSize': 'ResizeObserver',
  'expo/src/async-require/': 'Worker',
  'polyfill:external-require': 'require',
  'qrcode/lib/renderer/canvas': 'document',
  'react-hook-form/': 'HTMLFormElement',
  'react-native-reanimated/src/ReanimatedModule/js-reanimated/': 'location',
  'react-native-reanimated/src/jestUtils/': 'jest',
  'react-native-reanimated/src/layoutReanimation/web/':
    'document getComputedStyle MutationObserver',
  '@tamagui/toast/': 'document',
  '@tamagui/use-element-layout/': 'IntersectionObserver',
  '@tamagui/web/dist/esm/helpers/insertStyleRule': 'document',

  // Sentry's browser integrations, none of which the app turns on, and feature tests in a `try`.
  '@sentry-internal/': '*',
  '@sentry/browser/': 'addEventListener indexedDB',
  '@sentry/core/build/esm/utils/supports': 'DOMError ErrorEvent',

  // Set by another module of the same package.
  'expo-router/build/react-navigation/native/': 'REACT_NAVIGATION_DEVTOOLS',

  // Decoding, encoding, decrypting and live sources. The app only copies packets between files.
  'mediabunny/':
    'AudioBuffer AudioData crypto document MediaStream MediaStreamTrack VideoFrame Worker',
  // The first is supplied by the package itself, and the second is looked for with `in`.
  'mediabunny/dist/': 'Symbol.dispose .transferToFixedLength',
  // Tried as it loads, inside a `try` that takes its absence as no storage.
  'tus-js-client/lib.es': 'localStorage',

  // Only names a getter.
  '@reduxjs/toolkit/': 'Symbol.species',
}

export function isHarmless(name: string, source: string): boolean {
  return Object.entries(HARMLESS).some(
    ([files, names]) =>
      source.includes(files) && (names === '*' || names.split(/\s+/).includes(name))
  )
}
