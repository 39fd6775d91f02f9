import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Village Planner',
  slug: 'village-planner',
  version: '1.0.0',
  scheme: 'villageplanner',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { supportsTablet: true },
  android: {
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundImage: './assets/adaptive-icon-background.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
    },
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
  ],
  experiments: { reactCompiler: true },
};

export default config;
