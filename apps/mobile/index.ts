import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { createApp } from './src/app/create-app.tsx';
import { openExpoSqlConnection } from './src/data/store/database/expo-sql-connection.ts';
import { createHttpSyncApi } from './src/data/sync/http-sync-api.ts';
import { startMonitor } from './src/platform/monitoring/start-monitor';
import { secureStorage } from './src/platform/secure-storage';
import { browserSignIn } from './src/platform/sign-in/browser-sign-in';
import { nativeSignIn } from './src/platform/sign-in/native-sign-in.ts';

// The web app shares through the server that serves it, unless the setting is present.
const serverUrl =
  process.env.EXPO_PUBLIC_SERVER_URL ?? (Platform.OS === 'web' ? location.origin : undefined);

const embraceAppId = Platform.select({
  ios: process.env.EXPO_PUBLIC_EMBRACE_IOS_APP_ID,
  android: process.env.EXPO_PUBLIC_EMBRACE_ANDROID_APP_ID,
});

registerRootComponent(
  createApp({
    openSqlConnection: openExpoSqlConnection,
    monitor: startMonitor(embraceAppId),
    privacyUrl: process.env.EXPO_PUBLIC_PRIVACY_URL,
    sharing: serverUrl
      ? {
          serverUrl,
          api: createHttpSyncApi(serverUrl),
          signInProvider: Platform.OS === 'ios' ? nativeSignIn : browserSignIn,
          secureStorage,
          webAppUrl: process.env.EXPO_PUBLIC_WEB_APP_URL || Platform.select({ native: serverUrl }),
        }
      : null,
  }),
);
