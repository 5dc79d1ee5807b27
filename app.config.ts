import type { ConfigContext } from 'expo/config';

/** Release builds refuse cleartext traffic, so any other URL yields an app that loads nothing. */
function assertHttpsApiUrl(apiUrl = ''): void {
  if (apiUrl.startsWith('https://') && URL.canParse(apiUrl)) return;

  throw new Error(
    `EXPO_PUBLIC_API_URL must be an https:// URL in a production or preview build, received "${apiUrl}". See docs/release.md.`,
  );
}

/** Validates the build environment. The configuration itself is in app.json. */
export default function getAppConfig({ config }: ConfigContext): ConfigContext['config'] {
  // Expo sets NODE_ENV for release bundles. eas.json sets RELEASE_BUILD to fail before compiling.
  if (process.env.NODE_ENV === 'production' || process.env.RELEASE_BUILD === '1') {
    assertHttpsApiUrl(process.env.EXPO_PUBLIC_API_URL);
  }
  return config;
}
