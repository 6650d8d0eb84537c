import { caseDocumentDeletionProblem, closedProblem, type Case } from '@docketwell/domain';
import type { ReactElement } from 'react';
import { Card, Heading } from '../../../components/basics';
import { DocumentRow, UploadRow } from '../../../components/documents';
import { PagedList } from '../../../components/layout';
import { useCaseDocuments } from '../../../hooks/data/documents';
import { useUploads } from '../../../hooks/data/uploads';
import { useToday, useUser } from '../../../hooks/useUser';
import { dateOf, shortDate } from '../../../utils/dates';
import { dotted, sizeText } from '../../../utils/text';
import { closedNote } from './closedNote';

export function DocumentsSection({ legalCase }: { legalCase: Case }): ReactElement {
  const [user, today] = [useUser(), useToday()];
  const uploads = useUploads({ caseId: legalCase.id });
  const [live, waiting] = [!closedProblem(legalCase), uploads.length > 0];

  const header = (!live || waiting) && (
    <>
      {closedNote(legalCase)}
      {waiting && <Heading title="Waiting to upload" />}
      {uploads.map((upload) => (
        <Card key={upload.id}>
          <UploadRow upload={upload} />
        </Card>
      ))}
    </>
  );

  return (
    <PagedList
      list={useCaseDocuments(legalCase.id)}
      header={header}
      groupOf={() => (waiting ? 'On file' : '')}
      empty={{
        icon: 'document-text',
        title: 'No documents yet',
        detail: live ? 'Add a PDF, an image or a Word document of up to 25 MB.' : undefined,
      }}
    >
      {(document) => (
        <Card>
          <DocumentRow
            document={document}
            detail={dotted(
              sizeText(document.sizeBytes),
              document.uploadedByName,
              shortDate(dateOf(document.uploadedAt), today),
              document.textState === 'none' && 'Not searchable',
            )}
            deletableFrom={!caseDocumentDeletionProblem(user, document, legalCase) && 'legal'}
          />
        </Card>
      )}
    </PagedList>
  );
}
