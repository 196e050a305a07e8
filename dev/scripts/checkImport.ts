/** Runs the app's parser on FILE [COMPANION_FILE...] as for an empty project, and prints JSON. */
import { readFileSync } from 'node:fs';
import { basename, resolve } from 'node:path';

import { getDefaultPointName } from '@/features/configuration/domain/configuration';
import {
  classifyTables,
  parseConfiguration,
} from '@/features/configuration/domain/parseConfiguration';
import { readTables } from '@/features/configuration/domain/readTables';

async function checkImport(paths: string[]): Promise<void> {
  if (paths.length === 0) {
    throw new Error('Usage: npm run --silent check:import -- FILE [COMPANION_FILE...]');
  }
  // npm runs scripts in the package's directory. INIT_CWD is the caller's.
  const files = paths.map(path => ({
    name: basename(path),
    bytes: readFileSync(resolve(process.env.INIT_CWD ?? '.', path)),
  }));
  const source = classifyTables(await readTables(files));
  const { controllers, points, ignoredCount, errors } = await parseConfiguration(source);

  for (const { table } of source.unknownLayouts) {
    console.error(`${table.name} was not read, because its columns were not recognized.`);
  }
  const hasSeveralTables = source.layouts.length > 1;
  const result = {
    controllerCount: controllers.length,
    pointCount: points.length,
    ignoredCount,
    errors: errors.map(({ tableName, row, message }) => ({
      row,
      message: hasSeveralTables ? `${tableName}: ${message}` : message,
    })),
    points: points.map(({ deviceInstance, fields }) => ({
      deviceInstance,
      objectType: fields.objectType,
      objectInstance: fields.objectInstance,
      name: fields.name ?? getDefaultPointName(fields),
      units: fields.units ?? null,
    })),
  };
  console.log(JSON.stringify(result));
}

checkImport(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
