import { DEFAULT_PAGE_SIZE, foldText, notFound, refuse, type Page, type PageQuery } from '@docketwell/domain';

export function pageOf<Item>(items: Item[], { cursor = '0', limit = DEFAULT_PAGE_SIZE }: PageQuery): Page<Item> {
  const end = Number(cursor) + limit;
  return { items: items.slice(Number(cursor), end), nextCursor: end < items.length ? String(end) : null };
}

/** Ties keep their order. */
export function ascending<Item>(items: Item[], key: (item: Item) => string | null): Item[] {
  const keyOf = (item: Item): string => foldText(key(item) ?? '');
  return [...items].sort((one, other) => Number(keyOf(one) > keyOf(other)) - Number(keyOf(one) < keyOf(other)));
}

export function descending<Item>(items: Item[], key: (item: Item) => string | null): Item[] {
  return ascending(items, key).reverse();
}

/** The items that have each of the values. A value that is undefined asks for nothing. */
export function where<Item>(items: Item[], values: NoInfer<Partial<Item>>): Item[] {
  const asked = Object.entries(values).filter(([, value]) => value !== undefined);
  return items.filter((item) => asked.every(([field, value]) => item[field as keyof Item] === value));
}

export function byId<Item extends { id: string }>(items: Item[], id: string | null | undefined): Item | null {
  return items.find((item) => item.id === id) ?? null;
}

export function required<Item extends { id: string }>(
  items: Item[],
  id: string | null | undefined,
  thing: string,
): Item {
  return byId(items, id) ?? refuse(notFound(thing));
}

export function matchesSearch(typed: string | undefined, ...fields: (string | null)[]): boolean {
  const text = foldText(fields.join(' '));
  return foldText(typed ?? '')
    .split(' ')
    .every((word) => text.includes(word));
}
