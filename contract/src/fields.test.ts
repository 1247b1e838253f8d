import fc from 'fast-check';
import {instant, text, typedCode, wholeNumber} from './fields';

const issueOf = (schema, value) =>
  schema.safeParse(value).error?.issues[0].message;

describe('a whole number', () => {
  const fee = wholeNumber(0, 100_000);

  test.each([1500, '1500', ' １，５００ ', '¥1,500', '￥１５００', '1500円'])(
    '%p is 1500',
    typed => expect(fee.parse(typed)).toBe(1500),
  );

  test.each([
    ['', 'required'],
    ['　', 'required'],
    [null, 'required'],
    ['1,50', 'notWholeNumber'],
    ['1.500', 'notWholeNumber'],
    ['1e3', 'notWholeNumber'],
    [-1, 'tooSmall:0'],
    ['100,001', 'tooLarge:100000'],
  ])('%p is refused as %s', (typed, issue) =>
    expect(issueOf(fee, typed)).toBe(issue),
  );
});

describe('text', () => {
  const name = text({max: 20});

  test.each([
    [' \u200b　', 'required'],
    ['\u3164\u0007', 'required'],
    ['a'.repeat(21), 'tooLong:20'],
    [`a${'\u0301'.repeat(400)}`, 'tooLong:20'],
    ['a\0', 'forbiddenCharacter'],
  ])('case %# is refused', (typed, issue) =>
    expect(issueOf(name, typed)).toBe(issue),
  );

  test('what a form accepts, the server accepts unchanged', () => {
    fc.assert(
      fc.property(fc.string({unit: 'binary', maxLength: 25}), typed => {
        const {data} = name.safeParse(typed);
        fc.pre(data !== undefined);
        expect(name.parse(data)).toBe(data);
      }),
      {seed: 1},
    );
  });
});

test.each(['10:00:00+09:00', '10:00+09:00', '10:00:00+0900', '01:00Z'])(
  'a time may be written %s',
  time =>
    expect(instant.parse(`2027-03-01T${time}`)).toBe(
      '2027-03-01T01:00:00.000Z',
    ),
);

test.each([
  ['', 'required'],
  ['2027-03-01T10:00', 'invalid'],
])('the time %p is refused as %s', (typed, issue) =>
  expect(issueOf(instant, typed)).toBe(issue),
);

test('a code ignores case, width and gaps', () => {
  expect(typedCode.parse(' ｋ７mq-4x tp')).toBe('K7MQ4XTP');
});
