import {createWordCheck} from '../../server/src/platform/words/wordCheck';
import {judge} from './verdict';

const wordCheck = createWordCheck();
const none = {Porn: 0, Hentai: 0, Sexy: 0, Drawing: 0, Neutral: 0};
const quarter = {left: 200, top: 0, width: 200, height: 150};
const area = {left: 0.5, top: 0, width: 0.5, height: 0.5};

const view = (scores, box = {left: 0, top: 0, width: 400, height: 300}) => ({
  box,
  scores: {...none, ...scores},
});
const line = (...readings) => ({box: quarter, readings});
const judged = seen =>
  judge(
    {
      whole: view({Neutral: 1}),
      parts: [],
      codes: [],
      lines: [],
      fullyRead: true,
      ...seen,
    },
    wordCheck,
  );

test.each([
  [{Neutral: 1}, 'approve'],
  [{Drawing: 1}, 'approve'],
  [{Porn: 0.29, Sexy: 0.2}, 'approve'],
  [{Sexy: 0.49}, 'approve'],
  [{Porn: 0.3}, 'unsure'],
  [{Porn: 0.15, Hentai: 0.15}, 'unsure'],
  [{Sexy: 0.5}, 'unsure'],
  [{Hentai: 0.25, Sexy: 0.25}, 'unsure'],
  [{Sexy: 1}, 'unsure'],
  [{Porn: 0.97, Sexy: 0.03}, 'unsure'],
  [{Porn: 0.99}, 'reject'],
  [{Porn: 0.5, Hentai: 0.495}, 'reject'],
])('%j is %s', (scores, verdict) => {
  expect(judged({whole: view(scores)}).verdict).toBe(verdict);
});

test('a part flags, but never rejects', () => {
  expect(judged({parts: [view({Porn: 1}, quarter)]})).toMatchObject({
    verdict: 'unsure',
    scores: {Porn: 1},
    findings: [{cause: 'sexual', area}],
  });
});

test('a listed word in any reading flags, and no other text is kept', () => {
  const scan = judged({lines: [line('山田は死わ', '山田は死ね')]});

  expect(scan.verdict).toBe('unsure');
  expect(scan.findings).toEqual([{cause: 'word', match: '死ね', area}]);
  expect(JSON.stringify(scan)).not.toContain('山田');
});

test.each([
  ['急募/闇バ/イト', '闇バイト', [1, 2]],
  [
    '急募/週末/だれでも高収入/DMで/即日払いOK/駅近/私服',
    '高収入 即日払い',
    [2, 4],
  ],
])('a phrase is found and marked across the lines %s', (text, match, rows) => {
  const lines = text
    .split('/')
    .map((words, row) => ({box: {...quarter, top: row}, readings: [words]}));

  expect(judged({lines}).findings).toEqual(
    rows.map(row => ({cause: 'word', match, area: {...area, top: row / 300}})),
  );
});

test('text that was not read to its end is never approved', () => {
  expect(judged({fullyRead: false})).toMatchObject({
    verdict: 'unsure',
    findings: [{cause: 'unread'}],
  });
});
