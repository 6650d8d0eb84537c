import type { Option } from '../types/ui';

/** Joins the parts that are there with a middle dot. Each is isolated, so an Arabic name cannot reorder its neighbours. */
export function dotted(...parts: (string | false | null | undefined | 0)[]): string {
  return parts
    .filter((part) => !!part)
    .map((part) => (/[\u0590-\u08ff]/.test(String(part)) ? `\u2068${part}\u2069` : part))
    .join(' · ');
}

export function sizeText(bytes: number): string {
  const kilobytes = Math.max(1, Math.round(bytes / 1024));
  return kilobytes < 1000 ? `${kilobytes} KB` : `${(kilobytes / 1024).toFixed(1)} MB`;
}

/** "Silva, João" is greeted as João. */
export function givenName(fullName: string): string {
  const afterComma = fullName.split(',')[1]?.trim();
  return (afterComma || fullName).split(' ')[0] ?? fullName;
}

export function initials(fullName: string): string {
  const letters = fullName.split(/\s+/).map((word) => [...word][0]);
  return [letters[0], letters.length > 1 ? letters.at(-1) : ''].join('').toUpperCase();
}

export function optionsFrom<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}
