import { zipSync } from 'fflate';

import { MAX_MEGABYTES, MAX_ROW_COUNT } from '../domain/limits';
import { readTables } from '../domain/readTables';
import {
  buildFile,
  buildSheetXml,
  buildWorkbook,
  CSV_HEADER,
  loadExample,
  parseFiles,
  parseLines,
} from './sources';

const ACCENTED_CSV = `${CSV_HEADER}\n1,AHU,Température,AI,1`;
const oversizedBytes = new Uint8Array(MAX_MEGABYTES * 1024 * 1024 + 1);

it('decodes UTF-16 with a byte order mark', async () => {
  const { points } = await parseFiles({
    name: 'a.txt',
    bytes: Buffer.from(`\ufeff${ACCENTED_CSV}`, 'utf16le'),
  });

  expect(points[0]?.fields.name).toBe('Température');
});

it('reads CSV content from a file named .json', async () => {
  expect((await parseFiles(buildFile([ACCENTED_CSV], 'a.json'))).points).toHaveLength(1);
});

it('counts a cell with a line break as one row', async () => {
  const { errors } = await parseLines(
    'sep=,',
    CSV_HEADER,
    '1,AHU,"Two\nlines",AI,1',
    '1,AHU,B,XX,2',
  );

  expect(errors).toMatchObject([{ row: 3 }]);
});

it('reads quoted cells across chunk boundaries', async () => {
  const lines = Array.from(
    { length: 12_000 },
    (_, index) => `1,AHU,"Temp, ""${index}""",AI,"${index}"\r`,
  );

  const { points } = await parseLines(CSV_HEADER, ...lines, '');

  expect(points.map(({ fields }) => fields.name)).toEqual(
    lines.map((_, index) => `Temp, "${index}"`),
  );
});

it.each([
  ['Windows-1252 text', { name: 'a.csv', bytes: Buffer.from(ACCENTED_CSV, 'latin1') }, 'CSV UTF-8'],
  ['an empty file', buildFile(['']), 'is empty'],
  ['a header without rows', buildFile([CSV_HEADER]), 'no controllers or points below it'],
  ['truncated JSON', buildFile(['{"controllers": [']), 'not valid JSON'],
  ['unrelated JSON', buildFile(['{"rooms": []}']), 'no entries under'],
  ['an unclosed quote', buildFile([CSV_HEADER, '1,AHU,"SA-T,AI,1', '1,AHU,B,AI,2']), 'Row 2'],
  ['XML', buildFile(['<?xml version="1.0"?><a/>']), 'not a table'],
  ['a companion file alone', loadExample('tower-a_StateTexts.csv'), 'main EDE file'],
  [
    'another kind of archive',
    { name: 'a.zip', bytes: zipSync({ a: new Uint8Array(1) }) },
    'not an Excel workbook',
  ],
  [
    'a truncated workbook',
    { name: 'a.xlsx', bytes: buildWorkbook({ A: '' }).bytes.slice(0, 90) },
    'damaged',
  ],
  ['too many bytes', { name: 'a.csv', bytes: oversizedBytes }, 'larger than 50 MB'],
  ['too many rows', buildFile(['a,b\n'.repeat(MAX_ROW_COUNT + 1)]), 'more than 250,000 rows'],
])('names the cause for %s', async (_, file, message) => {
  await expect(parseFiles(file)).rejects.toThrow(message);
});

describe('XLSX', () => {
  it('reads shared strings, numbers and sparse cells', async () => {
    const workbook = buildWorkbook(
      {
        A: '<row r="2"><c r="A2" t="s"><v>0</v></c><c r="C2"><f>1+1</f><v>72.099999999999994</v></c></row><row r="1048576"><c r="A1048576" s="1"/></row>',
      },
      {
        sharedStringsXml: '<si><r><t>Café </t></r><r><t>&amp; bar</t></r><rPh><t>x</t></rPh></si>',
      },
    );

    expect(await readTables([workbook])).toMatchObject([
      { rows: [[], ['Café & bar', '', '72.1']] },
    ]);
  });

  it.each([
    { format: 'General', formatId: 0, expected: '0.07' },
    { format: 'the built-in percentage', formatId: 9, expected: '7%' },
    { format: 'a custom percentage', formatId: 164, expected: '7%' },
    { format: 'a literal percent sign', formatId: 165, expected: '0.07' },
  ])('reads 0.07 with $format as $expected', async ({ formatId, expected }) => {
    const stylesXml = `
      <numFmts><numFmt numFmtId="164" formatCode="0.0%"/><numFmt numFmtId="165" formatCode="0.00&quot;%&quot;"/></numFmts>
      <cellStyleXfs><xf numFmtId="0"/><xf numFmtId="9"/></cellStyleXfs>
      <cellXfs><xf numFmtId="0"/><xf numFmtId="${formatId}"/></cellXfs>`;

    const tables = await readTables([
      buildWorkbook({ A: '<row><c s="1"><v>0.07</v></c></row>' }, { stylesXml }),
    ]);

    expect(tables).toMatchObject([{ rows: [[expected]] }]);
  });

  it('joins a points sheet to a later schedule sheet', async () => {
    const workbook = buildWorkbook({
      Cover: buildSheetXml([['Tower A']]),
      Points: buildSheetXml([
        ['Controller', 'Name', 'Object ID'],
        ['AHU', 'SA-T', 'AI:1'],
      ]),
      Schedule: buildSheetXml([
        ['Name', 'Device instance'],
        ['AHU', '7'],
      ]),
    });

    expect((await parseFiles(workbook)).points).toMatchObject([{ deviceInstance: 7 }]);
  });

  it('refuses a workbook by its unpacked size', async () => {
    const bytes = zipSync({ 'xl/workbook.xml': oversizedBytes }, { level: 1 });

    await expect(parseFiles({ name: 'a.xlsx', bytes })).rejects.toThrow('unpacked size');
  });
});
