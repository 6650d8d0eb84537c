import { z } from 'zod';
import {
  clockTimeField,
  flagField,
  invalid,
  pageQuery,
  requiredText,
  searchField,
  wholeNumberField,
  type ClockTime,
  type Problem,
} from '../common';
import { orDefault } from '../common/fields';

export const PROVIDER_TYPES = ['clinic', 'radiology', 'laboratory'] as const;
export type ProviderType = (typeof PROVIDER_TYPES)[number];

export const PROVIDER_TYPE_LABELS: Record<ProviderType, string> = {
  clinic: 'Clinic',
  radiology: 'Radiology',
  laboratory: 'Laboratory',
};

export const EVERY_WEEKDAY: readonly number[] = [1, 2, 3, 4, 5, 6, 7];

export const WEEKDAY_LABELS: Record<number, string> = {
  1: 'Mon',
  2: 'Tue',
  3: 'Wed',
  4: 'Thu',
  5: 'Fri',
  6: 'Sat',
  7: 'Sun',
};

export interface Provider {
  id: string;
  name: string;
  type: ProviderType;
  city: string;
  slotMinutes: number;
  /** "08:00-16:00". The day may end at 24:00. */
  openHours: string;
  /** 1 for Monday to 7 for Sunday. */
  openWeekdays: number[];
  active: boolean;
}

export const END_OF_DAY = '24:00';

export function openingTimes(openHours: string): { opens: ClockTime; closes: ClockTime } {
  return { opens: openHours.slice(0, 5), closes: openHours.slice(6) };
}

const hoursMessage = 'Enter opening hours such as 08:00-16:00, with closing after opening.';

const openHoursField = requiredText(40, hoursMessage).transform((typed, context) => {
  const [opens, closes, ...rest] = typed
    .split(/\s*(?:[-–—]|to)\s*/)
    .map((time) => (time === END_OF_DAY ? time : clockTimeField.safeParse(time).data));
  if (opens && closes && rest.length === 0 && opens < closes) return `${opens}-${closes}`;
  context.addIssue({ code: 'custom', message: hoursMessage });
  return z.NEVER;
});

const typeField = z.enum(PROVIDER_TYPES, 'Choose clinic, radiology or laboratory.');

const providerFields = {
  name: requiredText(120, 'Enter the name.'),
  type: typeField,
  city: requiredText(80, 'Enter the city.'),
  slotMinutes: wholeNumberField(5, 480),
  openHours: openHoursField,
  openWeekdays: z
    .array(wholeNumberField(1, 7), 'Choose at least one day.')
    .min(1, 'Choose at least one day.')
    .max(20, 'Name each day once.')
    .transform((days) => EVERY_WEEKDAY.filter((day) => days.includes(day))),
  active: z.boolean('Use true or false.'),
};

export const providerInput = z.object({
  ...providerFields,
  openWeekdays: orDefault(providerFields.openWeekdays, [...EVERY_WEEKDAY]),
  active: orDefault(providerFields.active, true),
});
export type ProviderInput = z.output<typeof providerInput>;

export const providerChanges = z.object(providerFields).partial();
export type ProviderChanges = z.output<typeof providerChanges>;

export function slotFitProblem({
  openHours,
  slotMinutes,
}: Pick<Provider, 'openHours' | 'slotMinutes'>): Problem | null {
  const minutes = (time: ClockTime): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
  const { opens, closes } = openingTimes(openHours);
  return minutes(closes) - minutes(opens) < slotMinutes
    ? invalid('slotMinutes', 'A slot cannot be longer than the opening hours.')
    : null;
}

export const providerQuery = pageQuery.extend({
  type: typeField.optional(),
  q: searchField.optional(),
  /** For admins alone. */
  withInactive: flagField.optional(),
});
export type ProviderQuery = z.output<typeof providerQuery>;
