import type { Case } from '@docketwell/domain';
import { useState, type ReactNode } from 'react';
import { Blank, Unread } from '../../../components/feedback';
import { Screen, type HeaderProps } from '../../../components/layout';
import { useCase } from '../../../hooks/data/cases';

interface Props extends Pick<HeaderProps, 'title' | 'place'> {
  id: string;
  children(legalCase: Case): ReactNode;
}

/** Holds a screen's place until its case is there, and says so when the case is taken away. */
export function AwaitedCase({ id, children, ...header }: Props): ReactNode {
  const read = useCase(id);
  const [wasShown, setWasShown] = useState(false);
  if (read.data && !wasShown) setWasShown(true);
  if (read.data) return children(read.data);

  return (
    <Screen {...header}>
      {wasShown && read.problem?.status === 404 ? (
        <Blank
          icon="swap-horizontal"
          tint="grey"
          title="This case was reassigned"
          detail="Another lawyer has it now, so it has been removed from this device."
        />
      ) : (
        <Unread read={read} />
      )}
    </Screen>
  );
}
