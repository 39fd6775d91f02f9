import { createApp } from '@village-planner/mobile/src/app/create-app.tsx';
import { registerRootComponent } from 'expo';

registerRootComponent(createApp({ reportCrash: console.error }));
