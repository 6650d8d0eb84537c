// Reads what `exportApp.mts web` and `exportApp.mts phones` left in dist/.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, test } from 'vitest';

const DIST = path.resolve(import.meta.dirname, '../dist');

const NOT_FOR_RELEASE = /^\/(dev|server|e2e|bench)\/|^\/(src|domain)\/(.*\/)?(testing\/|.*\.test\.)/;
const BROWSER_ONLY = /^\/src\/services\/device\/browser\/|\/node_modules\/(pdfjs-dist|idb-keyval|react-native-web)\//;
const PHONE_ONLY = /^\/src\/services\/device\/phone\/|\/node_modules\/(@react-native-firebase|react-native-pdf)\//;
const PDF_JS = /\/node_modules\/pdfjs-dist\//;

const read = (...parts) => readFileSync(path.join(DIST, ...parts), 'utf8');
const matching = (pattern, paths) => paths.filter((candidate) => pattern.test(candidate));

function sourcesOf(platform) {
  const folder = `maps/${platform === 'web' ? 'web' : 'phones'}/_expo/static/js/${platform}`;
  return readdirSync(path.join(DIST, folder)).flatMap((map) => JSON.parse(read(folder, map)).sources);
}

test.each(['web', 'ios', 'android'])('the %s bundle holds no development, test or server code', (platform) => {
  const sources = sourcesOf(platform);
  expect(sources).toContain(platform === 'web' ? '/index.web.ts' : '/index.ts');
  expect(matching(NOT_FOR_RELEASE, sources)).toEqual([]);
});

test.each(['ios', 'android'])('the %s bundle holds Crashlytics and no browser code', (platform) => {
  const sources = sourcesOf(platform);
  expect(sources).toContain('/src/services/device/phone/crashlytics.ts');
  expect(matching(BROWSER_ONLY, sources)).toEqual([]);
});

describe('the browser app', () => {
  test('holds no phone code', () => {
    const sources = sourcesOf('web');
    expect(sources).toContain('/src/services/device/browser/index.ts');
    expect(matching(PHONE_ONLY, sources)).toEqual([]);
  });

  test('starts without pdf.js', () => {
    const scripts = [...read('web/index.html').matchAll(/<script src="([^"]+)"/g)];
    const firstLoad = scripts.flatMap(([, script]) => JSON.parse(read('maps/web', `${script}.map`)).sources);

    expect(firstLoad).toContain('/index.web.ts');
    expect(matching(PDF_JS, firstLoad)).toEqual([]);
    expect(matching(PDF_JS, sourcesOf('web'))).not.toEqual([]);
  });

  test('is served with the files of pdf.js and without source maps', () => {
    const served = readdirSync(path.join(DIST, 'web'), { recursive: true }).map((file) => path.basename(file));
    expect(served).toEqual(expect.arrayContaining(['pdf.worker.min.mjs', 'jbig2.wasm', 'openjpeg.wasm']));
    expect(matching(/\.map$/, served)).toEqual([]);
  });
});
