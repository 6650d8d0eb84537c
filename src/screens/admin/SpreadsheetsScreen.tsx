import { useState, type ReactElement } from 'react';
import { Heading, IconTile, Inline, Row, RuledCard } from '../../components/basics';
import { useSpreadsheets } from '../../components/documents';
import { Screen, ScrollBody } from '../../components/layout';
import { useThisYear } from '../../hooks/useUser';
import type { Action } from '../../types/ui';
import { YearChip } from './YearChip';

function ActionRow({
  action: { label, icon = 'grid', onPress },
  detail,
}: {
  action: Action;
  detail: string;
}): ReactElement {
  return <Row leading={<IconTile icon={icon} tint="teal" />} title={label} detail={detail} onPress={onPress} />;
}

export function SpreadsheetsScreen(): ReactElement {
  const { importing, exporting } = useSpreadsheets();
  const [year, setYear] = useState(useThisYear());

  return (
    <Screen title="Spreadsheets">
      <ScrollBody>
        <Heading title="People and providers" />
        <RuledCard>
          <ActionRow action={importing('people')} detail="With roles, managers and this year’s benefits" />
          <ActionRow action={importing('providers')} detail="With opening hours and slot lengths" />
          <ActionRow action={exporting('people')} detail="To edit and import again" />
          <ActionRow action={exporting('providers')} detail="To edit and import again" />
        </RuledCard>
        <Heading title="Yearly figures" />
        <Inline>
          <YearChip year={year} onChange={setYear} />
        </Inline>
        <RuledCard>
          <ActionRow action={exporting('leave', { year })} detail="Dates, days and status, without reasons" />
          <ActionRow action={exporting('insurance', { year })} detail="Each employee’s limit, used and remaining" />
        </RuledCard>
      </ScrollBody>
    </Screen>
  );
}
