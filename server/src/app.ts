import { API_PATH, refuse } from '@docketwell/domain';
import cookieParser from 'cookie-parser';
import cors from 'cors';
import express, { type Express, type Router } from 'express';
import type { Runtime } from './call';
import { answerErrors } from './http/errors';
import { logRequests } from './http/requestLog';
import { inputOf } from './http/route';
import { securityHeaders } from './http/securityHeaders';
import { serveWebApp } from './http/webApp';
import { ROUTES } from './routes';

/** Where the browser app comes from: a built folder that this server serves, or another origin that may call it. */
export interface WebAppSource {
  folder?: string;
  origin?: string;
}

/** The longest form, all in emoji that JSON escapes to twelve bytes each, takes half of this. */
const MAX_JSON_BYTES = 256 * 1024;

const noRoute = (): never => refuse({ status: 404, code: 'no_route', message: 'The server has no such route.' });

function apiRouter(runtime: Runtime): Router {
  const router = express.Router();
  router.use(logRequests(runtime.log), (_req, res, next) => {
    res.set('Cache-Control', 'no-store');
    next();
  });
  router.use(express.json({ limit: MAX_JSON_BYTES }));
  router.use('/auth', cookieParser());

  for (const { name, handle } of ROUTES) {
    const [method, path] = name.split(' ') as [string, string];
    router[method.toLowerCase() as 'get'](path, async (req, res) => {
      res.locals.route = name;
      const result = await handle(runtime, inputOf(req, res));
      if (result) res.json(result);
      else if (!res.headersSent) res.status(204).end();
    });
  }
  return router.use(noRoute);
}

export function createApp(runtime: Runtime, webApp: WebAppSource): Express {
  const app = express();
  app.set('trust proxy', runtime.settings.proxyHops).set('etag', false);
  app.use(securityHeaders());
  if (webApp.origin)
    app.use(cors({ origin: webApp.origin, credentials: true, exposedHeaders: 'Retry-After', maxAge: 600 }));
  app.use(API_PATH, apiRouter(runtime));
  if (webApp.folder) app.use(serveWebApp(webApp.folder));
  return app.use(noRoute, answerErrors(runtime.log));
}
