import { optionalMoneySchema, phoneSchema } from '../../src/utils/validation';

test.each(['+598 99 555 014', '(212) 555-0147', '099.555.014'])(
  'the phone %s is accepted',
  phone => {
    expect(phoneSchema.safeParse(phone).success).toBe(true);
  },
);

test.each(['123456', '1234567890123456', '099+555014'])('the phone %s is refused', phone => {
  expect(phoneSchema.safeParse(phone).success).toBe(false);
});

test('a decimal comma becomes a decimal point', () => {
  expect(optionalMoneySchema.parse('19,99')).toBe('19.99');
});

test.each(['1.005', '-1', 'NaN', '1,000'])('the amount %s is refused', amount => {
  expect(optionalMoneySchema.safeParse(amount).success).toBe(false);
});
