// What a phone's JavaScript has, read from the sources of this Hermes, React Native and Expo.

export const HERMES_VERSION = '250829098.0.17'

const words = (text: string): string[] => text.trim().split(/\s+/)

const HERMES = `
  AggregateError Array ArrayBuffer BigInt BigInt64Array BigUint64Array Boolean DataView Date Error
  EvalError Float32Array Float64Array Function HermesAsyncIteratorsInternal HermesInternal Infinity
  Int16Array Int32Array Int8Array Intl JSON Map Math NaN Number Object Promise Proxy RangeError
  ReferenceError Reflect RegExp Set String Symbol SyntaxError TextEncoder TypeError URIError
  Uint16Array Uint32Array Uint8Array Uint8ClampedArray WeakMap WeakRef WeakSet arguments atob btoa
  decodeURI decodeURIComponent encodeURI encodeURIComponent escape eval globalThis
  hasOwnProperty isFinite isNaN parseFloat parseInt undefined unescape`

const REACT_NATIVE = `
  AbortController AbortSignal Blob CustomEvent DOMRect Document Element ErrorUtils Event EventTarget
  File FileReader FormData HTMLElement Headers Node PerformanceEventTiming PerformanceObserver
  Request Response WebSocket
  XMLHttpRequest __DEV__ __METRO_GLOBAL_PREFIX__ __d __r alert cancelAnimationFrame
  cancelIdleCallback clearImmediate clearInterval clearTimeout console fetch global
  nativeFabricUIManager nativePerformanceNow navigator performance process queueMicrotask requestAnimationFrame
  requestIdleCallback self setImmediate setInterval setTimeout window`

const EXPO = `
  DOMException ReadableStream TextDecoder TextDecoderStream TextEncoderStream TransformStream URL
  URLSearchParams WritableStream expo structuredClone`

export const GLOBALS = new Set([HERMES, REACT_NATIVE, EXPO].flatMap(words))

/** Standard members that are missing from globals that exist. */
export const MISSING_MEMBERS = new Set(
  words(`
  Array.fromAsync Error.isError Intl.DisplayNames Intl.DurationFormat Intl.ListFormat Intl.Locale
  Intl.PluralRules Intl.RelativeTimeFormat Intl.Segmenter Intl.supportedValuesOf JSON.rawJSON
  Map.groupBy Math.f16round Math.sumPrecise Object.groupBy RegExp.escape Symbol.asyncDispose
  Symbol.dispose Symbol.species Symbol.unscopables Uint8Array.fromBase64 Uint8Array.fromHex`)
)

/** Standard methods that no object has, where the name alone tells that one is meant. */
export const MISSING_METHODS = new Set(
  words(`
  formatRange getFloat16 getOrInsert getOrInsertComputed setFromBase64 setFromHex throwIfAborted
  toBase64 toSorted transferToFixedLength`)
)
