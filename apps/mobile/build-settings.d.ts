/** The build settings that docs/operators/releasing.md describes. Expo types every other variable as `any`. */
declare namespace NodeJS {
  interface ProcessEnv {
    APP_IDENTIFIER?: string;
    /** Set by EAS on its builders. */
    EAS_BUILD?: string;
    EAS_PROJECT_ID?: string;
    EMBRACE_API_TOKEN?: string;
    EXPO_PUBLIC_EMBRACE_ANDROID_APP_ID?: string;
    EXPO_PUBLIC_EMBRACE_IOS_APP_ID?: string;
    EXPO_PUBLIC_PRIVACY_URL?: string;
    EXPO_PUBLIC_SERVER_URL?: string;
    EXPO_PUBLIC_WEB_APP_URL?: string;
  }
}
