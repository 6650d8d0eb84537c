import { paper } from '../papers';
import {
  filing,
  followUp,
  hearing,
  judgement,
  lawyerWrites,
  move,
  note,
  officerWrites,
  upload,
  type CaseStory,
} from './story';

/** Suspended, overdue or simply quiet. */
export const SLOW_CASES: CaseStory[] = [
  {
    title: 'Storage fees owed by Kestrel Retail',
    type: 'commercial',
    opposingParty: 'Kestrel Retail Ltd',
    courtRef: 'COM 2051',
    description: 'Seven months of pallet storage are unpaid. We hold the goods under a lien.',
    opened: -268,
    lawyer: 'sofia',
    steps: [
      filing(-258, 'Filed the claim for EUR 112,400.'),
      note(-150, 'Kestrel has entered administration, which stays all claims. Registered ours with the administrator.'),
      move(-148, 'Suspended'),
    ],
  },
  {
    title: 'Permit for the Moerdijk warehouse extension',
    type: 'administrative',
    opposingParty: 'Municipality of Moerdijk',
    courtRef: 'ADM 0877',
    description: 'An appeal against the refusal of a building permit on grounds of nitrogen emissions.',
    opened: -212,
    officer: 'lena',
    lawyer: 'daniel',
    steps: [
      filing(-204, 'Filed the appeal with a new emissions calculation.'),
      hearing(-88, 'Stayed until the higher court rules in a similar case.', { next: [45, 'Ask about the lead case'] }),
      move(-86, 'Suspended'),
    ],
  },
  {
    title: 'Non-compete clause of a former sales director',
    type: 'labour',
    opposingParty: 'Robert Achterberg',
    courtRef: 'LAB 0963',
    description: 'He joined a competitor two months after leaving, and three customers followed.',
    opened: -126,
    lawyer: 'lena',
    steps: [
      filing(-120, 'Applied for an injunction.'),
      hearing(-37, 'Both sides agreed to mediation.', { next: [18, 'Mediation', '13:30'] }),
      move(-36, 'Suspended'),
    ],
  },
  {
    title: 'Customs duty on re-imported machine parts',
    type: 'administrative',
    opposingParty: 'Customs Administration',
    courtRef: 'ADM 1420',
    description: 'Customs refused relief for returned goods and assessed EUR 38,750.',
    opened: -196,
    lawyer: 'victor',
    steps: [
      filing(-187, 'Lodged the objection with the export declarations.'),
      hearing(-58, 'The tribunal wants serial numbers that match each export to its return.', {
        next: [-5, 'Send the serial numbers'],
      }),
      lawyerWrites(
        -9,
        'I move to Procurement tomorrow. The list of serial numbers is half done, and somebody must take it over.',
      ),
    ],
  },
  {
    title: 'Leaking roof at the Tilburg warehouse',
    type: 'civil',
    opposingParty: 'Brabant Roofing BV',
    courtRef: 'CIV 5512',
    description: 'The roof failed in its second winter, within the ten-year guarantee.',
    opened: -152,
    lawyer: 'sofia',
    steps: [
      upload(
        -152,
        paper(
          'Roof guarantee',
          'The contractor guarantees that the membrane and its seams stay watertight for ten years from completion.',
        ),
      ),
      filing(-141, 'Filed the claim for the repair and the spoiled stock.'),
      hearing(-64, 'The court appointed a surveyor.'),
      followUp(-22, 'Received the surveyor’s draft, which blames the seams.', {
        next: [-2, 'Comments on the survey'],
        paper: paper(
          'Draft survey',
          'Eleven of the forty seams that were sampled had been welded at too low a temperature.',
          'Blocked gutters added to the standing water but did not cause the leaks.',
        ),
      }),
      officerWrites(-1, 'Sofia, our comments on the survey were due. Have they gone out?', { linksLatestPaper: true }),
    ],
  },
  {
    title: 'Holiday pay of agency drivers',
    type: 'labour',
    opposingParty: 'FlexDrive Staffing BV',
    courtRef: 'LAB 1105',
    description: 'The agency wants to pass on to us the back pay that it owes fourteen drivers.',
    opened: -92,
    lawyer: 'lena',
    steps: [
      filing(-83, 'Filed the defence: the agreed hourly rate includes all wage costs.'),
      followUp(-14, 'The court asked for the rate sheets of the last three years.', {
        next: [-1, 'File the rate sheets'],
      }),
    ],
  },
  {
    title: 'Enforcing the judgement against Orion Parcel',
    type: 'commercial',
    opposingParty: 'Orion Parcel Sp. z o.o.',
    courtRef: 'COM 1733',
    description: 'A subcontractor kept cash that it had collected on delivery.',
    opened: -244,
    lawyer: 'daniel',
    steps: [
      filing(-238, 'Filed the claim.'),
      judgement(-180, 'Default judgement for EUR 21,600.'),
      followUp(-55, 'The bailiff in Poznań found no assets at the registered address.'),
    ],
  },
  {
    title: 'Forged collection order for a load of copper',
    type: 'criminal',
    courtRef: 'CR 9104',
    description: 'A driver with forged papers collected 22 tonnes of copper cathodes.',
    opened: -134,
    officer: 'lena',
    lawyer: 'ahmed',
    steps: [
      filing(-133, 'Reported the fraud and notified the cargo insurer.'),
      move(-100, 'Suspended'),
      move(-48, 'InProgress'),
      followUp(-47, 'The trailer was found in Duisburg, and the prosecutor has reopened the inquiry.'),
    ],
  },
];
