// JavaScript, because a production install may have no tsx.
import { existsSync } from 'node:fs';

if (!existsSync('server/dist/main.js')) {
  console.error('The server is not built yet: run "npm run build" first.');
  process.exitCode = 1;
}
