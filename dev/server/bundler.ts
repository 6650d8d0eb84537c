import { spawn, type ChildProcess } from 'node:child_process';
import { copyPdfAssets, EXPO_CLI, EXPO_ENV } from '../../scripts/expo.mjs';
import type { DevOptions } from './options';

/** Serves the dev entries: to the browser and, on the local network, to a phone's development build. */
export function startBundler({ ports, lanAddress }: DevOptions, variables: NodeJS.ProcessEnv): ChildProcess {
  copyPdfAssets('dev');
  const reach = lanAddress ? ['--lan', '--dev-client', '--scheme', 'docketwell'] : ['--localhost'];
  const bundler = spawn(process.execPath, [EXPO_CLI, 'start', 'dev', '--web', '--port', String(ports.app), ...reach], {
    env: { ...variables, ...EXPO_ENV, EXPO_PUBLIC_API_URL: `http://${lanAddress ?? 'localhost'}:${ports.api}` },
    // Given the terminal, Expo would take over the keyboard and clear the logins off the screen.
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  bundler.stdout.pipe(process.stdout);
  process.once('exit', () => bundler.kill());
  return bundler;
}
