import { noticeLink, type Notice } from '@docketwell/domain';
import { useLinkTo } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AppText, Button, IconTile, Inline, Pill, RowCard } from '../../components/basics';
import { PagedList, Screen } from '../../components/layout';
import { useHomeCounts } from '../../hooks/data/accounts';
import { useNotices, useNoticeWrites } from '../../hooks/data/notices';
import { useOnline } from '../../hooks/useOnline';
import { useNow } from '../../hooks/useUser';
import { agoText } from '../../utils/dates';
import { dotted } from '../../utils/text';
import { describeNotice } from './noticeText';

export function InboxScreen(): ReactElement {
  const [writes, linkTo, online, now] = [useNoticeWrites(), useLinkTo(), useOnline(), useNow()];
  const unread = useHomeCounts().data?.inbox.unread;

  async function open(notice: Notice): Promise<void> {
    const link = noticeLink(notice);
    if (link) linkTo(link);
    if (online && !notice.readAt) await writes.markRead(notice.id);
  }

  return (
    <Screen
      title="Inbox"
      place="tab"
      subtitle={unread ? `${unread} unread` : undefined}
      trailing={!!unread && <Button label="Mark all read" kind="soft" compact onPress={() => writes.markAllRead()} />}
    >
      <PagedList
        list={useNotices()}
        empty={{
          icon: 'notifications',
          title: 'Nothing in your inbox',
          detail: 'You are told here when somebody does something that concerns you.',
        }}
      >
        {(notice) => {
          const { title, ...look } = describeNotice(notice);
          return (
            <RowCard
              leading={<IconTile {...look} {...(notice.readAt && { tint: 'grey' })} />}
              title={title}
              detail={dotted(notice.caseNumber, notice.caseTitle)}
              brief

              onPress={notice.readAt && !noticeLink(notice) ? undefined : () => open(notice)}
            >
              <Inline wrap>
                {!notice.readAt && <Pill label="Unread" tint="blue" />}
                <AppText type="caption" tone="quiet">
                  {dotted(agoText(notice.createdAt, now), notice.actorName)}
                </AppText>
              </Inline>
            </RowCard>
          );
        }}
      </PagedList>
    </Screen>
  );
}
