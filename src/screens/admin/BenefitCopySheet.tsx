import { countOf } from '@docketwell/domain';
import type { ReactElement } from 'react';
import { Button, Figures } from '../../components/basics';
import { Awaited } from '../../components/feedback';
import { Sheet } from '../../components/sheets';
import { useBenefitCopyPlan, useBenefitWrites } from '../../hooks/data/benefits';
import { useToast } from '../../hooks/useToast';

export function BenefitCopySheet({ year, close }: { year: number; close(): void }): ReactElement {
  const [writes, toast] = [useBenefitWrites(), useToast()];

  async function copy(): Promise<void> {
    const { created } = await writes.copy(year);
    toast(`Benefits copied for ${countOf(created, 'employee')}`);
    close();
  }

  return (
    <Sheet
      title={`Copy ${year - 1} to ${year}`}
      detail="Active employees get the same limit and allowance again. Nothing that is already set changes."
    >
      <Awaited read={useBenefitCopyPlan(year)}>
        {({ copied, alreadySet, nothingToCopy }) => (
          <>
            <Figures
              figures={{ 'To copy': copied, 'Already set': alreadySet, [`None in ${year - 1}`]: nothingToCopy }}
            />
            <Button label={`Copy for ${countOf(copied, 'employee')}`} disabled={copied === 0} onPress={copy} />
          </>
        )}
      </Awaited>
    </Sheet>
  );
}
