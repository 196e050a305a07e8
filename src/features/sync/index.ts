export { commitOperations, enqueueOperations } from './application/enqueueOperations';
export { discardOperation, retryOperations } from './application/resolveFailures';
export { startLiveUpdates } from './application/startLiveUpdates';
export { startNoticeAnnouncements } from './application/startNoticeAnnouncements';
export { SyncEngine } from './application/SyncEngine';
export { SyncBadge } from './components/SyncBadge';
export { createRecord, deleteRecord, updateRecord } from './domain/operations';
export type { OperationDraft, OperationPayload, RecordChange } from './domain/operations';
export { calculateRetryDelayMs, MAX_ATTEMPTS } from './domain/queue';
export {
  SyncEngineContext,
  useIsOffline,
  useLastSyncedAt,
  useSyncEngine,
  useUnsentCounts,
} from './hooks/useSyncStatus';
export { addNotice } from './infrastructure/noticeRepository';
export { listQueueEntries } from './infrastructure/queueRepository';
export { getServerTime, getSyncState } from './infrastructure/syncStateRepository';
export { NoticeBanner } from './components/NoticeBanner';
export { findBlockedIds, includeDependents, type QueueEntry } from './domain/queue';
export {
  listOrphanedFiles,
  listUnsentUploads,
  UNSENT_WORK_TABLES,
} from './infrastructure/uploadRepository';
