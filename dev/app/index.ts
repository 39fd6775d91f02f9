import { createApp } from '@village-planner/mobile/src/app/create-app.tsx';
import { secureStorage } from '@village-planner/mobile/src/platform/secure-storage';
import { browserSignIn } from '@village-planner/mobile/src/platform/sign-in/browser-sign-in';
import { openExpoSqlConnection } from '@village-planner/mobile/src/data/store/database/expo-sql-connection.ts';
import { createHttpSyncApi } from '@village-planner/mobile/src/data/sync/http-sync-api.ts';
import { registerRootComponent } from 'expo';
import './include-screens.ts';

// `npm run dev` sets the address. A web export is served by the backend itself.
const serverUrl = (process.env.EXPO_PUBLIC_DEV_SERVER_URL as string | undefined) ?? location.origin;

registerRootComponent(
  createApp({
    openSqlConnection: openExpoSqlConnection,
    monitor: { recordEvent: (event) => console.warn('Monitor event:', event) },
    // The dev backend sends the browser flow to its stand-in for Apple, so iOS uses that flow too.
    sharing: {
      serverUrl,
      api: createHttpSyncApi(serverUrl),
      signInProvider: browserSignIn,
      secureStorage,
    },
  }),
);
