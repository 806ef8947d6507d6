import Constants from 'expo-constants';

const DEFAULT_API_PORT = '3000';

declare global {
  /** Set by the end-to-end tests before the page loads, so that one build serves any API port. */
  var e2eApiBaseUrl: string | undefined;
}

/** Returns the API's address on the machine that serves the bundle, as this device reaches it. */
export function getDevApiBaseUrl(): string {
  const hostUri = Constants.expoConfig?.hostUri;
  const { hostname } = new URL(hostUri ? `http://${hostUri}` : Constants.linkingUri);
  return (
    globalThis.e2eApiBaseUrl ??
    `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_API_PORT}`
  );
}
