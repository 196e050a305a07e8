import type { components } from '@/shared/api/generated/schema';

import {
  checklistItemTemplates,
  checklistResponses,
  checklistTemplates,
  installReviews,
} from './schema/checklists';
import { controllers } from './schema/controllers';
import { assistantMessages } from './schema/assistant';
import { commandRecords } from './schema/commands';
import { documents } from './schema/documents';
import { invitations } from './schema/invitations';
import { reports } from './schema/reports';
import { photos } from './schema/photos';
import { pointChecks, points } from './schema/points';
import { projectMembers, projects } from './schema/projects';
import { punchComments, punchItems, punchStatusChanges } from './schema/punch';

type PulledRows = Required<components['schemas']['PulledRows']>;

/** The local table of each table that the server sends. */
export const SYNCED_TABLES = {
  checklistItemTemplates,
  checklistResponses,
  checklistTemplates,
  controllers,
  reports,
  invitations,
  documents,
  commandRecords,
  assistantMessages,
  installReviews,
  photos,
  pointChecks,
  points,
  projectMembers,
  projects,
  punchComments,
  punchItems,
  punchStatusChanges,
} satisfies {
  // Each local table must have every column of the server's row.
  [Name in keyof PulledRows]: { $inferSelect: Record<keyof PulledRows[Name][number], unknown> };
};

export type SyncedTableName = keyof typeof SYNCED_TABLES;

export function isSyncedTableName(name: string): name is SyncedTableName {
  return name in SYNCED_TABLES;
}
