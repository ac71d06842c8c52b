import { formatCents, formatMoney, parseCents } from '../../src/utils/money';

test.each([
  ['19.99', 'USD', '$19.99'],
  ['1900', 'UYU', '$1,900.00'],
  ['0.5', 'EUR', '€0.50'],
  ['-0.99', 'GBP', '−£0.99'],
  ['12.00', 'AED', 'AED\u00A012.00'],
])('formatMoney writes %s %s as %s', (amount, currency, expected) => {
  expect(formatMoney(amount, currency)).toBe(expected);
});

test('formatMoney keeps every digit of an amount that a float would round', () => {
  expect(formatMoney('90071992547409.93', 'USD')).toBe('$90,071,992,547,409.93');
});

test('omitZeroCents drops only a zero fraction', () => {
  const formatted = ['840.00', '840.50'].map(amount =>
    formatMoney(amount, 'UYU', { omitZeroCents: true }),
  );

  expect(formatted).toEqual(['$840', '$840.50']);
});

test('arithmetic on cents is exact', () => {
  expect(formatCents(parseCents('19.99') - parseCents('15'))).toBe('4.99');
});
