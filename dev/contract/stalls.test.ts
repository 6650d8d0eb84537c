import { once } from 'node:events';
import { expect, test, vi } from 'vitest';
import { createTransfers } from '../../src/services/api/transfers';
import { deviceFile } from './testing/device';

vi.useFakeTimers();

test('an upload may take minutes while it moves, and fails after 60 s without progress', async () => {
  const send = vi.fn(({ signal }) => once(signal, 'abort').then(() => signal.throwIfAborted()));
  const upload = createTransfers('', { send }).upload({ url: '/documents', fields: {}, file: deviceFile() }, {});
  const [{ signal, timeout, onUploadProgress }] = send.mock.lastCall;

  for (const loaded of [1, 2, 3]) {
    onUploadProgress({ loaded });
    vi.advanceTimersByTime(59_000);
  }
  expect([timeout, signal.aborted]).toEqual([0, false]);

  vi.advanceTimersByTime(1000);
  await expect(upload).rejects.toMatchObject({ problem: { code: 'stalled' } });
});
