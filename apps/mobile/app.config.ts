import type { ExpoConfig } from 'expo/config';

const { env } = process;
const appIdentifier = env.APP_IDENTIFIER || 'app.villageplanner.mobile';

const inviteOrigin = env.EXPO_PUBLIC_WEB_APP_URL || env.EXPO_PUBLIC_SERVER_URL;
const inviteHosts = inviteOrigin?.startsWith('https://') ? [new URL(inviteOrigin).hostname] : [];

function getEmbracePlugins(): NonNullable<ExpoConfig['plugins']> {
  const iOSAppId = env.EXPO_PUBLIC_EMBRACE_IOS_APP_ID;
  const androidAppId = env.EXPO_PUBLIC_EMBRACE_ANDROID_APP_ID;
  const apiToken = env.EMBRACE_API_TOKEN;
  if (!iOSAppId && !androidAppId && !apiToken) return [];
  // The EAS CLI also reads this file, but cannot read a secret. The builder can.
  if (!apiToken && !env.EAS_BUILD) return [];
  // With only some of the settings, the plugin fails the build.
  return [['./plugins/with-embrace.ts', { iOSAppId, androidAppId, apiToken }]];
}

function declareAccessedApi(category: string, reasons: string[]) {
  return {
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  };
}

function declareCollectedData(dataTypes: string[], use: { isLinked: boolean; purposes: string[] }) {
  return dataTypes.map((dataType) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
    NSPrivacyCollectedDataTypeLinked: use.isLinked,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: use.purposes.map(
      (purpose) => `NSPrivacyCollectedDataTypePurpose${purpose}`,
    ),
  }));
}

const config: ExpoConfig = {
  name: 'Village Planner',
  slug: 'village-planner',
  version: '1.0.0',
  scheme: 'villageplanner',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appIdentifier,
    supportsTablet: true,
    usesAppleSignIn: true,
    associatedDomains: inviteHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      // The reasons that React Native and the linked Expo modules declare.
      NSPrivacyAccessedAPITypes: [
        declareAccessedApi('UserDefaults', ['CA92.1']),
        declareAccessedApi('FileTimestamp', ['C617.1', '0A2A.1', '3B52.1']),
        declareAccessedApi('DiskSpace', ['E174.1', '85F4.1']),
        declareAccessedApi('SystemBootTime', ['35F9.1']),
      ],
      NSPrivacyCollectedDataTypes: [
        // Sharing
        ...declareCollectedData(['Name', 'UserID', 'OtherUserContent'], {
          isLinked: true,
          purposes: ['AppFunctionality'],
        }),
        // Crash reports, and what Embrace's own privacy manifest lists
        ...declareCollectedData(
          [
            'CrashData',
            'PerformanceData',
            'OtherDiagnosticData',
            'DeviceID',
            'CoarseLocation',
            'ProductInteraction',
          ],
          { isLinked: false, purposes: ['AppFunctionality', 'Analytics'] },
        ),
      ],
    },
  },
  android: {
    package: appIdentifier,
    intentFilters: inviteHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: { scheme: 'https', host, pathPrefix: '/join/' },
    })),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundImage: './assets/adaptive-icon-background.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
    },
    // Expo's template and linked libraries request these, for features that the app does not use.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 192,
        backgroundColor: '#f5f4ef',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#121412' },
      },
    ],
    'expo-apple-authentication',
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-web-browser',
    ['react-native-localize', { locales: ['en', 'es'] }],
    // Embrace's Android SDK, which is always linked, requires Android 8.
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    ...getEmbracePlugins(),
  ],
  extra: { eas: { projectId: env.EAS_PROJECT_ID } },
  experiments: { reactCompiler: true },
};

export default config;
