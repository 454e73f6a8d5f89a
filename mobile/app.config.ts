import type { ExpoConfig } from 'expo/config'
import { withEntitlementsPlist } from 'expo/config-plugins'
import { version } from './package.json'

const appId = process.env.APP_ID ?? 'example.moments'
const server = process.env.EXPO_PUBLIC_SERVER_URL ?? ''
/** Links open the app only from an https address that vouches for it. */
const linkHosts = server.startsWith('https:') ? [new URL(server).hostname] : []

const CAMERA = 'Moments uses the camera for the photos and peeks that you choose to take.'
const MICROPHONE = 'Moments uses the microphone to record sound with your peeks.'
const LIBRARY =
  'Moments opens your library so that you can pick a photo or video to share.'
const SAVING = 'Moments adds your photo or peek to your library when you save it.'

const config: ExpoConfig = {
  name: 'Moments',
  slug: 'moments',
  version,
  scheme: 'moments',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    infoPlist: { NSAppTransportSecurity: { NSAllowsLocalNetworking: true } },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appId,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: '#FFFFFF' },
    permissions: ['CAMERA', 'RECORD_AUDIO', 'POST_NOTIFICATIONS', 'SCHEDULE_EXACT_ALARM'],
    blockedPermissions: ['SYSTEM_ALERT_WINDOW', 'READ_MEDIA_VISUAL_USER_SELECTED'].map(
      (name) => `android.permission.${name}`
    ),
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: ['/m/', '/i/'].map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    })),
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-font',
    'expo-video',
    'expo-background-task',
    ['expo-notifications', { icon: './assets/notification.png', color: '#2B7FFF' }],
    ...(process.env.EXPO_PUBLIC_SENTRY_DSN ? ['@sentry/react-native'] : []),
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/mark.png',
        imageWidth: 220,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#000000' },
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA,
        microphonePermission: MICROPHONE,
        photosPermission: LIBRARY,
      },
    ],
    [
      'expo-media-library',
      {
        photosPermission: LIBRARY,
        savePhotosPermission: SAVING,
        granularPermissions: [],
      },
    ],
    [
      'react-native-share',
      {
        ios: ['instagram-stories', 'facebook-stories'],
        android: ['com.instagram.android', 'com.facebook.katana'],
      },
    ],
  ],
}

// Every notification is local, so the push entitlement that expo-notifications adds is unused.
export default withEntitlementsPlist(config, (mod) => {
  delete mod.modResults['aps-environment']
  return mod
})
