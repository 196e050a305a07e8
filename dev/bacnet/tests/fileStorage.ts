import { existsSync, readFileSync, writeFileSync } from 'node:fs';

import type { CommandStorage } from '@/features/bacnet/application/CommandStore';

/** Stores the one value that CommandStore uses in `filePath`. */
export function createFileStorage(filePath: string): CommandStorage {
  return {
    getItem: async () => (existsSync(filePath) ? readFileSync(filePath, 'utf8') : null),
    setItem: async (_, value) => writeFileSync(filePath, value),
  };
}
