import {formatDate} from './formats';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['2027-12-31T14:59:00Z', 'en', 'Fri 31 Dec 23:59'],
  ['2027-12-31T15:00:00Z', 'en', 'Sat 1 Jan 2028 00:00'],
  ['2026-12-31T15:00:00Z', 'ja', '1月1日(金) 00:00'],
  ['2026-12-31T14:59:00Z', 'ja', '2026年12月31日(木) 23:59'],
])('in 2027, %s reads in %s as %s', (moment, language, words) => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-06-01'));
  expect(formatDate(moment, 'dayTime', language)).toBe(words);
});
