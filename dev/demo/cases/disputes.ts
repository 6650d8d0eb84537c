import { paper } from '../papers';
import {
  filing,
  followUp,
  hearing,
  judgement,
  lawyerWrites,
  note,
  officerWrites,
  upload,
  type CaseStory,
} from './story';

/** In full swing. Sofia has two hearings on day 4. */
export const DISPUTES: CaseStory[] = [
  {
    title: 'Spoiled vaccine shipment, Polar Reefer',
    type: 'commercial',
    opposingParty: 'Polar Reefer Lines AS',
    courtRef: 'COM 3318',
    description:
      'A refrigerated container lost power for 31 hours between Rotterdam and Bergen. We paid our customer EUR 284,000 and seek it from the carrier, who relies on the limit of liability in the bill of lading.',
    opened: -118,
    lawyer: 'sofia',
    steps: [
      upload(
        -118,
        paper(
          'Bill of lading',
          'Received in apparent good order: one refrigerated container said to hold eighteen pallets of vaccines.',
          'The carrier shall keep the cargo between two and eight degrees Celsius from loading until delivery.',
        ),
      ),
      officerWrites(-118, 'The time limit is one year from delivery, so please file early.', {
        linksLatestPaper: true,
      }),
      filing(-108, 'Filed the statement of claim with the temperature log.', {
        paper: paper(
          'Statement of claim',
          'The container was unplugged at the terminal and its alarm was silenced twice without any inspection.',
          'Such conduct is gross negligence, so the carrier cannot rely on the limit of liability.',
          'The claimant asks for EUR 284,000 with interest and costs.',
        ),
      }),
      hearing(-70, 'Case management hearing. The carrier must disclose the alarm records within four weeks.'),
      followUp(-46, 'The records arrived. They show both alarms acknowledged from the bridge.'),
      lawyerWrites(-46, 'The alarm records help us a great deal. I expect an offer.'),
      hearing(-12, 'The chief engineer was heard. The court wants to hear both refrigeration experts together.', {
        next: [4, 'Expert evidence', '09:30'],
      }),
      filing(-1, 'Filed our expert’s report.', {
        next: [25, 'Closing submissions'],
        paper: paper(
          'Expert report',
          'The compressor was in working order. The temperature rose only because the power supply was interrupted.',
          'Had the first alarm been answered within six hours, the cargo would have stayed within its range.',
        ),
      }),
      lawyerWrites(-1, 'The report is filed. The second paragraph is the one that matters.', {
        linksLatestPaper: true,
      }),
      lawyerWrites(-1, 'Their counsel has just rung with an offer of EUR 190,000. Can we talk before the hearing?'),
    ],
  },
  {
    title: 'Dismissal of a warehouse supervisor',
    type: 'labour',
    opposingParty: 'Pieter Hoekstra',
    courtRef: 'LAB 1290',
    description: 'He was dismissed for disabling a safety gate, and says that his manager knew of the practice.',
    opened: -62,
    officer: 'lena',
    lawyer: 'sofia',
    steps: [
      upload(
        -61,
        paper(
          'Letter of dismissal',
          'You bypassed the safety gate of the pallet lift on three occasions, after a written warning. Your employment ends today.',
        ),
      ),
      filing(-50, 'Filed the defence with the warning and the incident reports.'),
      hearing(-16, 'Conciliation failed. Two colleagues will be heard as witnesses.', {
        next: [4, 'Witness hearing', '11:00'],
      }),
      officerWrites(-4, 'This falls on the same morning as Polar Reefer. Shall we ask for another date?'),
      lawyerWrites(-3, 'I have asked the registry, and will tell you as soon as they answer.'),
    ],
  },
  {
    title: 'Société Générale d’Emballage: rupture du contrat',
    type: 'commercial',
    opposingParty: 'Société Générale d’Emballage SA',
    courtRef: 'RG 04471',
    description: 'Le fournisseur a résilié le contrat-cadre sans préavis après neuf années de relations commerciales.',
    opened: -84,
    lawyer: 'lena',
    steps: [
      filing(-76, 'Assignation délivrée devant le tribunal de commerce de Lille.', {
        paper: paper(
          'Assignation',
          'La société défenderesse a cessé toute livraison sans préavis écrit.',
          'La demanderesse réclame la réparation du préjudice né de cette rupture brutale, évalué à 96 000 euros.',
        ),
      }),
      hearing(-20, 'Audience de mise en état. Les plaidoiries sont fixées.', { next: [2, 'Plaidoiries', '14:00'] }),
      officerWrites(-2, 'Finance has the figures for the replacement supplier. Do you need them translated?'),
    ],
  },
  {
    title: 'مطالبة بغرامات تأخير الحاويات في ميناء جدة',
    type: 'commercial',
    opposingParty: 'شركة أحمد البحر للتجارة',
    courtRef: '4471/ت',
    description: 'تأخرت الشركة المدعى عليها في إعادة اثنتي عشرة حاوية لمدة تزيد على تسعين يومًا.',
    opened: -73,
    lawyer: 'ahmed',
    steps: [
      filing(-66, 'تم إيداع صحيفة الدعوى لدى المحكمة التجارية بجدة.'),
      hearing(-10, 'طلب وكيل المدعى عليها مهلة للرد، وأُجّلت الجلسة.', {
        next: [9, 'جلسة المرافعة', '10:00'],
        paper: paper(
          'Hearing minutes in translation',
          'Counsel for the defendant asked for time to answer the demurrage claim. The court granted one final adjournment.',
        ),
      }),
      lawyerWrites(-10, 'أرفقت ترجمة محضر الجلسة.', { linksLatestPaper: true }),
      officerWrites(-9, 'شكرًا أحمد. هل نحتاج إلى توكيل جديد قبل الجلسة القادمة؟'),
    ],
  },
  {
    title: 'Cyclist injured at the Waalhaven gate',
    type: 'civil',
    opposingParty: 'Marijke Smits',
    courtRef: 'CIV 6240',
    description: 'One of our lorries turned across a cycle lane. Liability is admitted and the amount is disputed.',
    opened: -160,
    lawyer: 'daniel',
    steps: [
      note(-155, 'Took the driver’s statement and secured the camera footage.'),
      filing(-112, 'Filed the defence on the amount of lost earnings.'),
      hearing(-28, 'The court ordered an advance of EUR 15,000.'),
      followUp(-6, 'The insurer has paid the advance.', { next: [0, 'Call the insurer', '15:00'] }),
    ],
  },
  {
    title: 'Data protection inquiry into cab cameras',
    type: 'administrative',
    opposingParty: 'Data Protection Authority',
    courtRef: 'DPA 2206',
    description: 'A driver complained that the cameras also record during rest periods.',
    opened: -44,
    lawyer: 'lena',
    steps: [
      upload(
        -44,
        paper(
          'Request for information',
          'State the purpose of the cameras, how long their recordings are kept, and who can view them.',
        ),
      ),
      filing(-29, 'Answered the questions and enclosed the impact assessment.'),
      followUp(-5, 'The inspector wants to see a lorry.', { next: [1, 'Site inspection', '10:30'] }),
      officerWrites(-1, 'Fleet will have a lorry ready at gate 2, with the new firmware installed.'),
    ],
  },
  {
    title: 'Rent review of the Schiphol cargo terminal',
    type: 'civil',
    opposingParty: 'Airside Properties BV',
    courtRef: 'CIV 4879',
    description: 'The landlord seeks a rise of 34 per cent.',
    opened: -222,
    officer: 'lena',
    lawyer: 'daniel',
    steps: [
      filing(-210, 'Filed the defence with four comparable leases.'),
      hearing(-96, 'Both valuers were heard.'),
      judgement(-7, 'The rent rises by 19 per cent, backdated to the review date.', {
        next: [13, 'Last day to appeal'],
        paper: paper(
          'Judgement on the rent',
          'The court prefers the tenant’s comparable leases but allows a premium for direct access to the apron.',
          'The yearly rent is set at EUR 702,000. An appeal may be lodged within four weeks.',
        ),
      }),
      lawyerWrites(-2, 'My advice is not to appeal: the premium for apron access is well reasoned.', {
        linksLatestPaper: true,
      }),
    ],
  },
  {
    title: 'Late delivery of the route planning software',
    type: 'commercial',
    opposingParty: 'Wayfinder Systems BV',
    description: 'The system is fourteen months late. The contract calls for arbitration.',
    opened: -33,
    lawyer: 'ahmed',
    steps: [
      followUp(-30, 'Sent notice of default, with twenty working days to deliver.'),
      filing(-8, 'Filed the request for arbitration.', { next: [7, 'Name our arbitrator'] }),
    ],
  },
];
