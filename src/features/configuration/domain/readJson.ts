import { UserFacingError } from '@/shared/domain/UserFacingError';

import { countKnownHeaders } from './columns';
import { requireRowCountWithinLimit } from './limits';
import { forEachWithProgress, type ReportProgress } from './progress';
import { removeInvalidCharacters, type Table } from './table';

type JsonObject = Record<string, unknown>;

/** A .json file with text before its first object is still JSON, so that its error says so. */
export function isJsonText(name: string, text: string): boolean {
  return /^\s*(\{\s*["}]|\[\s*[{\]])/.test(text) || (/\.json$/i.test(name) && text.includes('{'));
}

/** Converts each list to a table, so that JSON and CSV pass through the same validation. */
export async function readJson(
  name: string,
  text: string,
  reportProgress: ReportProgress,
): Promise<Table[]> {
  const document = parseJson(name, text);
  const controllers = toObjects(document.controllers);
  const controllersById = new Map(controllers.map(controller => [controller.id, controller]));
  const points = [
    ...controllers.flatMap(controller =>
      toObjects(controller.points).map(point => linkPoint(point, controller)),
    ),
    ...toObjects(document.points).map(point => {
      const controller =
        point.controllerId == null ? undefined : controllersById.get(point.controllerId);
      return controller ? linkPoint(point, controller) : point;
    }),
  ];
  if (controllers.length + points.length === 0) {
    throw new UserFacingError(
      `${name} has no entries under “controllers” or “points”. Export a Ringout project to see the JSON layout.`,
    );
  }
  requireRowCountWithinLimit(controllers.length + points.length);
  const tables = [
    await convertToTable(`${name}, controllers`, controllers, reportProgress),
    await convertToTable(`${name}, points`, points, reportProgress),
  ];
  return tables.filter(table => table.rows.length > 0);
}

function parseJson(name: string, text: string): JsonObject {
  try {
    const document: JsonObject | unknown[] = JSON.parse(text);
    return Array.isArray(document) ? { points: document } : document;
  } catch (error) {
    throw new UserFacingError(
      `${name} is not valid JSON (${Object(error).message.replace(/\s+/g, ' ')}). Correct it or export it again.`,
    );
  }
}

/** An entry that is not an object becomes a record with only a name, which validation reports. */
function toObjects(list: unknown): JsonObject[] {
  return Array.isArray(list)
    ? list.map(entry =>
        typeof entry === 'object' && entry !== null ? entry : { name: String(entry) },
      )
    : [];
}

/** The name and ID keep a point from joining another controller that has the same instance. */
function linkPoint(point: JsonObject, controller: JsonObject): JsonObject {
  return {
    ...point,
    controllerId: controller.externalId ?? controller.id,
    controllerName: controller.name,
    deviceInstance: controller.deviceInstance,
  };
}

async function convertToTable(
  name: string,
  records: JsonObject[],
  reportProgress: ReportProgress,
): Promise<Table> {
  const keys = new Set<string>();
  await forEachWithProgress(records, reportProgress, record =>
    Object.keys(record).forEach(key => keys.add(key)),
  );
  const header = [...keys].filter(key => countKnownHeaders([key]) > 0);
  const rows: string[][] = [];
  await forEachWithProgress(records, reportProgress, record => {
    rows.push(header.map(key => formatCell(record[key])));
  });
  return { name, header, rows };
}

function formatCell(value: unknown): string {
  if (value == null) {
    return '';
  }
  return typeof value === 'string' ? removeInvalidCharacters(value) : JSON.stringify(value);
}
