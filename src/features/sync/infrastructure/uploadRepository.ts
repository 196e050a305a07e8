/** The photo files that still have to reach the server. The photos feature uploads them. */
import { and, eq, exists, inArray, ne, not, or, sql, type SQL } from 'drizzle-orm';

import type { Queryable } from '@/shared/database/Database';
import { photoFiles, photos, type PhotoFile } from '@/shared/database/schema/photos';
import { projects } from '@/shared/database/schema/projects';
import { syncOperations } from '@/shared/database/schema/sync';

import { countUnsentOperations, type UnsentCounts } from './queueRepository';

export const UNSENT_WORK_TABLES = [photoFiles, photos, projects, syncOperations];

const HAS_PHOTO_ROW = exists(sql`(select 1 from ${photos} where ${eq(photos.id, photoFiles.id)})`);
const HAS_PROJECT_ROW = exists(
  sql`(select 1 from ${projects} where ${eq(projects.id, photoFiles.projectId)})`,
);

function hasUnsentOperation(kind?: string): SQL {
  const condition = and(
    eq(syncOperations.recordId, photoFiles.id),
    ne(syncOperations.state, 'acknowledged'),
    kind === undefined ? undefined : eq(syncOperations.kind, kind),
  );
  return exists(sql`(select 1 from ${syncOperations} where ${condition})`);
}

/** Counts queued operations and photo uploads. */
export async function countUnsentWork(reader: Queryable): Promise<UnsentCounts> {
  const { pendingCount, failedCount } = await countUnsentOperations(reader);
  const uploads = await listUnsentUploads(reader);
  const failedUploadCount = uploads.filter(upload => upload.uploadState === 'failed').length;
  return {
    pendingCount: pendingCount + uploads.length - failedUploadCount,
    failedCount: failedCount + failedUploadCount,
  };
}

/**
 * Returns pending and failed uploads, including those of a revoked project. A photo whose row is
 * still queued is left out: it cannot be uploaded yet, and its operation already counts as unsent.
 */
export function listUnsentUploads(reader: Queryable): Promise<PhotoFile[]> {
  return listFiles(
    reader,
    and(
      inArray(photoFiles.uploadState, ['pending', 'failed']),
      not(hasUnsentOperation('photos.create')),
      or(HAS_PHOTO_ROW, not(HAS_PROJECT_ROW)),
    ),
  );
}

/** Returns the files of deleted and discarded photos, and the uploaded files of revoked projects. */
export function listOrphanedFiles(reader: Queryable): Promise<PhotoFile[]> {
  return listFiles(
    reader,
    and(
      ne(photoFiles.uploadState, 'draft'),
      not(HAS_PHOTO_ROW),
      // A rejected deletion can be discarded, which brings the row back.
      not(hasUnsentOperation()),
      or(inArray(photoFiles.uploadState, ['uploaded', 'discarded']), HAS_PROJECT_ROW),
    ),
  );
}

function listFiles(reader: Queryable, condition: SQL | undefined): Promise<PhotoFile[]> {
  return reader
    .select()
    .from(photoFiles)
    .where(condition)
    .orderBy(photoFiles.takenAt, photoFiles.id);
}
