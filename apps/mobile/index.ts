import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { createApp } from './src/app/create-app.tsx';
import { secureStorage } from './src/platform/secure-storage';
import { browserSignIn } from './src/platform/sign-in/browser-sign-in';
import { nativeSignIn } from './src/platform/sign-in/native-sign-in.ts';
import { openExpoSqlConnection } from './src/store/database/expo-sql-connection.ts';
import { createHttpSyncApi } from './src/sync/http-sync-api.ts';

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;

registerRootComponent(
  createApp({
    openSqlConnection: openExpoSqlConnection,
    reportCrash: console.error,
    reportSyncFailure: console.warn,
    sharing: serverUrl
      ? {
          api: createHttpSyncApi(serverUrl),
          signInProvider: Platform.OS === 'ios' ? nativeSignIn : browserSignIn,
          secureStorage,
          webAppUrl: process.env.EXPO_PUBLIC_WEB_APP_URL,
        }
      : null,
  }),
);
