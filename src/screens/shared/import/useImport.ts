import {
  IMPORT_TOO_LARGE,
  MAX_IMPORT_BYTES,
  MINUTE_MS,
  refuse,
  SHEET_MIME_TYPES,
  type ImportKind,
  type ImportOptions,
  type ImportResult,
  type Problem,
} from '@docketwell/domain';
import { useEffect, useState } from 'react';
import { useApp, useWorkspace } from '../../../stores/context';
import type { DeviceFile } from '../../../types/device';
import { problemOf } from '../../../utils/problems';

/** The server is silent while it saves, and giving up on it would not stop it. */
const LONGEST_IMPORT_MS = 15 * MINUTE_MS;

/** One sending of a file. It is under way until it has a result or a problem. */
interface Attempt {
  file: DeviceFile;
  options: ImportOptions;
  sentBytes?: number;
  result?: ImportResult;
  problem?: Problem;
}

interface Importing {
  attempt: Attempt | null;
  /** Picks a file and previews it. */
  choose(): Promise<void>;
  /** Sends the same file with these options changed. */
  again(changes: ImportOptions): Promise<void> | null;
}

export function useImport(kind: ImportKind): Importing {
  const { records, device } = useApp();
  const { cache } = useWorkspace();
  const [attempt, setAttempt] = useState<Attempt | null>(null);
  const chosen = attempt?.file;
  useEffect(() => chosen?.release, [chosen]);

  async function send(file: DeviceFile, options: ImportOptions): Promise<void> {
    const report = (state: Partial<Attempt>): void => setAttempt({ file, options, ...state });
    report({});
    try {
      if (file.sizeBytes > MAX_IMPORT_BYTES) refuse(IMPORT_TOO_LARGE);
      report({
        result: await records.importFile(kind, file, options, {
          patienceMs: LONGEST_IMPORT_MS,
          onProgress: (sentBytes) => report({ sentBytes }),
        }),
      });
    } catch (error) {
      report({ problem: problemOf(error) });
    }
    if (!options.dryRun) await cache.outdate({ topic: 'accounts' });
  }

  return {
    attempt,
    again: (changes) => attempt && send(attempt.file, { ...attempt.options, ...changes }),
    async choose() {
      const [file] = await device.files.pick('files', { mimeTypes: Object.values(SHEET_MIME_TYPES), multiple: false });
      if (file) await send(file, { dryRun: true });
    },
  };
}
