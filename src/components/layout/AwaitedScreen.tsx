import type { ReactNode } from 'react';
import type { Read } from '../../hooks/data/reads';
import { Unread } from '../feedback';
import { Screen } from './Screen';

/** For a screen that is about one record: holds its place until the record is there. */
export function AwaitedScreen<Data>({
  title,
  read,
  children,
}: {
  title: string;
  read: Read<Data>;
  children(data: Data): ReactNode;
}): ReactNode {
  if (read.data !== undefined) return children(read.data);
  return (
    <Screen title={title}>
      <Unread read={read} />
    </Screen>
  );
}
