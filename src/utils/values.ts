export function sameValue(a: unknown, b: unknown): boolean {
  return JSON.stringify(a) === JSON.stringify(b);
}

/** An edit sends only what its user changed, so it cannot undo somebody else's change to another field. */
export function changedFields<Input extends object>(
  before: NoInfer<Record<keyof Input, unknown>>,
  input: Input,
): Partial<Input> {
  const changed = Object.entries(input).filter(([field, value]) => !sameValue(value, before[field as keyof Input]));
  return Object.fromEntries(changed) as Partial<Input>;
}

export function toggled<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}
