// Gradle and Xcode run this before a release build, with the platform as the only argument.
const REQUIRED_VARIABLES = {
  android: [
    'ANDROID_KEYSTORE_PATH',
    'ANDROID_KEYSTORE_PASSWORD',
    'ANDROID_KEY_ALIAS',
    'ANDROID_KEY_PASSWORD',
  ],
  ios: ['APPLE_TEAM_ID'],
};

const { EXPO_PUBLIC_API_URL: apiUrl = '', APP_LINK_HOST: appLinkHost = '' } = process.env;

const errors = REQUIRED_VARIABLES[process.argv[2]]
  .filter((name) => !process.env[name])
  .map((name) => `${name} is not set`);

if (!apiUrl.startsWith('https://') || !URL.canParse(apiUrl)) {
  errors.push(`EXPO_PUBLIC_API_URL must be an https URL, got "${apiUrl}"`);
}
if (!/^[a-z\d.-]+$/.test(appLinkHost)) {
  errors.push(`APP_LINK_HOST must be a lower-case host name, got "${appLinkHost}"`);
} else if (URL.canParse(apiUrl) && new URL(apiUrl).hostname !== appLinkHost) {
  // The app opens only the links that start with its API URL.
  errors.push(`APP_LINK_HOST must be the host of EXPO_PUBLIC_API_URL, got "${appLinkHost}"`);
}

for (const message of errors) {
  console.error(`error: ${message}. See docs/phone.md.`);
  process.exitCode = 1;
}
