declare namespace NodeJS {
  interface ProcessEnv {
    /** Fixed when the app is built. app.config.ts refuses to build without it. */
    EXPO_PUBLIC_SERVER_URL: string;
  }
}
