import { isDeepStrictEqual } from 'node:util';
import { sameInSheet } from '../spreadsheets/cellText';

/** Those of the values that would really change the stored record. */
export function differences<Values extends object>(
  stored: NoInfer<{ [Field in keyof Values]?: unknown }>,
  values: Values,
): Partial<Values> {
  const differing = Object.entries(values).filter(([field, value]) => {
    const held = stored[field as keyof Values];
    return typeof held === 'string' && typeof value === 'string'
      ? !sameInSheet(held, value)
      : !isDeepStrictEqual(held, value);
  });
  return Object.fromEntries(differing) as Partial<Values>;
}

export function isEmpty(values: object): boolean {
  return Object.keys(values).length === 0;
}
