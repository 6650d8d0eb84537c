import { randomUUID } from 'node:crypto';
import type { RequestHandler } from 'express';
import type { Log } from '../services/log';

declare module 'express-serve-static-core' {
  interface Locals {
    route?: string;
    userId?: string;
  }
}

/** Logs the route's pattern and never the address asked for, whose query may hold search words. */
export function logRequests(log: Log): RequestHandler {
  return (req, res, next) => {
    const requestId = randomUUID();
    const startedAt = performance.now();
    const { ip } = req;
    res.set('X-Request-Id', requestId).once('close', () => {
      const { route, userId } = res.locals;
      const ms = Math.round(performance.now() - startedAt);
      const outcome = res.writableEnded ? { status: res.statusCode } : { cutShort: true };
      log.info({ requestId, route, userId, ip, ...outcome, ms }, 'request');
    });
    next();
  };
}
