import { cpSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const require = createRequire(import.meta.url);

export const EXPO_CLI: string = require.resolve('expo/bin/cli');

/** Runs Expo's command line without an account, telemetry, network discovery or a browser window. */
export const EXPO_ENV = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
  // Or it writes a tsconfig.json into dev/.
  EXPO_NO_TYPESCRIPT_SETUP: '1',
} as const;

const PDF_ASSETS = ['legacy/build/pdf.worker.min.mjs', 'cmaps', 'iccs', 'standard_fonts', 'wasm', 'LICENSE'];

/** Puts the files that pdf.js loads while it runs into an Expo project's public folder. */
export function copyPdfAssets(projectDir: string): void {
  const manifest = require.resolve('pdfjs-dist/package.json');
  const { version } = require(manifest) as { version: string };
  const target = path.join(projectDir, 'public', 'pdfjs', version);

  for (const asset of PDF_ASSETS) {
    cpSync(path.join(path.dirname(manifest), asset), path.join(target, path.basename(asset)), { recursive: true });
  }
}
