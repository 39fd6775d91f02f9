import type { ExpoConfig } from 'expo/config';

const { env } = process;
const appIdentifier = env.APP_IDENTIFIER || 'app.villageplanner.mobile';

const embraceSettings = {
  iOSAppId: env.EXPO_PUBLIC_EMBRACE_IOS_APP_ID,
  androidAppId: env.EXPO_PUBLIC_EMBRACE_ANDROID_APP_ID,
  apiToken: env.EMBRACE_API_TOKEN,
};
// The plugin starts the SDK at launch. With only some of the settings it fails the build.
const embracePlugins: ExpoConfig['plugins'] = Object.values(embraceSettings).some(Boolean)
  ? [['./plugins/with-embrace.ts', embraceSettings]]
  : [];

function declareAccessedApi(category: string, reasons: string[]) {
  return {
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  };
}

function declareCollectedData(dataType: string, { isLinkedToUser }: { isLinkedToUser: boolean }) {
  return {
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
    NSPrivacyCollectedDataTypeLinked: isLinkedToUser,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  };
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
        declareCollectedData('Name', { isLinkedToUser: true }),
        declareCollectedData('UserID', { isLinkedToUser: true }),
        declareCollectedData('OtherUserContent', { isLinkedToUser: true }),
        // Embrace
        declareCollectedData('CrashData', { isLinkedToUser: false }),
        declareCollectedData('PerformanceData', { isLinkedToUser: false }),
        declareCollectedData('OtherDiagnosticData', { isLinkedToUser: false }),
        declareCollectedData('DeviceID', { isLinkedToUser: false }),
      ],
    },
  },
  android: {
    package: appIdentifier,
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
    ...embracePlugins,
  ],
  extra: { eas: { projectId: env.EAS_PROJECT_ID } },
  experiments: { reactCompiler: true },
};

export default config;
