/** Every build setting, so that no branch of the production entry is removed as dead code. */
export const RELEASE_SETTINGS = {
  EXPO_NO_DOTENV: '1',
  APP_IDENTIFIER: 'com.example.planner',
  EXPO_PUBLIC_SERVER_URL: 'https://planner.example',
  EXPO_PUBLIC_EMBRACE_IOS_APP_ID: 'iosid',
  EXPO_PUBLIC_EMBRACE_ANDROID_APP_ID: 'andid',
  EMBRACE_API_TOKEN: 'example-token',
};
