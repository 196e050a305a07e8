import { format } from 'date-fns/format';

import type { Report } from '@/shared/database/schema/reports';
import { formatDateTime } from '@/shared/domain/dates';
import { joinDetails, truncateText } from '@/shared/domain/text';

import { REPORT_TITLES } from './reportKinds';

const MAX_FILE_NAME_PART_LENGTH = 40;

/** A server report or a device report, as the history shows it. */
export interface HistoryEntry extends Pick<
  Report,
  | 'id'
  | 'projectId'
  | 'kind'
  | 'createdAt'
  | 'state'
  | 'isWaitingForPhotos'
  | 'failureReason'
  | 'pageCount'
> {
  origin: 'requested' | 'automatic' | 'device';
  /** A controller's name, or "Whole project". */
  scope: string;
  requesterName: string | null;
}

export function describeOrigin(entry: HistoryEntry): string {
  return joinDetails(
    formatDateTime(entry.createdAt),
    entry.origin === 'automatic' ? 'Automatic' : entry.requesterName,
  );
}

export function getFileName(entry: HistoryEntry, projectName: string): string {
  const parts = [projectName, entry.scope].map(part =>
    truncateText(part, MAX_FILE_NAME_PART_LENGTH),
  );
  const date = format(new Date(entry.createdAt), 'yyyy-MM-dd');
  return `${[...parts, REPORT_TITLES[entry.kind], date].join(' - ')}.pdf`;
}
