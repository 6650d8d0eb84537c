import type { ReactElement } from 'react';
import type { ScreenProps } from '../../types/routes';
import { CaseDetail } from './case/CaseDetail';

export function CaseScreen({ route: { params }, navigation }: ScreenProps<'Case'>): ReactElement {
  const { id, section, focus } = params;
  return (
    <CaseDetail
      key={id}
      {...{ id, section, focus }}
      onSection={(next) => navigation.setParams({ section: next, focus: undefined })}
    />
  );
}
