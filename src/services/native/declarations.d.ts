/** babel-preset-expo replaces each `process.env.EXPO_PUBLIC_*` expression at bundle time. */
declare namespace NodeJS {
  interface ProcessEnv {
    EXPO_PUBLIC_API_URL?: string;
  }
}

declare module '*.pmtiles' {
  const assetId: number;
  export default assetId;
}
