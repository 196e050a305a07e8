import fc from 'fast-check';

import { CONTENT_HEIGHT } from '../domain/blocks';
import { createCell, createColumns } from '../domain/cells';
import { readJpegRotation } from '../domain/jpegRotation';
import { Paginator } from '../domain/Paginator';
import { layOutSection } from '../domain/sectionLayout';
import { STYLES } from '../domain/textStyles';
import { Typesetter } from '../domain/Typesetter';

// Each character of body text is 4 points wide.
const typesetter = new Typesetter(text => text.length / 2);
const anyText = fc.string({ unit: fc.constantFrom(...'aaab -.\nΔ'), maxLength: 200, size: 'max' });
const SEEDED = { seed: 1 };

it('wraps every line to the width', () => {
  fc.assert(
    fc.property(anyText, text =>
      typesetter.wrapText(text, STYLES.body, 20).every(line => line.length <= 5),
    ),
    SEEDED,
  );
});

it('loses only whitespace when it wraps', () => {
  const removeWhitespace = (text: string) => text.replace(/\s/g, '');
  fc.assert(
    fc.property(
      anyText,
      text =>
        removeWhitespace(typesetter.wrapText(text, STYLES.body, 20).join('')) ===
        removeWhitespace(text),
    ),
    SEEDED,
  );
});

it('breaks a long name after a separator', () => {
  expect(typesetter.wrapText('L2.AHU1.SupplyTemp', STYLES.body, 48)).toEqual([
    'L2.AHU1.',
    'SupplyTemp',
  ]);
});

it('never lets a block overflow its page', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 120 })), lineCounts => {
      const rows = lineCounts.map(lineCount => ({
        cells: [createCell('line\n'.repeat(lineCount))],
      }));
      const section = {
        title: 'AHU-1',
        summary: '',
        tables: [{ columns: createColumns({ Note: 1 }), rows }],
      };
      const paginator = new Paginator(typesetter);
      paginator.addSection(section.title, layOutSection(typesetter, section));
      return paginator.pages.flat().every(({ y, block }) => y + block.height <= CONTENT_HEIGHT);
    }),
    SEEDED,
  );
});

it.each([
  ['no EXIF segment', 'ffd8 ffe000040000 ffda', 0],
  [
    'big-endian orientation 6',
    'ffd8 ffe1001e457869660000 4d4d002a00000008 0001 011200030000000100060000 ffda',
    90,
  ],
  [
    'little-endian orientation 8',
    'ffd8 ffe1001e457869660000 49492a0008000000 0100 120103000100000008000000 ffda',
    270,
  ],
])('reads the rotation of a JPEG with %s', (_, hex, expectedRotation) => {
  expect(readJpegRotation(Buffer.from(hex.replaceAll(' ', ''), 'hex'))).toBe(expectedRotation);
});
