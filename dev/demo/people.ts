import { ROLES, type Role } from '@docketwell/domain';

export interface Login {
  email: string;
  fullName: string;
  roles: readonly Role[];
}

const person = (mailbox: string, fullName: string, ...roles: Role[]): Login => ({
  email: `${mailbox}@example.com`,
  fullName,
  roles,
});

/** The staff of Nordhaven Logistics. */
export const PEOPLE = {
  lena: person('lena', 'Lena Fischer', ...ROLES),
  omar: person('officer', 'Omar Haddad', 'legal_officer'),
  sofia: person('lawyer', 'Sofia Marino', 'lawyer'),
  emma: person('employee', 'Emma Novak', 'employee'),
  marcus: person('manager', 'Marcus Bell', 'employee', 'manager'),
  ingrid: person('admin', 'Ingrid Solberg', 'admin'),
  daniel: person('daniel.okafor', 'Daniel Okafor', 'lawyer', 'employee'),
  ahmed: person('ahmed.mansour', 'أحمد المنصور', 'lawyer', 'employee'),
  victor: person('victor.lindqvist', 'Victor Lindqvist', 'lawyer', 'employee'),
  helen: person('helen.brandt', 'Helen Brandt', 'employee', 'manager'),
  priya: person('priya.raman', 'Priya Raman', 'employee'),
  tomas: person('tomas.dvorak', 'Tomáš Dvořák', 'employee'),
  maria: person('maria.fernandez', 'María de los Ángeles Fernández de Córdoba y Villavicencio', 'employee'),
  kenji: person('kenji.mori', 'Kenji Mori', 'employee'),
  chloe: person('chloe.lefevre', 'Chloé Lefèvre', 'employee'),
  samuel: person('samuel.adeyemi', 'Samuel Adeyemi', 'employee'),
  anouk: person('anouk.devries', 'Anouk de Vries', 'employee'),
  liam: person('liam.oconnor', 'Liam O’Connor', 'employee'),
  yasmin: person('yasmin.demir', 'Yasmin Demir', 'employee'),
  jonas: person('jonas.weber', 'Jonas Weber', 'employee'),
  mei: person('mei.chen', 'Mei Chen', 'employee'),
};

export type Person = keyof typeof PEOPLE;

export const DEMO_LOGINS = {
  everyRole: PEOPLE.lena,
  officer: PEOPLE.omar,
  lawyer: PEOPLE.sofia,
  employee: PEOPLE.emma,
  manager: PEOPLE.marcus,
  admin: PEOPLE.ingrid,
};
