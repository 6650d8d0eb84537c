import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';
import { copyPdfAssets, EXPO_CLI, EXPO_ENV } from './expo.mjs';

type Target = 'web' | 'phones';

const ROOT = path.resolve(import.meta.dirname, '..');

const EXPORT_FLAGS: Record<Target, string[]> = {
  web: ['--platform', 'web'],
  // Hermes's compiler does not run on every machine, and a phone build compiles its own bundle anyway.
  phones: ['--platform', 'ios', '--platform', 'android', '--no-bytecode'],
};

function exportBundles(target: Target): void {
  const flags = [...EXPORT_FLAGS[target], '--source-maps', 'external', '--output-dir', path.join('dist', target)];
  execFileSync(process.execPath, [EXPO_CLI, 'export', ...flags], {
    cwd: ROOT,
    env: { ...process.env, ...EXPO_ENV },
    stdio: 'inherit',
  });
}

/** The server serves all of dist/web, so the maps go to dist/maps. */
function moveSourceMaps(target: Target): void {
  const bundlesDir = path.join(ROOT, 'dist', target);
  const mapsDir = path.join(ROOT, 'dist', 'maps', target);
  rmSync(mapsDir, { recursive: true, force: true });

  for (const file of readdirSync(bundlesDir, { recursive: true, encoding: 'utf8' })) {
    if (!file.endsWith('.map')) continue;
    mkdirSync(path.dirname(path.join(mapsDir, file)), { recursive: true });
    renameSync(path.join(bundlesDir, file), path.join(mapsDir, file));
  }
}

const target = process.argv[2];
if (target === 'web' || target === 'phones') {
  if (target === 'web') copyPdfAssets(ROOT);
  exportBundles(target);
  moveSourceMaps(target);
} else {
  console.error('Usage: tsx scripts/exportApp.mts web|phones');
  process.exitCode = 2;
}
