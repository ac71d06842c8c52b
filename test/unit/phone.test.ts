import { formatPhone } from '../../src/utils/phone';

test.each([
  ['+59899555014', '+598 99 555 014'],
  ['+59824000001', '+598 2400 0001'],
  ['+12025550143', '+1 202 555 0143'],
])('%s is grouped as %s', (phone, expected) => {
  expect(formatPhone(phone)).toBe(expected);
});

test.each(['', '099 555 014', '+5981', 'ask at the door'])(
  '"%s" is not an international number and stays as it is',
  phone => {
    expect(formatPhone(phone)).toBe(phone);
  },
);
