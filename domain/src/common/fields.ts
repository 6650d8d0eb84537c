import { z } from 'zod';
import { countOf, westernDigits } from './text';

// A form parses what was typed and the server parses that result, so every schema here accepts its own output.

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

/** Text that may be empty. */
export function freeText(maxLength: number, missingMessage = 'Enter this as text.'): z.ZodString {
  return z
    .string({ error: missingMessage })
    .trim()
    .max(maxLength, `Use at most ${countOf(maxLength, 'character')}.`)
    .refine((text) => !UNSTORABLE.test(text), 'This holds a hidden character that cannot be saved. Type it again.');
}

export function requiredText(maxLength: number, missingMessage: string): z.ZodString {
  return freeText(maxLength, missingMessage).min(1, missingMessage);
}

/** A field that may be left blank, which is stored as null. */
export function orBlank<Output>(schema: z.ZodType<Output, string>): z.ZodType<Output | null, string | null> {
  return z
    .string({ error: 'Enter this as text.' })
    .nullable()
    .transform((text) => (text?.trim() ? text : null))
    .pipe(schema.nullable());
}

/** A field that takes this value when it is left out or null. */
export function orDefault<Output, Input>(
  schema: z.ZodType<Output, Input>,
  fallback: NoInfer<Output>,
): z.ZodPipe<z.ZodOptional<z.ZodNullable<typeof schema>>, z.ZodTransform<Output, Output | null | undefined>> {
  return schema.nullish().pipe(z.transform((value) => value ?? fallback));
}

export function idField(missingMessage = 'Choose one from the list.'): z.ZodUUID {
  return z.uuid({ error: missingMessage }).toLowerCase();
}

export const calendarDateField = z.iso
  .date({ error: (issue) => (issue.input ? 'Enter a date that exists.' : 'Choose a date.') })
  .refine((date) => date >= '1900' && date < '2200', 'Enter a year from 1900 to 2199.');

function from12Hours(text: string): string {
  const [, hour, minutes = '00', half] =
    /^(0?[1-9]|1[0-2])(?:[:.]?(\d\d))?\s*([ap])\.?m\.?$/.exec(text.toLowerCase()) ?? [];
  return hour ? `${(Number(hour) % 12) + (half === 'p' ? 12 : 0)}:${minutes}` : text;
}

/** Takes 9:30, 09.30, 0930 and 9:30 am. */
export const clockTimeField = z
  .string({ error: 'Enter a time such as 09:30.' })
  .trim()
  .overwrite((text) =>
    from12Hours(westernDigits(text))
      .replace(/^(\d\d?)[:.]?(\d\d)$/, '$1:$2')
      .replace(/^\d:/, '0$&'),
  )
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Enter a time such as 09:30.');

export const emailField = requiredText(254, 'Enter an e-mail address.')
  .toLowerCase()
  .pipe(z.email('Enter an e-mail address such as name@company.com.'));

/** A yes or no in a query string. */
export const flagField = z.stringbool({ error: 'Use true or false.' });

export const searchField = freeText(200);

/** Forms and query strings give numbers as text. */
export function wholeNumberField(min: number, max: number): z.ZodType<number, number | string> {
  const message = `Enter a whole number from ${min} to ${max}.`;
  return z
    .union([z.number(), z.string()], message)
    .transform((value) => westernDigits(String(value).trim()))
    .pipe(z.string().regex(/^\d{1,9}$/, message))
    .transform(Number)
    .pipe(z.number().min(min, message).max(max, message));
}

export const yearField = wholeNumberField(1900, 2199);

export const versionField = z.int32('Send the version of the record that you changed.');
