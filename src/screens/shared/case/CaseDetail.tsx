import { CASE_SECTIONS, closedProblem, isNewFor, type Case, type CaseSection } from '@docketwell/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StatusPill } from '../../../components/basics';
import { DropArea, useAttach } from '../../../components/documents';
import { Screen, type HeaderProps } from '../../../components/layout';
import { useCaseWrites, useWholeCaseCached } from '../../../hooks/data/cases';
import { useAtDesk } from '../../../hooks/useTheme';
import { useUser } from '../../../hooks/useUser';
import { useWhenSeen } from '../../../hooks/useWhenSeen';
import type { Action } from '../../../types/ui';
import { dotted, isolated } from '../../../utils/text';
import { AwaitedCase } from './AwaitedCase';
import { DocumentsSection } from './DocumentsSection';
import { MessagesSection } from './MessagesSection';
import { ProceduresSection } from './ProceduresSection';
import { SectionTabs } from './SectionTabs';
import { SummarySection } from './SummarySection';
import { useCaseActions } from './useCaseActions';

interface Props extends Pick<HeaderProps, 'place'> {
  id: string;
  section?: CaseSection;
  /** The procedure or message to scroll to. */
  focus?: string;
  onSection(section: CaseSection): void;
}

/** One case, for both legal roles: a screen of its own, or the pane beside a list. */
export function CaseDetail(props: Props): ReactElement {
  return (
    <AwaitedCase id={props.id} title="Case" place={props.place}>
      {(legalCase) => <Sections {...props} legalCase={legalCase} />}
    </AwaitedCase>
  );
}

function Sections({ legalCase, section: asked, focus, place, onSection }: Props & { legalCase: Case }): ReactElement {
  const navigation = useNavigation();
  const { id, number, opposingParty } = legalCase;
  const section = CASE_SECTIONS.find((known) => known === asked) ?? 'summary';
  const closed = !!closedProblem(legalCase);
  const [actions, atDesk] = [useCaseActions(legalCase), useAtDesk()];
  const attach = useAttach({ place: { caseId: id }, placeName: number });
  const { markSeen } = useCaseWrites();
  useWhenSeen(isNewFor(useUser(), legalCase), () => markSeen(id));
  useWholeCaseCached(legalCase);

  const addProcedure: Action = {
    label: 'Add procedure',
    icon: 'add',
    onPress() {
      onSection('procedures');
      navigation.navigate('ProcedureForm', { caseId: id });
    },
  };
  const addDocument: Action = { label: 'Add document', icon: 'attach', onPress: () => attach() };
  // On a phone the floating button would cover the composer.
  const offersAction = !closed && (atDesk || section !== 'messages');

  return (
    <DropArea disabled={closed} onDrop={(dropped) => attach(dropped).then(() => onSection('documents'))}>
      <Screen
        title={legalCase.title}
        subtitle={dotted(number, atDesk && opposingParty && `against ${isolated(opposingParty)}`)}
        badge={<StatusPill status={legalCase.status} />}
        place={place}
        action={offersAction && (section === 'documents' ? addDocument : addProcedure)}
        menu={[actions.edit, actions.assign, ...actions.moves, ...actions.records]}
        toolbar={<SectionTabs current={section} unreadMessages={legalCase.unreadMessages} onChange={onSection} />}
      >
        {section === 'summary' && <SummarySection legalCase={legalCase} actions={actions} />}
        {section === 'procedures' && <ProceduresSection legalCase={legalCase} focusId={focus} />}
        {section === 'documents' && <DocumentsSection legalCase={legalCase} />}
        {section === 'messages' && <MessagesSection legalCase={legalCase} focusId={focus} />}
      </Screen>
    </DropArea>
  );
}
