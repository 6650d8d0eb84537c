import { ROLES } from '@docketwell/domain';
import { route, type Route } from '../../http/route';
import { readHomeCounts } from './counts';

export const homeRoutes: Route[] = [route('GET /home', ROLES, (call) => readHomeCounts(call))];
