// Copying from a web page or a right-to-left document leaves these around a value.
const BLANK = String.raw`[\s\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069]`;
const BLANK_ENDS = new RegExp(`^${BLANK}+|(?<!${BLANK})${BLANK}+$`, 'g');

const LOST_IN_WORKBOOKS = /(?![\t\n\r])[\p{Cc}\p{Noncharacter_Code_Point}\ufffd]/gu;

/** A spreadsheet runs a CSV field that starts with = + - or @. An apostrophe in front keeps it text. */
export function guardFormula(text: string): string {
  return text.replace(/^'*[=+\-@]/, "'$&");
}

/** Also takes off the one apostrophe that `guardFormula` put on. */
export function tidyText(text: string): string {
  return text
    .replace(BLANK_ENDS, '')
    .replace(/\r\n?/g, '\n')
    .replace(/^'(?='*[=+\-@])/, '');
}

/** Two texts that differ only in what a trip through a spreadsheet does to them. */
export function sameInSheet(a: string, b: string): boolean {
  const surviving = (text: string): string =>
    tidyText(text.replace(LOST_IN_WORKBOOKS, '')).replace(/^'+(?=[=+\-@])/, '');
  return a === b || surviving(a) === surviving(b);
}
