import { registerRootComponent } from 'expo';
import { createApp } from './src/app/create-app.tsx';
import { openExpoSqlConnection } from './src/store/database/expo-sql-connection.ts';

registerRootComponent(
  createApp({ openSqlConnection: openExpoSqlConnection, reportCrash: console.error }),
);
