import { parseQuotation } from '../domain/quotation';

it('splits a quotation into text, table rows and omissions', () => {
  expect(parseQuotation('Specifications\n…\nSupply voltage\t24 VAC')).toEqual([
    { type: 'text', text: 'Specifications' },
    { type: 'omission' },
    { type: 'row', cells: [{ text: 'Supply voltage' }, { text: '24 VAC' }] },
  ]);
});

it('labels the cells of a row with the header above the rule', () => {
  expect(parseQuotation('Type\tCount\n———\nRelay\t2')).toEqual([
    {
      type: 'row',
      cells: [
        { label: 'Type', text: 'Relay' },
        { label: 'Count', text: '2' },
      ],
    },
  ]);
});

it('does not label a row that precedes the header', () => {
  const [firstLine] = parseQuotation('Weight\t1 kg\nType\tCount\n———\nRelay\t2');

  expect(firstLine).toEqual({ type: 'row', cells: [{ text: 'Weight' }, { text: '1 kg' }] });
});

it('does not treat a first row without a rule as a header', () => {
  expect(parseQuotation('Housing\tPlastic\nWeight\t1 kg')).toEqual([
    { type: 'row', cells: [{ text: 'Housing' }, { text: 'Plastic' }] },
    { type: 'row', cells: [{ text: 'Weight' }, { text: '1 kg' }] },
  ]);
});

it('merges the omissions on either side of a header', () => {
  const lines = parseQuotation('Outputs\n…\nType\tCount\n———\n…\nRelay\t2');

  expect(lines.map(line => line.type)).toEqual(['text', 'omission', 'row']);
});

it('puts each list item of a cell on its own line', () => {
  expect(parseQuotation('Signal\t• 0 to 10 V • 4 to 20 mA')).toEqual([
    { type: 'row', cells: [{ text: 'Signal' }, { text: '• 0 to 10 V\n• 4 to 20 mA' }] },
  ]);
});
