const DAMAGES: [RegExp, string][] = [
  [
    /^\d([.,]\d+)?E\+\d\d+$/i,
    'The spreadsheet shortened this number. Format the column as Text and type it again in full.',
  ],
  [
    /^(#(N\/A|REF!|VALUE!|DIV\/0!|NAME\?|NUM!)|#{3,})$/,
    'The spreadsheet shows an error here. Correct or clear the cell.',
  ],
  // Excel's plain "CSV" saves each letter that the computer's code page lacks, such as an Arabic one, as a question mark.
  [
    /\?\? \?\?/,
    'Letters here were saved as question marks. Save the original again as "CSV UTF-8" or "Excel Workbook (.xlsx)".',
  ],
];

/** Says so when a text is what a spreadsheet leaves of a value that it has lost. */
export function damageIn(text: string): string | undefined {
  return DAMAGES.find(([sign]) => sign.test(text))?.[1];
}
