import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { strToU8, zipSync } from 'fflate';

import type { Controller } from '@/shared/database/schema/controllers';
import type { Point } from '@/shared/database/schema/points';

import type { ImportedConfiguration } from '../domain/configuration';
import { classifyTables, parseConfiguration } from '../domain/parseConfiguration';
import { readTables } from '../domain/readTables';
import type { SourceFile } from '../domain/table';

export const EDE_HEADER =
  '# keyname;device obj.-instance;object-name;object-type;object-instance;unit-code;state-text-reference';
export const CSV_HEADER = 'Device instance,Controller name,Point name,Object type,Object instance';

export function buildFile(lines: string[], name = 'points.csv'): SourceFile {
  return { name, bytes: Buffer.from(lines.join('\n')) };
}

export function loadExample(name: string): SourceFile {
  return { name, bytes: readFileSync(join(__dirname, '../../../../docs/examples', name)) };
}

export async function parseFiles(...files: SourceFile[]): Promise<ImportedConfiguration> {
  return parseConfiguration(classifyTables(await readTables(files)));
}

export function parseLines(...lines: string[]): Promise<ImportedConfiguration> {
  return parseFiles(buildFile(lines));
}

/** The records without their row numbers, for comparing two forms of one file. */
export function listFields({ controllers, points, errors }: ImportedConfiguration) {
  return {
    controllers: controllers.map(({ fields }) => fields),
    points: points.map(({ deviceInstance, fields }) => ({ deviceInstance, ...fields })),
    errors,
  };
}

export function buildSheetXml(rows: string[][]): string {
  const escapeXml = (text: string) => text.replace(/&/g, '&amp;').replace(/</g, '&lt;');
  const formatCell = (text: string) => `<c t="inlineStr"><is><t>${escapeXml(text)}</t></is></c>`;
  return rows.map(cells => `<row>${cells.map(formatCell).join('')}</row>`).join('');
}

/** `sheets` maps each sheet name to the content of its sheetData element. */
export function buildWorkbook(
  sheets: Record<string, string>,
  { sharedStringsXml = '', stylesXml = '' } = {},
): SourceFile {
  const names = Object.keys(sheets);
  const parts = {
    'xl/workbook.xml': `<workbook><sheets>${names.map(name => `<sheet name="${name}" r:id="${name}"/>`).join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${names.map(name => `<Relationship Id="${name}" Target="worksheets/${name}.xml"/>`).join('')}<Relationship Id="strings" Type="x/sharedStrings" Target="/xl/sharedStrings.xml"/><Relationship Id="styles" Type="x/styles" Target="styles.xml"/></Relationships>`,
    'xl/sharedStrings.xml': `<sst>${sharedStringsXml}</sst>`,
    'xl/styles.xml': `<styleSheet>${stylesXml}</styleSheet>`,
    ...Object.fromEntries(
      names.map(name => [
        `xl/worksheets/${name}.xml`,
        `<worksheet><sheetData>${sheets[name]}</sheetData></worksheet>`,
      ]),
    ),
  };
  const entries = Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)]);
  return { name: 'points.xlsx', bytes: zipSync(Object.fromEntries(entries)) };
}

export function buildController(fields: Partial<Controller> = {}): Controller {
  return {
    id: 'ahu',
    externalId: 'AHU',
    name: 'AHU-1',
    deviceInstance: 1,
    ...fields,
  } as Controller;
}

export function buildPoint(fields: Partial<Point> = {}): Point {
  const point = {
    id: 'sat',
    controllerId: 'ahu',
    externalId: 'SAT',
    name: 'SA-T',
    objectType: 'AI',
    objectInstance: 1,
  };
  return { ...point, isProtected: false, ...fields } as Point;
}
