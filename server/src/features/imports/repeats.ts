import type { Problem } from '@docketwell/domain';

/** Remembers the row that first has each key, and objects to any later one. */
export function repeatFinder(thing: string): (key: string, row: number) => Pick<Problem, 'message'> | null {
  const firstRows = new Map<string, number>();
  return (key, row) => {
    const first = firstRows.get(key);
    if (first) return { message: `Row ${first} has the same ${thing}.` };
    firstRows.set(key, row);
    return null;
  };
}
