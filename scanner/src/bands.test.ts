import {judge} from './bands';

const none = {Porn: 0, Hentai: 0, Sexy: 0, Drawing: 0, Neutral: 0};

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
  expect(judge({...none, ...scores}, {width: 4, height: 3})).toBe(verdict);
});

test.each([
  [738, 1600, 'approve'],
  [1500, 500, 'approve'],
  [1600, 500, 'unsure'],
  [100, 1600, 'unsure'],
])('a neutral picture of %i by %i is %s', (width, height, verdict) => {
  expect(judge({...none, Neutral: 1}, {width, height})).toBe(verdict);
});
