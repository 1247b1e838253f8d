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
    ['\u00ad\u00ad', 'required'],
    ['\u2062\u180e', 'required'],
    ['\u200d', 'required'],
    ['\u3164\ufe0f\u200d\u{e0100}\u{e0067}\u034f\u115f\u2800', 'required'],
    ['a'.repeat(21), 'tooLong:20'],
    [`a${'\u0301'.repeat(400)}`, 'tooLong:20'],
    ['a\0', 'forbiddenCharacter'],
  ])('case %# is refused', (typed, issue) =>
    expect(issueOf(name, typed)).toBe(issue),
  );

  test.each([
    ['Aki\tRen\u2028Yui\u0085Sho\r\nU', 'Aki Ren Yui Sho U'],
    ['A\u00adk\u200di\ufe0f\u{e0067}', 'Aki'],
    [`x${'\u0301'.repeat(318)}`, `x${'\u0301'.repeat(6)}`],
    [`x${'\u0301\u034f'.repeat(99)}`, `x${'\u0301'.repeat(6)}`],
  ])('case %# is cleaned', (typed, kept) =>
    expect(name.parse(typed)).toBe(kept),
  );

  test.each([
    '👨‍👩‍👧‍👦⛹🏽‍♀️🏳️‍🌈❤️‍🔥🧑🏻‍🤝‍🧑🏿',
    '1️⃣🇯🇵☺︎',
    '🏴\u{e0067}\u{e0062}\u{e0073}\u{e0063}\u{e0074}\u{e007f}',
    '葛\u{e0100}城　辻\u{e0101}神\ufe00',
    'Nguyễn ကျော်',
    'علی\u200cرضا',
    'ශ්\u200dරී',
  ])('%s stays as it is', typed => expect(name.parse(typed)).toBe(typed));

  test('longer text keeps its lines and tabs', () => {
    expect(text({max: 20, multiline: true}).parse('a\tb\r\nc\u2028d')).toBe(
      'a\tb\nc\nd',
    );
  });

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
