import { expect, test } from 'vitest';
import { downloadName, PDF, titleFromFileName } from './fileTypes';
import { documentTitleField } from './records';

test.each([
  ['حكم نهائي.PDF', 'حكم نهائي'],
  ['Smith v. Jones', 'Smith v. Jones'],
  ['.pdf', '.pdf'],
])('%s is titled %s', (fileName, title) => {
  expect(titleFromFileName(fileName)).toBe(title);
});

test('a long name gives a title that can be saved, wherever the cut falls', () => {
  expect(documentTitleField.parse(titleFromFileName(`${'a'.repeat(199)}😀.pdf`))).toBe('a'.repeat(199));
});

test.each([
  ['Ruling.PDF', 'Ruling.PDF'],
  ['ruling.exe', 'ruling.exe.pdf'],
  ['412/2025.pdf', '412_2025.pdf'],
  ['ruling\u202ecod.pdf', 'ruling_cod.pdf'],
])('a PDF named %j is saved as %s', (fileName, saved) => {
  expect(downloadName({ fileName, mimeType: PDF })).toBe(saved);
});
