import {
  endOfDay,
  hasRole,
  LINKS,
  plusDays,
  startOfDay,
  wallClock,
  type Actor,
  type CalendarDate,
} from '@docketwell/domain';
import { sql } from '../../db/sql';
import { addJobs } from '../../jobs/queue';
import type { Services } from '../../services';
import { ON_AGENDA } from '../key-dates/scope';
import { noticeMailText, wantsMail } from './notify';

const SEND_FROM = '07:00';
const NUMBERS_PER_LINE = 10;
const HEADINGS = ['Overdue', 'Today', 'Tomorrow', 'In seven days'] as const;

interface DueCase {
  heading: (typeof HEADINGS)[number];
  number: string;
  lawyerId: string | null;
}

interface Recipient extends Actor {
  email: string;
  hasAppointment: boolean;
}

function dueCases({ db }: Services, today: CalendarDate): Promise<DueCase[]> {
  return db.all(sql`
    SELECT DISTINCT c.number, c.lawyer_id,
      CASE k.date - ${today}::date WHEN 0 THEN 'Today' WHEN 1 THEN 'Tomorrow' WHEN 7 THEN 'In seven days' ELSE 'Overdue' END
        AS heading
    FROM key_dates k JOIN cases c ON c.id = k.case_id
    WHERE ${ON_AGENDA} AND (k.date <= ${plusDays(today, 1)} OR k.date = ${plusDays(today, 7)})
    ORDER BY c.number`);
}

function recipients({ db, settings }: Services, today: CalendarDate): Promise<Recipient[]> {
  const tomorrow = plusDays(today, 1);
  return db.all(sql`
    SELECT u.id, u.email, u.roles, EXISTS (
      SELECT FROM appointments a
      WHERE a.user_id = u.id AND a.status = 'Booked'
        AND a.start >= ${startOfDay(tomorrow, settings.timeZone)} AND a.start < ${endOfDay(tomorrow, settings.timeZone)}
    ) AS has_appointment
    FROM users u WHERE ${wantsMail('digest')}`);
}

function casesSeenBy(recipient: Recipient, due: DueCase[]): DueCase[] {
  if (hasRole(recipient, 'legal_officer')) return due;
  return hasRole(recipient, 'lawyer') ? due.filter(({ lawyerId }) => lawyerId === recipient.id) : [];
}

function linesFor(recipient: Recipient, due: DueCase[]): string[] {
  const cases = casesSeenBy(recipient, due);
  const lines = HEADINGS.flatMap((heading) => {
    const numbers = cases.filter((dueCase) => dueCase.heading === heading).map(({ number }) => number);
    const more = numbers.length > NUMBERS_PER_LINE ? ` and ${numbers.length - NUMBERS_PER_LINE} more` : '';
    return numbers.length > 0 ? [`${heading}: ${numbers.slice(0, NUMBERS_PER_LINE).join(', ')}${more}`] : [];
  });
  return recipient.hasAppointment ? [...lines, 'You have an appointment tomorrow.'] : lines;
}

/** Safe to call at any time from any process: a day's digests are queued once, at the first call after 07:00. */
export async function queueMorningDigests(services: Services): Promise<void> {
  const { db, clock, settings } = services;
  const { date, time } = wallClock(clock(), settings.timeZone);
  if (time < SEND_FROM) return;

  await db.transaction(async () => {
    const firstToday = await db.first(
      sql`INSERT INTO digest_days VALUES (${date}) ON CONFLICT DO NOTHING RETURNING date`,
    );
    if (!firstToday) return;

    const due = await dueCases(services, date);
    const mails = (await recipients(services, date)).flatMap((recipient) => {
      const news = linesFor(recipient, due).join('\n');
      return news
        ? [
            {
              to: recipient.email,
              subject: 'Your day in Docketwell',
              text: noticeMailText(services, news, LINKS.agenda),
            },
          ]
        : [];
    });
    await addJobs(db, 'send_mail', mails);
  });
}
