import { EVERY_WEEKDAY, WEEKDAY_LABELS, type Provider } from '@docketwell/domain';
import type { Option } from '../types/ui';

/** Keeps an Arabic or Hebrew name from reordering the words around it. */
export function isolated(text: string): string {
  return /[\u0590-\u08ff]/.test(text) ? `\u2068${text}\u2069` : text;
}

/** Joins the parts that are there with a middle dot. */
export function dotted(...parts: (string | false | null | undefined | 0)[]): string {
  return parts.flatMap((part) => (part ? [isolated(part)] : [])).join(' · ');
}

export function sizeText(bytes: number): string {
  const kilobytes = Math.max(1, Math.round(bytes / 1024));
  return kilobytes < 1000 ? `${kilobytes} KB` : `${(kilobytes / 1024).toFixed(1)} MB`;
}

const TITLE_OR_SUFFIX = /^(?:(?:dr|prof|mrs?|ms|jr|sr|esq|ph\.?d)\.?|(?:eng|adv|د|أ|م)\.)$/i;

/** The words of a name, given name first: "Silva, Dr. João" is João and Silva, and "عبد الله" is one. */
function nameWords(fullName: string): string[] {
  const inOrder = fullName.split(',').reverse().join(' ');
  const words = inOrder.match(/عبد\s+\S+|\S+/g)?.filter((word) => !TITLE_OR_SUFFIX.test(word));
  return words?.length ? words : [fullName];
}

export function givenName(fullName: string): string {
  return nameWords(fullName)[0] ?? fullName;
}

export function initials(fullName: string): string {
  const letters = nameWords(fullName).map((word) => [...word][0]);
  return [letters[0], letters.length > 1 ? letters.at(-1) : ''].join('').toUpperCase();
}

export function optionsFrom<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

/** Puts first the option that filters nothing. */
export function orAll<Value>(label: string, options: readonly Option<Value>[]): Option<Value | undefined>[] {
  return [{ value: undefined, label }, ...options];
}

/** The city, and under it "Mon–Fri · 08:00–16:00". */
export function providerText({
  city,
  openWeekdays,
  openHours,
}: Pick<Provider, 'city' | 'openWeekdays' | 'openHours'>): string {
  const names = openWeekdays.map((day) => WEEKDAY_LABELS[day]);
  const inOneRun = names.length > 2 && EVERY_WEEKDAY.join().includes(openWeekdays.join());
  const days = inOneRun ? `${names[0]}–${names.at(-1)}` : names.join(', ');
  return `${city}\n${dotted(days, openHours.replace('-', '–'))}`;
}
