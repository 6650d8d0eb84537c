// The entry of an isolated process: a damaged container can send its parser round in circles until memory runs out.
import { readFile } from 'node:fs/promises';
import CFB from 'cfb';
import { serveIsolated } from '../../isolation/serveIsolated';

export interface ContainerFacts {
  isWord: boolean;
}

await serveIsolated(async (path: string): Promise<ContainerFacts> => {
  const bytes = await readFile(path);
  try {
    // Word, Excel and installers share one container, and only Word's holds this stream at its root.
    return { isWord: CFB.find(CFB.read(bytes, { type: 'buffer' }), '/WordDocument') !== null };
  } catch {
    return { isWord: false };
  }
});
