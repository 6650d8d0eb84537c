import type { z } from 'zod';

/** Why something was refused. A rule returns one, the server sends it, and the app shows its message. */
export interface Problem {
  /** The HTTP status, or 0 when no answer came. */
  status: number;
  code: string;
  message: string;
  /** A message for each form field at fault. */
  fields?: Record<string, string>;
  retryAfterSeconds?: number;
}

export class ProblemError extends Error {
  readonly problem: Problem;

  constructor(problem: Problem, options?: ErrorOptions) {
    super(problem.message, options);
    this.name = 'ProblemError';
    this.problem = problem;
  }
}

export function refuse(problem: Problem): never {
  throw new ProblemError(problem);
}

/** Screens ask a rule in order to hide an action; the server enforces the same rule's answer. */
export function enforce(problem: Problem | null | undefined): void {
  if (problem) refuse(problem);
}

export function invalid(field: string, message: string): Problem {
  return { status: 400, code: 'invalid', message, fields: { [field]: message } };
}

export function forbidden(message = 'Your role does not allow this.'): Problem {
  return { status: 403, code: 'forbidden', message };
}

/** Hidden and missing records read the same, so that nobody can probe for ids. */
export function notFound(thing: string): Problem {
  return { status: 404, code: 'not_found', message: `This ${thing} does not exist, or is not yours to see.` };
}

export function conflict(code: string, message: string, field?: string): Problem {
  return { status: 409, code, message, ...(field && { fields: { [field]: message } }) };
}

export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const fields: Record<string, string> = {};
  for (const { path, message } of result.error.issues) {
    if (path.length > 0) fields[String(path[0])] ??= message;
  }
  const message = Object.values(fields)[0] ?? 'The request could not be understood.';
  return refuse({ status: 400, code: 'invalid', message, fields });
}
