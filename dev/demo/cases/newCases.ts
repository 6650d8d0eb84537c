import { paper } from '../papers';
import { lawyerWrites, officerWrites, upload, type CaseStory } from './story';

/** Open or Assigned: nothing has been done in them yet. */
export const NEW_CASES: CaseStory[] = [
  {
    title: 'Noise complaint about night loading in Breda',
    type: 'administrative',
    opposingParty: 'Municipality of Breda',
    courtRef: 'ADM 1988',
    description: 'An order forbids loading between 23:00 and 06:00, which would end the overnight service.',
    opened: -19,
    lawyer: 'daniel',
    firstHearing: [11, '13:30'],
    steps: [
      upload(
        -19,
        paper(
          'Enforcement order',
          'Measurements at the nearest house exceeded the night limit by seven decibels. Loading at night must stop within eight weeks.',
        ),
      ),
      lawyerWrites(-17, 'Has Facilities ever had the noise measured? A reading of our own would help.'),
    ],
  },
  {
    title:
      'Joint claim by the owners of cargo lost in the fire at the Maasvlakte cross-dock, with recourse against the sprinkler contractor',
    type: 'civil',
    opposingParty: 'Stichting Gezamenlijke Ladingbelanghebbenden Maasvlakte and twenty-three others',
    courtRef: 'CIV 7015',
    description:
      'Twenty-four owners claim EUR 1.9 million. The sprinklers had been serviced nine days before the fire.',
    opened: -11,
    officer: 'lena',
    lawyer: 'ahmed',
    firstHearing: [32, '09:00'],
    steps: [],
  },
  {
    title: 'Pallets never returned by Greenfield Foods',
    type: 'commercial',
    opposingParty: 'Greenfield Foods BV',
    description: 'Our account shows 3,140 pallets outstanding at the end of the contract.',
    opened: -2,
    lawyer: 'sofia',
    firstHearing: [21, '10:00'],
    steps: [
      upload(
        -2,
        paper(
          'Pallet account',
          'Of 18,600 pallets delivered, 15,460 came back. The contract values each missing pallet at EUR 14.',
        ),
      ),
      officerWrites(-2, 'They are still a customer on another route, so try a friendly letter first.', {
        linksLatestPaper: true,
      }),
    ],
  },
  {
    title: 'Works council objection to the new rota',
    type: 'labour',
    opposingParty: 'Nordhaven works council',
    courtRef: 'LAB 1377',
    description: 'The council says that the weekend rota needed its consent.',
    opened: -1,
    lawyer: 'lena',
    firstHearing: [14, '09:30'],
    steps: [],
  },
  {
    title: 'Crane damage to two trailers',
    type: 'civil',
    opposingParty: 'Eastport Terminals NV',
    description: 'A container was lowered onto parked trailers. The terminal has not answered our letter.',
    opened: -26,
    steps: [],
  },
  {
    title: 'False invoices in the name of a tyre supplier',
    type: 'criminal',
    description: 'Two payments, EUR 27,800 in all, went to an account that is not the supplier’s.',
    opened: -4,
    officer: 'lena',
    steps: [
      upload(
        -4,
        paper(
          'Letter from the bank',
          'The receiving account has been frozen with a balance of EUR 11,250. Its release needs a police report.',
        ),
      ),
    ],
  },
  {
    title: 'Toll charges billed twice',
    type: 'administrative',
    opposingParty: 'Federal Toll Office',
    courtRef: 'ADM 2043',
    description: 'Forty lorries were charged through both their old and their new on-board units.',
    opened: -1,
    firstHearing: [28, '11:15'],
    steps: [],
  },
];
