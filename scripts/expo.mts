import { cpSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const require = createRequire(import.meta.url);

export const EXPO_CLI: string = require.resolve('expo/bin/cli');

/** Keeps Expo's command line from calling its services, announcing itself on the network or opening a browser. */
export const EXPO_ENV = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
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
