import { PDF, type Document } from '@docketwell/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button, IconButton, InitialsTile, ProgressBar, Row } from '../../components/basics';
import { FileView, useHandOverAction } from '../../components/documents';
import { Blank, Unread } from '../../components/feedback';
import { AwaitedScreen, Screen, ScrollBody, ShortList } from '../../components/layout';
import { Sheet } from '../../components/sheets';
import { useDocument, useDocumentFile, useOpenings } from '../../hooks/data/documents';
import { useShowSheet } from '../../hooks/useSheet';
import { useToday, useUser } from '../../hooks/useUser';
import { useApp } from '../../stores/context';
import type { ScreenProps } from '../../types/routes';
import { momentText } from '../../utils/dates';
import { dotted, sizeText } from '../../utils/text';

interface Props {
  document: Document;
  page?: number;
}

export function DocumentScreen({ route: { params } }: ScreenProps<'Document'>): ReactElement {
  return (
    <AwaitedScreen title="Document" read={useDocument(params.id)}>
      {(document) => <Viewer key={document.id} document={document} page={Number(params.page) || undefined} />}
    </AwaitedScreen>
  );
}

function Viewer({ document, page }: Props): ReactElement {
  const navigation = useNavigation();
  const { imageTypes } = useApp().device.files;
  const [handOver, showSheet] = [useHandOverAction(document), useShowSheet()];
  const { id, caseId, mimeType } = document;

  return (
    <Screen
      title={document.title}
      subtitle={dotted(sizeText(document.sizeBytes), document.fileName)}
      trailing={
        <>
          {!!caseId && (
            <IconButton
              label="Open its case"
              icon="briefcase-outline"
              onPress={() => navigation.navigate('Case', { id: caseId, section: 'documents' })}
            />
          )}
          <IconButton {...handOver} />
        </>
      }
      footer={
        !caseId && (
          <Button
            label="Who has opened this"
            icon="eye-outline"
            kind="soft"
            compact
            onPress={() => showSheet(() => <OpeningsSheet id={id} />)}
          />
        )
      }
    >
      {mimeType === PDF || imageTypes.includes(mimeType) ? (
        <Preview document={document} page={page} />
      ) : (
        <Blank
          icon="document"
          title="This file opens in another app"
          detail="This device cannot show its type here."
          action={handOver}
        />
      )}
    </Screen>
  );
}

function Preview({ document, page }: Props): ReactElement {
  const download = useDocumentFile(document);
  if (download.data) return <FileView file={download.data} title={document.title} page={page} />;
  return (
    <ScrollBody>
      <Unread read={download} />
      {!download.problem && download.receivedBytes > 0 && (
        <ProgressBar label="Downloading" done={download.receivedBytes} total={document.sizeBytes} />
      )}
    </ScrollBody>
  );
}

function OpeningsSheet({ id }: { id: string }): ReactElement {
  const [user, today] = [useUser(), useToday()];
  return (
    <Sheet title="Who has opened this" detail="Every opening of a medical document is recorded.">
      <ShortList list={useOpenings(id)} whenEmpty="Nobody has opened it yet.">
        {({ userId, userName, at }) => (
          <Row
            leading={<InitialsTile name={userName ?? ''} />}
            title={userId === user.id ? 'You' : (userName ?? '')}
            detail={momentText(at, today)}
          />
        )}
      </ShortList>
    </Sheet>
  );
}
