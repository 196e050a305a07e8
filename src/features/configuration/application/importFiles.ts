import type { PickedFile } from '@/shared/platform/fileSharing';
import type { Services } from '@/shared/platform/Services';
import { UserFacingError } from '@/shared/domain/UserFacingError';

import type { ColumnMapping } from '../domain/columns';
import { getHeaderSignature, type SavedMappings } from '../domain/layout';
import { requireByteCountWithinLimit } from '../domain/limits';
import type { SourceFile } from '../domain/table';

const TEMPORARY_PATH = 'configuration/import';
const MAPPINGS_KEY = 'importColumnMappings';

export async function readPickedFiles(
  { fileStore }: Pick<Services, 'fileStore'>,
  pickedFiles: PickedFile[],
): Promise<SourceFile[]> {
  requireByteCountWithinLimit(pickedFiles.reduce((sum, file) => sum + (file.byteCount ?? 0), 0));
  const files: SourceFile[] = [];
  let byteCount = 0;
  try {
    for (const { uri, name } of pickedFiles) {
      await fileStore.copyFromUri(uri, TEMPORARY_PATH).catch(() => {
        throw new UserFacingError(
          `${name} could not be opened. Check that it is downloaded to this device and that the device has free space.`,
        );
      });
      // Some providers report no size, so the copy is measured before it is loaded.
      byteCount += await fileStore.getByteCount(TEMPORARY_PATH);
      requireByteCountWithinLimit(byteCount);
      files.push({ name, bytes: await fileStore.readBytes(TEMPORARY_PATH) });
    }
  } finally {
    await fileStore.remove(TEMPORARY_PATH);
  }
  return files;
}

export async function loadMappings({
  keyValueStore,
}: Pick<Services, 'keyValueStore'>): Promise<SavedMappings> {
  return JSON.parse((await keyValueStore.getItem(MAPPINGS_KEY)) ?? '{}');
}

export async function saveMapping(
  services: Pick<Services, 'keyValueStore'>,
  header: string[],
  mapping: ColumnMapping,
): Promise<void> {
  const mappings = { ...(await loadMappings(services)), [getHeaderSignature(header)]: mapping };
  await services.keyValueStore.setItem(MAPPINGS_KEY, JSON.stringify(mappings));
}
