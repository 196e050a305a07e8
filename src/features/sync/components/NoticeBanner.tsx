import Bell from 'lucide-react-native/icons/bell';
import X from 'lucide-react-native/icons/x';

import { useDatabase, useDatabaseQuery } from '@/shared/database/DatabaseContext';
import { notices } from '@/shared/database/schema/sync';
import { useOpenRecord } from '@/shared/navigation/useOpenRecord';
import { useAction } from '@/shared/react/useAction';
import { Banner, Button, IconButton, useIsWide } from '@/shared/ui';

import { listUnreadNotices, updateNotices } from '../infrastructure/noticeRepository';

/** Shows the newest unread notice until the user opens or dismisses it. */
export function NoticeBanner() {
  const database = useDatabase();
  const openRecord = useOpenRecord();
  const isWide = useIsWide();
  const { data: unreadNotices = [] } = useDatabaseQuery({
    queryKey: ['sync', 'notices'],
    tables: [notices],
    read: listUnreadNotices,
  });
  const markRead = useAction((id: string) =>
    database.runTransaction(transaction => updateNotices(transaction, [id], { isRead: true })),
  );
  const [notice] = unreadNotices;
  if (!notice) {
    return null;
  }
  const { id, projectId, link } = notice;
  const remainingText = unreadNotices.length > 1 ? ` (${unreadNotices.length - 1} more)` : '';

  const openNotice = link
    ? () => {
        markRead.run(id);
        openRecord(projectId, link);
      }
    : undefined;
  // A phone has no room for two labelled buttons beside the text, so the text opens the record.
  return (
    <Banner
      tone="primary"
      icon={Bell}
      title={notice.title}
      message={markRead.errorMessage ?? notice.body + remainingText}
      maxMessageLineCount={link ? 3 : undefined}
      onPress={isWide ? undefined : openNotice}
    >
      {isWide && openNotice && <Button label="Open" variant="secondary" onPress={openNotice} />}
      {isWide ? (
        <Button label="Dismiss" variant="secondary" onPress={() => markRead.run(id)} />
      ) : (
        <IconButton label="Dismiss" icon={X} variant="secondary" onPress={() => markRead.run(id)} />
      )}
    </Banner>
  );
}
