import cases from '../../../../contract/progress.json';
import { calculatePercent, formatPercent } from '../progress';

it.each(cases)('calculates $completedCount of $totalCount as $expected', testCase => {
  expect(calculatePercent(testCase.completedCount, testCase.totalCount)).toBe(testCase.expected);
});

it('shows a dash for zero items', () => {
  expect(formatPercent(calculatePercent(0, 0))).toBe('—');
});
