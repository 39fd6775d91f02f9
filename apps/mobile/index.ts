import { registerRootComponent } from 'expo';
import { createApp } from './src/app/create-app.tsx';

registerRootComponent(createApp({ reportCrash: console.error }));
