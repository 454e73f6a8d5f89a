import * as Sentry from '@sentry/react-native'

const KEPT = [
  'event_id',
  'timestamp',
  'platform',
  'level',
  'release',
  'dist',
  'environment',
  'sdk',
  'debug_meta',
] as const

/**
 * Keeps the kind of error and where in the code it happened. Everything else is left out by
 * not being listed, since any message, address or breadcrumb could quote a user.
 */
function withoutUserContent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const values = event.exception?.values?.map((error) => ({
    type: error.type,
    mechanism: error.mechanism && {
      type: error.mechanism.type,
      handled: error.mechanism.handled,
    },
    stacktrace: {
      frames: error.stacktrace?.frames
        // A message that spans lines can be misread as frames, so only the app's own bundle counts.
        ?.filter(({ filename = '' }) => /^app:\/\/\/[\w.]+bundle$/.test(filename))
        .map(({ filename, function: name, lineno, colno, in_app }) => ({
          filename,
          function: name,
          lineno,
          colno,
          in_app,
        })),
    },
  }))
  return {
    ...Object.fromEntries(KEPT.map((name) => [name, event[name]])),
    type: undefined,
    exception: { values },
  }
}

export function startCrashReports(): void {
  const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN
  if (!dsn) return
  Sentry.init({
    dsn,
    beforeSend: withoutUserContent,
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
    enableAutoSessionTracking: false,
    // The native SDKs send their own reports, which would not pass through `beforeSend`.
    enableNative: false,
  })
}
