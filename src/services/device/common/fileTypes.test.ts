import { extensionsOf, mimeTypeOf } from './fileTypes';

test.each([
  ['staff.CSV', 'application/vnd.ms-excel', 'text/csv'],
  ['IMG_1.heic', '', 'image/heic'],
  ['scan', 'application/pdf', 'application/pdf'],
  ['notes.xyz', '', 'application/octet-stream'],
])('%s declared as "%s" is %s', (name, declared, type) => {
  expect(mimeTypeOf(name, declared)).toBe(type);
});

test('lists every extension of the types asked for', () => {
  expect(extensionsOf(['image/tiff', 'application/msword'])).toEqual(['.tif', '.tiff', '.doc']);
});
