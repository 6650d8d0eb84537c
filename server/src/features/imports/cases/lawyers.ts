import { foldText, hasRole, invalid, lawyerProblem, refuse, type User } from '@docketwell/domain';
import type { Call } from '../../../call';
import { sql } from '../../../db/sql';
import { sameInSheet } from '../../spreadsheets/cellText';
import type { SheetRow } from '../../spreadsheets/readSheet';

type Lawyer = Pick<User, 'id' | 'email' | 'fullName' | 'roles' | 'active'>;
type Values = SheetRow<'cases'>['values'];

export function lawyerFieldOf({ lawyerEmail }: Values): 'lawyerEmail' | 'lawyerName' {
  return lawyerEmail ? 'lawyerEmail' : 'lawyerName';
}

export interface LawyerFinder {
  /** A case that arrives Closed may keep a lawyer who has been deactivated since. */
  forNewCase(values: Values): Lawyer | undefined;
  /** Nobody when the row names the lawyer who already holds the case, whatever has become of them. */
  replacing(holderId: string | null, values: Values): Lawyer | undefined;
}

/** Finds lawyers by e-mail or name. One message serves every miss, so that it tells an officer nothing of other users. */
export async function lawyerFinder({ db }: Call): Promise<LawyerFinder> {
  const lawyers = await db.all<Lawyer>(sql`
    SELECT id, email, full_name, roles, active FROM users WHERE roles @> '{lawyer}' OR id IN (SELECT lawyer_id FROM cases)`);
  const byId = new Map<string | null, Lawyer>(lawyers.map((lawyer) => [lawyer.id, lawyer]));
  const bySpelling = new Map<string, Lawyer[]>();
  for (const lawyer of lawyers) {
    for (const spelling of new Set([lawyer.email, foldText(lawyer.fullName)])) {
      bySpelling.set(spelling, [...(bySpelling.get(spelling) ?? []), lawyer]);
    }
  }

  const namedIn = (values: Values): Lawyer[] => bySpelling.get(foldText(values[lawyerFieldOf(values)] ?? '')) ?? [];

  function theOne(values: Values, isEligible: (lawyer: Lawyer) => boolean): Lawyer | undefined {
    const field = lawyerFieldOf(values);
    if (!values[field]) return undefined;
    const [lawyer, namesake] = namedIn(values).filter(isEligible);
    if (namesake) refuse(invalid(field, 'Several lawyers have this name. Give the e-mail address instead.'));
    return lawyer ?? refuse(invalid(field, 'No active lawyer has this name or e-mail address.'));
  }

  const isAssignable = (lawyer: Lawyer): boolean => !lawyerProblem(lawyer);

  return {
    forNewCase: (values) =>
      theOne(values, values.status === 'Closed' ? (lawyer) => hasRole(lawyer, 'lawyer') : isAssignable),
    replacing(holderId, values) {
      const holder = byId.get(holderId);
      const stays =
        holder &&
        (namedIn(values).includes(holder) || sameInSheet(holder.fullName, values[lawyerFieldOf(values)] ?? ''));
      return stays ? undefined : theOne(values, isAssignable);
    },
  };
}
