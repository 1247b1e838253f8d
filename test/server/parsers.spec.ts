import {mock} from 'node:test';
import {eventRoutes} from '@hitoase/contract/events';
import {text} from '@hitoase/contract/fields';
import fc from 'fast-check';
import {awkwardPieces, contractParsers} from '../../dev/contractParsers';
import {splitAtLinks} from '../../src/utils/webLinks';
import {expect, test} from '../harness/serverTest';

const awkwardText = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...awkwardPieces),
    fc.string({unit: 'binary', maxLength: 1}),
  ),
});

const forAnyText = (numRuns, check) =>
  fc.assert(fc.property(awkwardText, check), {seed: 1, numRuns});

test('no text makes a parser throw', () => {
  expect(contractParsers.map(({name}) => name)).toContain(
    'chat.chatCommands.send.input',
  );
  forAnyText(150, typed => contractParsers.forEach(({parse}) => parse(typed)));
});

test('the link finder loses no text', () =>
  forAnyText(1000, typed => splitAtLinks(typed).join('') === typed));

test('cleaning text a second time changes nothing', () => {
  const schema = text({min: 0, max: 200}).catch('');
  forAnyText(1000, typed => {
    const once = schema.parse(typed);
    return schema.parse(once) === once;
  });
});

test('no parser normalises a long run of marks', () => {
  const normalize = mock.method(String.prototype, 'normalize');
  for (const pairs of [2000, 4500, 15_000, 60_000]) {
    const typed = `a${'\u0301\u0316'.repeat(pairs)}`;
    contractParsers.forEach(({parse}) => parse(typed));
  }
  const lengths = normalize.mock.calls.map(call => call.this.length);
  normalize.mock.restore();

  expect(Math.max(...lengths)).toBe(7);
});

test('a huge list is one fault, not one for each item', () => {
  const {error} = eventRoutes.edit.input.safeParse({
    id: crypto.randomUUID(),
    photoIds: Array(100_000).fill(0),
  });

  expect(error.issues).toMatchObject([{message: 'tooManyItems:100'}]);
});
