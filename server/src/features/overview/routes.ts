import { route, type Route } from '../../http/route';
import { readOverview } from './presenter';

export const overviewRoutes: Route[] = [route('GET /overview', ['legal_officer'], (call) => readOverview(call))];
