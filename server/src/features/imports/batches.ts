const BATCH_SIZE = 500;

/** Building one statement for a whole file would keep other requests waiting. */
export function* batchesOf<Item>(items: readonly Item[]): Iterable<Item[]> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) yield items.slice(start, start + BATCH_SIZE);
}
