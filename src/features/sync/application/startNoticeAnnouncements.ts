import type { Database } from '@/shared/database/Database';
import type { Unsubscribe } from '@/shared/domain/Emitter';
import type { Services } from '@/shared/platform/Services';

import { listUnreadNotices, updateNotices } from '../infrastructure/noticeRepository';

// Days of offline work can produce many notices at once. The app lists them all.
const MAX_NOTIFICATION_COUNT = 3;

/** Shows each new notice once as a system notification. */
export function startNoticeAnnouncements(
  database: Database,
  services: Pick<Services, 'crashReporter' | 'notifications'>,
): Unsubscribe {
  async function announceNewNotices(): Promise<void> {
    const newNotices = await database.runTransaction(async transaction => {
      const notices = (await listUnreadNotices(transaction)).filter(notice => !notice.isAnnounced);
      if (notices.length > 0) {
        await updateNotices(
          transaction,
          notices.map(notice => notice.id),
          { isAnnounced: true },
        );
      }
      return notices;
    });
    for (const { id, title, body } of newNotices.slice(0, MAX_NOTIFICATION_COUNT)) {
      await services.notifications.display({ id, title, body });
    }
  }

  return database.commits.subscribe(writtenTables => {
    if (writtenTables.has('notices')) {
      announceNewNotices().catch(error =>
        services.crashReporter.reportError(error, 'notifications'),
      );
    }
  });
}
