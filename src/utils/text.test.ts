import { givenName, initials } from './text';

test.each([
  ['Lena Roth', 'Lena', 'LR'],
  ['Silva, João', 'João', 'JS'],
  ['Dr. Amal Haddad', 'Amal', 'AH'],
  ['John Smith, Jr.', 'John', 'JS'],
  ['Eng Lee', 'Eng', 'EL'],
  ['د. عبد الله منصور', 'عبد الله', 'عم'],
  ['Dr.', 'Dr.', 'D'],
])('%s is greeted as %s, with the initials %s', (fullName, greeted, letters) => {
  expect([givenName(fullName), initials(fullName)]).toEqual([greeted, letters]);
});
