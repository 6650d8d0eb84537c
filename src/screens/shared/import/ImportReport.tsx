import { countOf, type ImportOptions, type ImportResult } from '@docketwell/domain';
import type { ReactElement } from 'react';
import { AppText, ButtonRow, Card, Figures, Heading, Pill, Row, RuledCard } from '../../../components/basics';
import { Callout } from '../../../components/feedback';
import { dotted } from '../../../utils/text';

interface Props {
  result: ImportResult;
  isPreview: boolean;
  onAnswer(answer: ImportOptions): unknown;
}

export function ImportReport({ result, isPreview, onAnswer }: Props): ReactElement {
  const { ambiguousDate, ignoredColumns } = result;
  if (ambiguousDate) {
    return (
      <Card>
        <AppText role="alert" type="strong">
          Which comes first in {ambiguousDate}?
        </AppText>
        <AppText type="small" tone="quiet">
          The dates in this file can be read either way round.
        </AppText>
        <ButtonRow
          actions={[
            { label: 'The day', onPress: () => onAnswer({ dateOrder: 'dmy' }) },
            { label: 'The month', onPress: () => onAnswer({ dateOrder: 'mdy' }) },
          ]}
        />
      </Card>
    );
  }
  return (
    <>
      {ignoredColumns.length > 0 && (
        <Callout kind="warning" message={`These columns are not read: ${ignoredColumns.join(', ')}.`} />
      )}
      {result.problemCount > 0 ? <Problems {...result} /> : <Changes {...result} isPreview={isPreview} />}
    </>
  );
}

function Problems({ problems, problemCount }: ImportResult): ReactElement {
  return (
    <>
      <Callout
        kind="error"
        message={`${countOf(problemCount, 'problem')}, so nothing was saved. Correct the file and choose it again.`}
      />
      <RuledCard>
        {problems.map(({ row, column, message }, index) => (
          <Row key={index} title={dotted(`Row ${row}`, column)} detail={message} />
        ))}
      </RuledCard>
      <Rest count={problemCount - problems.length} />
    </>
  );
}

function Changes({
  created,
  updated,
  unchanged,
  changes,
  isPreview,
}: ImportResult & { isPreview: boolean }): ReactElement {
  const preview =
    changes.length > 0 ? 'This is a preview. Nothing is saved until you import.' : 'This file changes nothing.';
  return (
    <>
      {isPreview ? (
        <Callout kind="info" message={preview} />
      ) : (
        <Callout kind="success" message="The import is saved." />
      )}
      <Card>
        <Figures figures={{ New: created, Changed: updated, Unchanged: unchanged }} />
      </Card>
      {changes.length > 0 && (
        <>
          <Heading title="Rows" />
          <RuledCard>
            {changes.map(({ row, action, name, columns }) => (
              <Row
                key={row}
                title={name}
                detail={dotted(`Row ${row}`, columns.join(', '))}
                trailing={
                  action === 'create' ? <Pill label="New" tint="green" /> : <Pill label="Changed" tint="amber" />
                }
              />
            ))}
          </RuledCard>
        </>
      )}
      <Rest count={created + updated - changes.length} />
    </>
  );
}

function Rest({ count }: { count: number }): ReactElement | false {
  return (
    count > 0 && (
      <AppText type="small" tone="quiet">
        And {count.toLocaleString('en')} more.
      </AppText>
    )
  );
}
