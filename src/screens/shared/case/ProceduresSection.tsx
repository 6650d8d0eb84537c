import { closedProblem, PROCEDURE_KIND_LABELS, type Case, type Procedure } from '@docketwell/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Card, Icon, Inline } from '../../../components/basics';
import { DocumentChip, UploadRow } from '../../../components/documents';
import { PagedList } from '../../../components/layout';
import { MenuButton, useConfirm } from '../../../components/sheets';
import { FILL } from '../../../constants/layout';
import { PROCEDURE_LOOKS } from '../../../constants/looks';
import { CORNER, GAP } from '../../../constants/theme';
import { useProcedures, useProcedureWrites } from '../../../hooks/data/procedures';
import { useUploads } from '../../../hooks/data/uploads';
import { themedStyles, usePalette } from '../../../hooks/useTheme';
import { useToast } from '../../../hooks/useToast';
import { useHasRole, useToday } from '../../../hooks/useUser';
import { shortDate } from '../../../utils/dates';
import { dotted } from '../../../utils/text';
import { closedNote } from './closedNote';

export function ProceduresSection({ legalCase, focusId }: { legalCase: Case; focusId?: string }): ReactElement {
  const live = !closedProblem(legalCase);
  const editable = useHasRole('legal_officer') && live;
  const uploads = useUploads({ caseId: legalCase.id }).filter(({ place }) => place.procedureId);

  return (
    <PagedList
      list={useProcedures(legalCase.id)}
      focusId={focusId}
      header={
        (!live || uploads.length > 0) && (
          <>
            {closedNote(legalCase)}
            {uploads.map((upload) => (
              <Card key={upload.id}>
                <UploadRow upload={upload} />
              </Card>
            ))}
          </>
        )
      }
      empty={{
        icon: 'git-commit',
        title: 'No procedures yet',
        detail: live ? 'Add each hearing, filing and follow-up as it happens.' : undefined,
      }}
    >
      {(procedure) => <Step procedure={procedure} editable={editable} focused={procedure.id === focusId} />}
    </PagedList>
  );
}

function Step({
  procedure,
  editable,
  focused,
}: {
  procedure: Procedure;
  editable: boolean;
  focused: boolean;
}): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const [writes, confirm, toast, today] = [useProcedureWrites(), useConfirm(), useToast(), useToday()];
  const { id, caseId, kind, nextActionDate } = procedure;
  const { ink, wash } = usePalette().tints[PROCEDURE_LOOKS[kind].tint];
  const date = shortDate(procedure.date, today);

  async function remove(): Promise<void> {
    const message =
      'It leaves the timeline with its dates, and stays readable in the history. Its documents stay on the case.';
    if (!(await confirm({ title: 'Delete this procedure?', message, confirm: 'Delete', destructive: true }))) return;
    await writes.remove(id);
    toast('Procedure deleted');
  }

  return (
    <View style={styles.step}>
      <View style={styles.rail}>
        <View style={[styles.stop, { backgroundColor: wash }]}>
          <Icon name={PROCEDURE_LOOKS[kind].icon} size={16} color={ink} />
        </View>
        <View style={styles.line} />
      </View>
      <Card selected={focused} style={FILL}>
        <Inline>
          <AppText type="strong" style={FILL}>
            {PROCEDURE_KIND_LABELS[kind]}
          </AppText>
          <AppText type="caption" tone="quiet">
            {date}
          </AppText>
          {editable && (
            <View style={styles.menu}>
              <MenuButton
                title={`${PROCEDURE_KIND_LABELS[kind]}, ${date}`}
                actions={[
                  {
                    label: 'Edit',
                    icon: 'create-outline',
                    onPress: () => navigation.navigate('ProcedureForm', { caseId, id }),
                  },
                  { label: 'Delete', icon: 'trash-outline', destructive: true, onPress: remove },
                ]}
              />
            </View>
          )}
        </Inline>
        <AppText type="small" paragraph>
          {procedure.description}
        </AppText>
        {procedure.documents.map((document) => (
          <DocumentChip key={document.id} document={document} />
        ))}
        <AppText type="caption" tone="quiet">
          {dotted(
            procedure.authorName,
            nextActionDate && `Next action ${shortDate(nextActionDate, today)}`,
            procedure.editedAt && 'Edited',
          )}
        </AppText>
      </Card>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  step: { flexDirection: 'row', gap: 10 },
  rail: { alignItems: 'center', marginBottom: -GAP.md },
  stop: { width: 32, height: 32, borderRadius: CORNER.round, alignItems: 'center', justifyContent: 'center' },
  line: { flex: 1, width: 2, backgroundColor: palette.line },
  menu: { margin: -GAP.md, marginLeft: -GAP.sm },
}));
