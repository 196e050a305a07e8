import { findMissingGlobals } from '../findMissingGlobals';

function findInAppCode(code: string): string[] {
  return findMissingGlobals(code, () => 'src/a.ts');
}

it('reports a global that devices lack', () => {
  expect(findInAppCode('new TextDecoder();')).toEqual(['TextDecoder in src/a.ts']);
});

it('reports a use that follows a type check', () => {
  expect(findInAppCode('typeof Buffer; Buffer.from([]);')).toEqual(['Buffer in src/a.ts']);
});

it('reports an Intl class that Hermes lacks', () => {
  expect(findInAppCode('new Intl.NumberFormat(); new Intl.PluralRules();')).toEqual([
    'Intl.PluralRules in src/a.ts',
  ]);
});

it('accepts a local variable with the name of a missing global', () => {
  expect(findInAppCode('(function (Buffer) { Buffer.from([]); })();')).toEqual([]);
});

it('accepts a reviewed global only in the package that it was reviewed for', () => {
  const sourcePaths = ['node_modules/drizzle-orm/blob.js', 'node_modules/zod/index.js'];

  expect(findMissingGlobals('Buffer;\nBuffer;', lineIndex => sourcePaths[lineIndex] ?? '')).toEqual(
    ['Buffer in node_modules/zod/index.js'],
  );
});
