import { type TurboModule, TurboModuleRegistry } from 'react-native';

const DEV_API_PORT = 8000;

interface SourceCodeModule extends TurboModule {
  getConstants(): { scriptURL: string };
}

interface ApiUrlOptions {
  configuredUrl: string | undefined;
  /** Where the JavaScript bundle was loaded from: Metro in a debug build. */
  scriptUrl: string;
  isDebugBuild: boolean;
}

export function resolveApiUrl({ configuredUrl, scriptUrl, isDebugBuild }: ApiUrlOptions): string {
  const apiUrl = (configuredUrl ?? '').trim().replace(/\/+$/, '');
  if (isDebugBuild) {
    return apiUrl || `http://${new URL(scriptUrl).hostname}:${DEV_API_PORT}`;
  }
  if (!apiUrl.startsWith('https://')) {
    throw new Error(`A release build requires an https EXPO_PUBLIC_API_URL, got "${apiUrl}"`);
  }
  return apiUrl;
}

export function getApiUrl(): string {
  const sourceCode = TurboModuleRegistry.getEnforcing<SourceCodeModule>('SourceCode');
  return resolveApiUrl({
    configuredUrl: process.env.EXPO_PUBLIC_API_URL,
    scriptUrl: sourceCode.getConstants().scriptURL,
    isDebugBuild: __DEV__,
  });
}
