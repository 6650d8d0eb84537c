import { z } from 'zod';
import { emailField, westernDigits, type CalendarDate, type Problem } from '../common';
import type { Role } from './roles';
import type { User } from './users';

export const CODE_LENGTH = 6;
export const CODE_LIFE_MINUTES = 10;
export const CODE_RESEND_SECONDS = 30;

/** The signed-in user, with the organization's clock, since a phone's zone data cannot be relied on. */
export interface Me extends User {
  today: CalendarDate;
  timeZone: string;
  utcOffsetMinutes: number;
}

export interface SignedIn {
  accessToken: string;
  /** Left out for a browser, which gets it as a cookie. */
  refreshToken?: string;
  user: Me;
}

export interface AccessClaims {
  sub: string;
  /** The sign-in session. */
  sid: string;
  roles: Role[];
  exp: number;
}

const codeMessage = 'Enter the six digits from the e-mail.';

export const codeRequest = z.object({ email: emailField });
export type CodeRequest = z.output<typeof codeRequest>;

export const codeAnswer = codeRequest.extend({
  code: z
    .string(codeMessage)
    .overwrite((code) => westernDigits(code).replace(/[\s-]/g, ''))
    .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), codeMessage),
});
export type CodeAnswer = z.output<typeof codeAnswer>;

export const NOT_INVITED: Problem = {
  status: 403,
  code: 'not_invited',
  message: 'Not invited; contact your administrator',
};

export const WRONG_CODE: Problem = {
  status: 401,
  code: 'wrong_code',
  message: 'That code is wrong or has expired.',
};

export const SIGNED_OUT: Problem = {
  status: 401,
  code: 'signed_out',
  message: 'Your sign-in has ended. Sign in again.',
};
