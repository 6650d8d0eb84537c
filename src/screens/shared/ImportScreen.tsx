import { countOf, hasRole, IMPORT_ROLES, type ImportKind } from '@docketwell/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { AppText, Button, ButtonRow, Card, IconTile, ProgressBar, Row, Toggle } from '../../components/basics';
import { useSpreadsheets } from '../../components/documents';
import { Callout, Spinner } from '../../components/feedback';
import { Screen, ScrollBody } from '../../components/layout';
import { useUser } from '../../hooks/useUser';
import type { ScreenProps } from '../../types/routes';
import { isPassing } from '../../utils/problems';
import { dotted, sizeText } from '../../utils/text';
import { ImportReport } from './import/ImportReport';
import { useImport } from './import/useImport';
import { NotFoundScreen } from './NotFoundScreen';

const MATCHING: Record<ImportKind, string> = {
  people: 'A row with a known e-mail address updates that person.',
  providers: 'A row with a known name and city updates that provider.',
  cases: 'Only a row with a case number updates a case.',
};

export function ImportScreen({ route: { params } }: ScreenProps<'Import'>): ReactElement {
  return hasRole(useUser(), IMPORT_ROLES[params.kind]) ? (
    <Importer key={params.kind} kind={params.kind} />
  ) : (
    <NotFoundScreen />
  );
}

function Importer({ kind }: { kind: ImportKind }): ReactElement {
  const navigation = useNavigation();
  const { attempt, choose, again } = useImport(kind);
  const template = useSpreadsheets().template(kind);
  const [sendInvitations, setSendInvitations] = useState(false);
  const { file, options, result, problem } = attempt ?? {};
  const working = !!file && !result && !problem;
  const changing = result?.problemCount === 0 ? result.created + result.updated : 0;

  const footer = options?.dryRun ? (
    <>
      {kind === 'people' && !!result?.created && (
        <Toggle label="Send invitations to the new people" checked={sendInvitations} onChange={setSendInvitations} />
      )}
      <Button label={`Import ${countOf(changing, 'row')}`} onPress={() => again({ dryRun: false, sendInvitations })} />
    </>
  ) : (
    <Button label="Done" onPress={navigation.goBack} />
  );

  return (
    <Screen title={`Import ${kind}`} footer={changing > 0 && footer}>
      <ScrollBody>
        <Card>
          <Row
            leading={<IconTile icon="grid" tint="green" />}
            title={file?.name ?? 'A CSV file or an Excel workbook'}
            detail={
              file
                ? dotted(sizeText(file.sizeBytes), working && (options?.dryRun ? 'Checking…' : 'Saving…'))
                : 'Up to 50,000 rows and 10 MB'
            }
          />
          {!file && (
            <AppText type="small">
              You see a preview first, and then all rows are saved or none. {MATCHING[kind]} A blank cell erases
              nothing.
            </AppText>
          )}
          {working ? (
            <ProgressBar label="Sending the file" done={attempt?.sentBytes ?? 0} total={file.sizeBytes} />
          ) : (
            <ButtonRow
              actions={[
                { label: file ? 'Choose again' : 'Choose a file', icon: 'folder-open-outline', onPress: choose },
                template,
              ]}
            />
          )}
        </Card>
        {working && <Spinner />}
        {problem && (
          <Callout
            kind="error"
            message={problem.message}
            action={isPassing(problem) && { label: 'Retry', onPress: () => again({}) }}
          />
        )}
        {result && <ImportReport result={result} isPreview={!!options?.dryRun} onAnswer={again} />}
      </ScrollBody>
    </Screen>
  );
}
