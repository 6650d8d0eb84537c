import type { ExpoConfig } from 'expo/config';

/** Only what the bundler needs. A development build takes its native settings from the root's config. */
const config: ExpoConfig = {
  name: 'Docketwell',
  slug: 'docketwell',
  scheme: 'docketwell',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  web: { output: 'single', lang: 'en', favicon: '../assets/favicon.png' },
};

export default config;
