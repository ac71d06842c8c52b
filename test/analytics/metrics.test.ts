import type { AnalyticsFigures } from '../../src/services/api/generated/endpoints.schemas';
import { buildMetrics, formatCompactMoney } from '../../src/utils/analyticsMetrics';
import { formatRange, resolveRange } from '../../src/utils/analyticsRange';
import { buildFigures } from '../server/areas/analytics';

function getChange(label: string, previous: Partial<AnalyticsFigures>) {
  const metrics = buildMetrics(buildFigures(), buildFigures(previous), 'UYU');
  return metrics.find(metric => metric.label === label)?.change;
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['Total', { totalCount: 10 }, { direction: 'up', amount: '30%' }],
  ['Success rate', { successRate: 0.811 }, { direction: 'down', amount: '1.1 pts' }],
  ['Average time', { averageDeliverySeconds: 1740 }, { direction: 'down', amount: '2 min' }],
])('%s is compared in its own unit', (label, previous, expected) => {
  expect(getChange(label, previous)).toEqual(expected);
});

test('a change that rounds to zero has no direction', () => {
  expect(getChange('Average time', { averageDeliverySeconds: 1630 })?.direction).toBeNull();
});

test.each([
  ['Total', { totalCount: 0 }],
  ['On time', { onTimeRate: null }],
])('%s has no change without a previous value', (label, previous) => {
  expect(getChange(label, previous)).toBeNull();
});

test.each([
  ['0.00', '$0'],
  ['48.50', '$48.50'],
  ['14520.40', '$14,520'],
  ['145200.00', '$145K'],
  ['999900.00', '$1M'],
])('spend of %s is shown as %s', (amount, expected) => {
  expect(formatCompactMoney(amount, 'UYU')).toBe(expected);
});

test('a preset ends on today in the partner’s time zone', () => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-03-10T18:40:00Z'));

  expect(resolveRange('week', 'Asia/Kolkata')).toEqual({ from: '2027-03-05', to: '2027-03-11' });
});

test('a range across New Year names both years', () => {
  expect(formatRange({ from: '2026-12-12', to: '2027-01-10' })).toBe('12 Dec 2026 – 10 Jan 2027');
});
