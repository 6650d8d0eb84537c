import type { ConfigContext, ExpoConfig } from 'expo/config';
import path from 'node:path';

/** Only what the bundler needs. A development build takes its native settings from the root's config. */
export default function configure({ projectRoot }: ConfigContext): ExpoConfig {
  return {
    name: 'Docketwell',
    slug: 'docketwell',
    scheme: 'docketwell',
    platforms: ['ios', 'android', 'web'],
    userInterfaceStyle: 'automatic',
    experiments: { reactCompiler: true },
    web: { output: 'single', lang: 'en', favicon: path.resolve(projectRoot, '../assets/favicon.png') },
  };
}
