import type { ExpoConfig } from 'expo/config'
import {
  AndroidConfig,
  withEntitlementsPlist,
  withGradleProperties,
  type ConfigPlugin,
} from 'expo/config-plugins'
import en from './locales/en.json'
import { version } from './package.json'

const appId = process.env.APP_ID ?? 'app.whiskerhood'
const buildNumber = process.env.BUILD_NUMBER ?? '1'
if (!/^[1-9]\d*$/.test(buildNumber)) throw new Error('BUILD_NUMBER must be a whole number from 1.')
const serverUrl = process.env.EXPO_PUBLIC_API_URL
const serverHosts = serverUrl?.startsWith('https:') ? [new URL(serverUrl).hostname] : []

/** A dot stands for one character of a listing's id, so its poster and form stay in the browser. */
const linkedPaths = [{ pathPattern: `/listings/${'.'.repeat(36)}` }, { pathPrefix: '/open/' }]

const mapKeys = {
  ios: process.env.GOOGLE_MAPS_IOS_KEY,
  android: process.env.GOOGLE_MAPS_ANDROID_KEY,
}

const page = { light: '#FFF9F0', dark: '#0D1117' }

/** On Android, AsyncStorage stops at 6 MB unless told otherwise. Years of daily logs take more. */
const withRoomForRecords: ConfigPlugin = config =>
  withGradleProperties(config, gradle => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      '100'
    )
    return gradle
  })

/** expo-notifications asks iOS for remote push. The app's notifications are all local. */
const withoutRemotePush: ConfigPlugin = config =>
  withEntitlementsPlist(config, entitlements => {
    delete entitlements.modResults['aps-environment']
    return entitlements
  })

const app: ExpoConfig = {
  name: 'Whiskerhood',
  slug: 'whiskerhood',
  scheme: 'whiskerhood',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: './locales/en.json', es: './locales/es.json' },
  ios: {
    bundleIdentifier: appId,
    buildNumber,
    associatedDomains: serverHosts.flatMap(host => [`applinks:${host}`, `webcredentials:${host}`]),
    config: { usesNonExemptEncryption: false },
    // Plain HTTP reaches only a server on the local network.
    infoPlist: { NSAppTransportSecurity: { NSAllowsLocalNetworking: true } },
  },
  android: {
    package: appId,
    versionCode: Number(buildNumber),
    // A backup would hold messages and health records where no sign-out can erase them.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: page.light,
    },
    intentFilters: serverHosts.map(host => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: linkedPaths.map(path => ({ scheme: 'https', host, ...path })),
    })),
    // Libraries bring these. Writing to storage stays: up to Android 9 the camera needs it.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  extra: { platformsWithMap: (['ios', 'android'] as const).filter(platform => mapKeys[platform]) },
  plugins: [
    [
      'expo-camera',
      {
        cameraPermission: en.ios.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: en.ios.NSCameraUsageDescription,
        photosPermission: en.ios.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#FF715B' }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: en.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: page.light,
        dark: { backgroundColor: page.dark },
      },
    ],
    [
      'react-native-maps',
      { iosGoogleMapsApiKey: mapKeys.ios, androidGoogleMapsApiKey: mapKeys.android },
    ],
  ],
}

export default withoutRemotePush(withRoomForRecords(app))
