import { forbidden, hasRole, idField, notFound, parseInput, refuse, type Role } from '@docketwell/domain';
import type { Request, Response } from 'express';
import type { z } from 'zod';
import { todayFor, type Call, type Runtime } from '../call';
import { authenticate } from './authenticate';
import { idempotencyKeyOf } from './idempotency';
import { limitSignIn } from './signInLimits';
import { limitUser } from './userLimits';

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
type Parse = <Schema extends z.ZodType>(schema: Schema) => z.output<Schema>;

/** A request whose parts can be read only through a schema. */
export interface Input {
  body: Parse;
  query: Parse;
  params: Parse;
  /** The `:id` in the path. */
  id(): string;
  req: Request;
  res: Response;
}

type Handler<Context> = (context: Context, input: Input) => Promise<object | void>;

export interface Route {
  name: `${Method} /${string}`;
  handle: Handler<Runtime>;
}

const ID = idField();

/** A query or a multipart form has no null, so `status=` is how it leaves a field unset. */
export function withoutBlanks(fields: object): object {
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== ''));
}

export function inputOf(req: Request, res: Response): Input {
  return {
    req,
    res,
    body: (schema) => parseInput(schema, req.body ?? {}),
    query: (schema) => parseInput(schema, withoutBlanks(req.query)),
    params: (schema) => parseInput(schema, req.params),
    id: () => ID.safeParse(req.params.id).data ?? refuse(notFound('record')),
  };
}

export function publicRoute(name: Route['name'], handle: Handler<Runtime>): Route {
  return { name, handle: (runtime, input) => limitSignIn(runtime, name, input.req, () => handle(runtime, input)) };
}

export async function authorize(runtime: Runtime, req: Request, roles: readonly Role[]): Promise<Call> {
  const caller = await authenticate(runtime, /^Bearer (.+)$/i.exec(req.headers.authorization ?? '')?.[1]);
  if (req.res) req.res.locals.userId = caller.id;
  if (!hasRole(caller, ...roles)) refuse(forbidden());
  return { ...runtime, caller, today: todayFor(runtime), idempotencyKey: idempotencyKeyOf(req, caller) };
}

/** A route for signed-in callers who hold one of the roles. */
export function route(name: Route['name'], roles: readonly Role[], handle: Handler<Call>): Route {
  return {
    name,
    async handle(runtime, input) {
      const call = await authorize(runtime, input.req, roles);
      await limitUser(call, name);
      return handle(call, input);
    },
  };
}

/** A route that answers 201. */
export function createRoute(name: Route['name'], roles: readonly Role[], handle: Handler<Call>): Route {
  return route(name, roles, (call, input) => {
    input.res.status(201);
    return handle(call, input);
  });
}
