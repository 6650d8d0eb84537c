import { Fragment, type ReactElement, type ReactNode } from 'react';
import type { ListRead } from '../../hooks/data/reads';
import { AppText, Button, Card } from '../basics';
import { Unread } from '../feedback';

interface Props<Item> {
  list: ListRead<Item>;
  whenEmpty: string;
  children(item: Item): ReactNode;
}

/** A list that is one part of a page or a sheet, and scrolls with it. */
export function ShortList<Item extends { id: string }>({ list, whenEmpty, children }: Props<Item>): ReactElement {
  if (!list.data) return <Unread read={list} />;
  return (
    <>
      {list.data.length === 0 && (
        <Card>
          <AppText type="small" tone="quiet">
            {whenEmpty}
          </AppText>
        </Card>
      )}
      {list.data.map((item) => (
        <Fragment key={item.id}>{children(item)}</Fragment>
      ))}
      {list.hasMore && <Button label="Show more" kind="plain" compact onPress={list.loadMore} />}
    </>
  );
}
