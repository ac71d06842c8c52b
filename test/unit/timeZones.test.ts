import { formatTime } from '../../src/utils/time';
import { getDeviceTimeZone, resolveTimeZone } from '../../src/utils/timeZones';

const { DateTimeFormat } = Intl;

/** Makes `Intl` behave as on a phone in `deviceTimeZone` that does not list `unknownTimeZone`. */
function mockPhoneIntl(deviceTimeZone: string, unknownTimeZone?: string) {
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locales, options) => {
    const timeZone = options?.timeZone ?? deviceTimeZone;
    if (timeZone === unknownTimeZone) {
      throw new RangeError('Incorrect timeZone information provided');
    }
    return new DateTimeFormat(locales, { ...options, timeZone });
  });
}

afterEach(() => jest.restoreAllMocks());

test('a time in Kolkata is written on a phone that lists only Calcutta', () => {
  mockPhoneIntl('Europe/London', 'Asia/Kolkata');

  expect(formatTime('2027-01-10T18:40:00Z', 'Asia/Kolkata')).toBe('00:10');
});

test('a time zone that the phone does not list resolves to the phone’s own', () => {
  mockPhoneIntl('America/Denver', 'America/Ciudad_Juarez');

  expect(resolveTimeZone('America/Ciudad_Juarez')).toBe('America/Denver');
});

test('a phone in Calcutta reports the current name of its time zone', () => {
  mockPhoneIntl('Asia/Calcutta');

  expect(getDeviceTimeZone()).toBe('Asia/Kolkata');
});
