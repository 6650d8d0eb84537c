import { oneAtATime } from '@docketwell/domain';
import type { TextStore } from '../../../types/device';

interface Ledger {
  /** Each row's length, in the order written. */
  lengths: Map<string, number>;
  total: number;
  lastWrite: number;
}

/**
 * Keeps a store within `capacity` characters by dropping what was written longest ago.
 * A row is `<write number>:<value>`, so the order survives a restart without an index that could fall out of step.
 */
export function createBoundedStore(rows: TextStore, capacity: number): TextStore {
  // One huge reply must not push out everything else, and Android cannot read a row of 2 MB back.
  const longestRow = capacity / 3;
  const inTurn = oneAtATime();
  let ledger: Ledger | undefined;

  async function drop(key: string): Promise<void> {
    await rows.removeItem(key);
    if (ledger) strikeOut(ledger, key);
  }

  async function write(key: string, value: string): Promise<void> {
    ledger ??= await readLedger(rows);
    const row = `${++ledger.lastWrite}:${value}`;
    const length = key.length + row.length;
    if (length > longestRow) return drop(key);

    strikeOut(ledger, key);
    for (const oldest of ledger.lengths.keys()) {
      if (ledger.total + length <= capacity) break;
      await drop(oldest);
    }
    enter(ledger, key, length);
    await rows.setItem(key, row);
  }

  return {
    setItem: (key, value) => inTurn(() => write(key, value)),
    removeItem: (key) => inTurn(() => drop(key)),

    async getItem(key) {
      const row = await inTurn(() => rows.getItem(key));
      return row === null ? null : valueIn(row);
    },

    async entries() {
      const stored = await inTurn(() => rows.entries());
      return stored.map(([key, row]) => [key, valueIn(row)]);
    },
  };
}

async function readLedger(rows: TextStore): Promise<Ledger> {
  const ledger: Ledger = { lengths: new Map(), total: 0, lastWrite: 0 };
  const stored = await rows.entries();
  for (const [key, row] of stored.sort(([, a], [, b]) => writeNumberIn(a) - writeNumberIn(b))) {
    enter(ledger, key, key.length + row.length);
    ledger.lastWrite = writeNumberIn(row);
  }
  return ledger;
}

function enter(ledger: Ledger, key: string, length: number): void {
  ledger.lengths.set(key, length);
  ledger.total += length;
}

function strikeOut(ledger: Ledger, key: string): void {
  ledger.total -= ledger.lengths.get(key) ?? 0;
  ledger.lengths.delete(key);
}

function writeNumberIn(row: string): number {
  return Number.parseInt(row, 10);
}

function valueIn(row: string): string {
  return row.slice(row.indexOf(':') + 1);
}
