import { parsePageNumber } from '../pageNumber';

it('accepts the last page', () => {
  expect(parsePageNumber(' 12 ', 12)).toBe(12);
});

it.each(['', '0', '13', '1.5', '-1', '1e1', 'two'])(
  'rejects "%s" in a document of 12 pages',
  text => {
    expect(parsePageNumber(text, 12)).toBeNull();
  },
);
