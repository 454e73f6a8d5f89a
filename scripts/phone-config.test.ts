// Generates both native projects from a copy of the app, which needs no SDK, and reads them.
import { execFileSync } from 'node:child_process'
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs'
import { createRequire } from 'node:module'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { afterAll, expect, test } from 'vitest'
import { ROOT } from './programs.mjs'

const require = createRequire(import.meta.url)
const { AndroidConfig } = require('expo/config-plugins')
const plist = require('@expo/plist').default

const copy = mkdtempSync(join(tmpdir(), 'moments-prebuild-'))
afterAll(() => rmSync(copy, { recursive: true }))
for (const name of ['app.config.ts', 'package.json', 'assets', 'index.ts'])
  cpSync(join(ROOT, 'mobile', name), join(copy, name), { recursive: true })
symlinkSync(join(ROOT, 'node_modules'), join(copy, 'node_modules'))
execFileSync(join(ROOT, 'node_modules/.bin/expo'), ['prebuild', '--no-install'], {
  cwd: copy,
  env: {
    ...process.env,
    CI: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_SENTRY_DSN: 'http://key@127.0.0.1/1',
    EXPO_PUBLIC_SERVER_URL: 'https://moments.example',
  },
  stdio: 'pipe',
})

const read = (path) => readFileSync(join(copy, path), 'utf8')
const readPlist = (name) => plist.parse(read(`ios/Moments/${name}`))
const info = readPlist('Info.plist')
const entitlements = readPlist('Moments.entitlements')
const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
  join(copy, 'android/app/src/main/AndroidManifest.xml')
)
const [application] = manifest.application
const namesOf = (elements) => elements.map(({ $ }) => $['android:name'])

test('iOS asks only for what the app uses, each with a plain reason', () => {
  // The development launcher's own reason is stripped from release builds.
  const reasons = Object.entries(info).filter(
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
  expect(Object.keys(entitlements)).toEqual(['com.apple.developer.associated-domains'])
})

test('iOS starts the app from a scene, and may wake it for notices', () => {
  expect(info.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
    UIWindowSceneSessionRoleApplication: [
      { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
    ],
  })
  expect(read('ios/Moments/AppDelegate.swift')).toContain(
    'ExpoReactNativeFactoryProvider'
  )
  expect(info.UIBackgroundModes.sort()).toEqual(['fetch', 'processing'])
  expect(info.BGTaskSchedulerPermittedIdentifiers).toEqual([
    'com.expo.modules.backgroundtask.processing',
  ])
  expect(JSON.parse(read('package.json')).main).toBe('index.ts')
})

test('Android asks only for what the app uses, and backs nothing up', () => {
  const asked = namesOf(
    manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove')
  ).map((name) => name.replace('android.permission.', ''))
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
  expect(application.$['android:allowBackup']).toBe('false')
})

test('Android notifications have an icon', () => {
  expect(application['meta-data'].map(({ $ }) => $)).toContainEqual({
    'android:name': 'expo.modules.notifications.default_notification_icon',
    'android:resource': '@drawable/notification_icon',
  })
  const icon = 'android/app/src/main/res/drawable-xxxhdpi/notification_icon.png'
  expect(existsSync(join(copy, icon))).toBe(true)
})

test('both may ask whether the story apps are installed', () => {
  expect(info.LSApplicationQueriesSchemes).toEqual(
    expect.arrayContaining(['instagram-stories', 'facebook-stories'])
  )
  expect(namesOf(manifest.queries.flatMap((query) => query.package ?? []))).toEqual([
    'com.instagram.android',
    'com.facebook.katana',
  ])
})

test("the scheme and the server's links open the app on both", () => {
  expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('moments')
  expect(entitlements['com.apple.developer.associated-domains']).toEqual([
    'applinks:moments.example',
  ])
  const links = application.activity[0]['intent-filter'].flatMap(({ data = [] }) =>
    data.map(({ $ }) => Object.values($).join(' '))
  )
  expect(links).toEqual(
    expect.arrayContaining([
      'moments',
      'https moments.example /m/',
      'https moments.example /i/',
    ])
  )
})
