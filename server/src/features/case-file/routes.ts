import { LEGAL_ROLES } from '@docketwell/domain';
import { route, type Route } from '../../http/route';
import { writeArchive } from './archive';
import { takeCaseFile } from './service';

export const caseFileRoutes: Route[] = [
  route('GET /cases/:id/file', LEGAL_ROLES, async (call, { id, res }) => {
    const caseFile = await takeCaseFile(call, id());
    await writeArchive(call, caseFile, res.attachment(`${caseFile.legalCase.number}.zip`));
  }),
];
