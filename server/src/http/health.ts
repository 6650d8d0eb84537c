import { sql } from '../db/sql';
import { publicRoute, type Route } from './route';

export const healthRoute: Route = publicRoute('GET /health', ({ db }) => db.one(sql`SELECT 'ok' AS status`));
