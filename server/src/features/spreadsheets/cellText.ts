// Copying from a web page or a right-to-left document leaves these around a value.
const BLANK = String.raw`[\s\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069]`;
const BLANK_ENDS = new RegExp(`^${BLANK}+|(?<!${BLANK})${BLANK}+$`, 'g');

const LOST_IN_WORKBOOKS = /(?![\t\n\r])[\p{Cc}\p{Noncharacter_Code_Point}\ufffd]/gu;

/** A spreadsheet runs a CSV field that starts with = + - or @. An apostrophe in front keeps it text. */
export function guardFormula(text: string): string {
  return text.replace(/^'*[=+\-@]/, "'$&");
}

export function unguardFormula(text: string): string {
  return text.replace(/^'(?='*[=+\-@])/, '');
}

export function tidyText(text: string): string {
  return text.replace(BLANK_ENDS, '').replace(/\r\n?/g, '\n').normalize();
}

export function onOneLine(text: string): string {
  return text.replace(/\s+/g, ' ');
}

/** What is left of a text after any trip through a spreadsheet, such as a CSV export saved as a workbook. */
export function survivingText(text: string): string {
  return tidyText(text.replace(LOST_IN_WORKBOOKS, '')).replace(/^'+(?=[=+\-@])/, '');
}

export function sameInSheet(stored: string, read: string): boolean {
  const fates = (): string[] => [stored, onOneLine(stored), onOneLine(survivingText(stored))];
  return stored === read || fates().map(survivingText).includes(survivingText(read));
}
