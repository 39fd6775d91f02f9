import { createApp } from '@village-planner/mobile/src/app/create-app.tsx';
import { openExpoSqlConnection } from '@village-planner/mobile/src/store/database/expo-sql-connection.ts';
import { registerRootComponent } from 'expo';

registerRootComponent(
  createApp({ openSqlConnection: openExpoSqlConnection, reportCrash: console.error }),
);
