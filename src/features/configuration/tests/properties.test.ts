import fc from 'fast-check';
import Papa from 'papaparse';

import type { ObjectType } from '@/shared/database/schema/points';
import { MAX_INSTANCE } from '@/shared/domain/configurationLimits';
import { OBJECT_TYPES } from '@/shared/domain/objectTypes';
import { UserFacingError } from '@/shared/domain/UserFacingError';

import { getObjectKey } from '../domain/configuration';
import {
  exportConfiguration,
  getControllerFields,
  getPointFields,
} from '../domain/exportConfiguration';
import {
  buildController,
  buildFile,
  buildPoint,
  buildSheetXml,
  buildWorkbook,
  CSV_HEADER,
  EDE_HEADER,
  listFields,
  parseFiles,
} from './sources';

const PARAMETERS = { seed: 8, numRuns: 80 };

const textArbitrary = fc
  .string({ unit: fc.constantFrom(...'aZ1 é°水😀,;\t\n"\'=+-@#|[].&<'), maxLength: 12 })
  .map(text => text.trim())
  .filter(text => text !== '');

const pointArbitrary = fc.record({
  externalId: textArbitrary,
  name: textArbitrary,
  description: fc.option(textArbitrary),
  objectType: fc.constantFrom(...(Object.keys(OBJECT_TYPES) as ObjectType[])),
  objectInstance: fc.nat(MAX_INSTANCE),
  units: fc.constantFrom(null, '°F', '%', 'in. w.c.'),
  expectedValue: fc.constantFrom(null, '-5', '72.5', 'On'),
  stateTexts: fc.option(fc.array(textArbitrary, { minLength: 1, maxLength: 3 })),
  isProtected: fc.boolean(),
});
const pointsArbitrary = fc.uniqueArray(pointArbitrary.map(buildPoint), {
  selector: getObjectKey,
  minLength: 1,
  maxLength: 6,
});
const projectArbitrary = fc.record({
  controllers: fc.tuple(
    fc.record({ name: textArbitrary, floor: fc.option(textArbitrary) }).map(buildController),
  ),
  points: pointsArbitrary,
});
const rowsArbitrary = pointsArbitrary.map(points =>
  points.map(point => ['1', 'AHU', point.name, point.objectType, String(point.objectInstance)]),
);

it.each(['csv', 'json'] as const)('imports its own %s export unchanged', format =>
  fc.assert(
    fc.asyncProperty(projectArbitrary, async project => {
      const result = await parseFiles(buildFile([exportConfiguration(project, format)]));

      expect(listFields(result)).toEqual({
        controllers: project.controllers.map(getControllerFields),
        points: project.points.map(point => ({ deviceInstance: 1, ...getPointFields(point) })),
        errors: [],
      });
    }),
    PARAMETERS,
  ),
);

it('exports no CSV cell that a spreadsheet would run as a formula', () =>
  fc.assert(
    fc.property(projectArbitrary, project => {
      const cells = Papa.parse<string[]>(exportConfiguration(project, 'csv'), {
        delimiter: ',',
      }).data.flat();

      expect(cells.filter(cell => /^[=+\-@]/.test(cell))).toEqual([]);
    }),
    PARAMETERS,
  ));

it("gives the clean file's result for every way of saving it", () => {
  const styleArbitrary = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
    quotes: fc.boolean(),
    prefix: fc.constantFrom('', '\ufeff'),
    titleRows: fc.constantFrom<string[][]>([], [['Tower A, rev; 2'], ['']]),
    header: fc.constantFrom(CSV_HEADER, CSV_HEADER.toUpperCase(), CSV_HEADER.replace(/ /g, '_')),
  });
  return fc.assert(
    fc.asyncProperty(rowsArbitrary, styleArbitrary, async (rows, style) => {
      const savedRows = [
        ...style.titleRows,
        style.header.split(','),
        ...rows.flatMap(cells => [[...cells, ''], ['']]),
      ];

      const result = await parseFiles(buildFile([style.prefix + Papa.unparse(savedRows, style)]));

      const expected = await parseFiles(buildFile([CSV_HEADER, Papa.unparse(rows)]));
      expect(listFields(result)).toEqual(listFields(expected));
    }),
    PARAMETERS,
  );
});

it('reads a table from XLSX as from CSV', () =>
  fc.assert(
    fc.asyncProperty(rowsArbitrary, async rows => {
      const result = await parseFiles(
        buildWorkbook({ A: buildSheetXml([CSV_HEADER.split(','), ...rows]) }),
      );

      expect(listFields(result)).toEqual(
        listFields(await parseFiles(buildFile([CSV_HEADER, Papa.unparse(rows)]))),
      );
    }),
    PARAMETERS,
  ));

it('answers a corrupted file with a result or a message for the user', () => {
  const fileArbitrary = fc.constantFrom(
    buildFile([EDE_HEADER, 'd;1;AHU;8;1', 'a;1;A;0;1;62;[a|b]']),
    buildFile([
      exportConfiguration({ controllers: [buildController()], points: [buildPoint()] }, 'json'),
    ]),
    buildWorkbook({ A: buildSheetXml([CSV_HEADER.split(','), ['1', 'AHU', 'A', 'AI', '1']]) }),
  );
  return fc.assert(
    fc.asyncProperty(
      fileArbitrary,
      fc.array(fc.tuple(fc.nat(), fc.nat(127))),
      async (file, edits) => {
        const bytes = Uint8Array.from(file.bytes);
        edits.forEach(([index, value]) => bytes.set([value], index % bytes.length));

        const unexpectedError = await parseFiles({ name: file.name, bytes }).then(
          () => null,
          error => (error instanceof UserFacingError ? null : error),
        );

        expect(unexpectedError).toBeNull();
      },
    ),
    { ...PARAMETERS, numRuns: 300 },
  );
});
