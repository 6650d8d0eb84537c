import { build } from 'esbuild';
import manifest from './package.json' with { type: 'json' };

await build({
  entryPoints: [
    'src/main.ts',
    'src/admin.ts',
    'src/features/documents/containerReader.ts',
    'src/features/search/textReader.ts',
    'src/features/imports/sheetReader.ts',
    'src/features/spreadsheets/workbookWriter.ts',
  ],
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  // The domain workspace is TypeScript source, so it alone is bundled.
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@docketwell/domain'),
});
