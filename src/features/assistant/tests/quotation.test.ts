import { parseQuotation } from '../domain/quotation';

it('splits a quotation into text, table rows and omissions', () => {
  expect(parseQuotation('Specifications\n…\nSupply voltage\t24 VAC')).toEqual([
    { type: 'text', text: 'Specifications' },
    { type: 'omission' },
    { type: 'row', cells: ['Supply voltage', '24 VAC'] },
  ]);
});
