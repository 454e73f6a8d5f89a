import { execFileSync } from 'node:child_process'
import { join } from 'node:path'
import { expect, test } from 'vitest'
import { ROOT } from './programs.mjs'

const { ios, android } = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: join(ROOT, 'mobile'),
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_SENTRY_DSN: 'http://key@127.0.0.1/1',
      EXPO_PUBLIC_SERVER_URL: 'https://moments.example',
    },
    stdio: 'pipe',
  })
)._internal.modResults

test('iOS asks only for what the app uses, each with a plain reason', () => {
  // The development launcher's own reason is stripped from release builds.
  const reasons = Object.entries(ios.infoPlist).filter(
    ([key, reason]) =>
      key.endsWith('UsageDescription') && !reason.startsWith('Expo Dev Launcher')
  )
  expect(reasons.map(([key]) => key.replace('UsageDescription', '')).sort()).toEqual([
    'NSCamera',
    'NSMicrophone',
    'NSPhotoLibrary',
    'NSPhotoLibraryAdd',
  ])
  for (const [, reason] of reasons) expect(reason).toMatch(/^Moments /)
  expect(ios.infoPlist.UIBackgroundModes).toEqual(expect.arrayContaining(['processing']))
  expect(Object.keys(ios.entitlements)).toEqual([
    'com.apple.developer.associated-domains',
  ])
})

test('Android asks only for what the app uses', () => {
  const asked = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
  expect(asked.sort()).toEqual([
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ])
})

test("the scheme and the server's links open the app on both", () => {
  expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('moments')
  expect(ios.entitlements['com.apple.developer.associated-domains']).toEqual([
    'applinks:moments.example',
  ])
  const links = android.manifest.manifest.application[0].activity[0][
    'intent-filter'
  ].flatMap(({ data = [] }) => data.map(({ $ }) => Object.values($).join(' ')))
  expect(links).toEqual(
    expect.arrayContaining([
      'moments',
      'https moments.example /m/',
      'https moments.example /i/',
    ])
  )
})
