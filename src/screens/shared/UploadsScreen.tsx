import type { ReactElement } from 'react';
import { Card } from '../../components/basics';
import { UploadRow } from '../../components/documents';
import { Blank } from '../../components/feedback';
import { Screen, ScrollBody } from '../../components/layout';
import { useUploads } from '../../hooks/data/uploads';

export function UploadsScreen(): ReactElement {
  const uploads = useUploads();
  return (
    <Screen title="Uploads">
      <ScrollBody>
        {uploads.length === 0 && (
          <Blank
            icon="cloud-done"
            tint="green"
            title="Nothing is waiting"
            detail="A file that you attach stays here until the server has it."
          />
        )}
        {uploads.map((upload) => (
          <Card key={upload.id}>
            <UploadRow upload={upload} showsPlace />
          </Card>
        ))}
      </ScrollBody>
    </Screen>
  );
}
