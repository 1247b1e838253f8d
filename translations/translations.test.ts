import {en} from './en';
import {ja} from './ja';
import {describeIssue, translator} from './translator';

const keysOf = (messages, prefix = '') =>
  Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? prefix + key
      : keysOf(value, `${prefix}${key}.`),
  );

const allKeys = areas => areas.flatMap(area => keysOf(area)).sort();

test('Japanese has every message, less the singulars it has no use for', () => {
  expect(allKeys(ja)).toEqual(allKeys(en).filter(key => !key.endsWith('_one')));
});

test('no two areas define the same message', () => {
  expect(allKeys(en)).toEqual([...new Set(allKeys(en))]);
});

test('a limit has its thousands marked', () => {
  expect(describeIssue(translator.t, 'tooLarge:100000')).toBe(
    'Enter 100,000 or less.',
  );
});
