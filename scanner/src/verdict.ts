import type {Area, Finding, Scan} from '../../server/src/platform/imageScanner';
import type {WordCheck} from '../../server/src/platform/words/wordCheck';
import {
  MODEL,
  type Examination,
  type Passage,
  type Scores,
} from './examination';
import type {Box} from './picture';

// Nearly certain, because a harmless sumo photo has scored 0.97.
const REJECT_EXPLICIT = 0.99;
const UNSURE_EXPLICIT = 0.3;
const UNSURE_SUGGESTIVE = 0.5;
/** A part was resized and compressed once more, which can take a third off its scores. */
const PART_THRESHOLD_FACTOR = 2 / 3;

const explicit = ({Porn, Hentai}: Scores): number => Porn + Hentai;

const isDoubtful = (scores: Scores, bar: number): boolean =>
  explicit(scores) >= UNSURE_EXPLICIT * bar ||
  explicit(scores) + scores.Sexy >= UNSURE_SUGGESTIVE * bar;

const areaOf = (box: Box, {width, height}: Box): Area => ({
  left: box.left / width,
  top: box.top / height,
  width: box.width / width,
  height: box.height / height,
});

const allReadings = ({readings}: Passage): string => readings.join('。');

/** The surest readings run together first, since a phrase may go over several lines. */
const textOf = (passages: Passage[]): string =>
  [
    passages.map(({readings}) => readings[0]).join('\n'),
    ...passages.map(allReadings),
  ].join('。');

/** Drops passages from both ends for as long as the rest still passes the test. */
function trimWhile(
  passages: Passage[],
  passes: (rest: Passage[]) => boolean,
): Passage[] {
  let rest = passages;
  // The steps halve, because each test has to read all the remaining text.
  for (let step = rest.length; step >= 1; step = Math.floor(step / 2)) {
    while (passes(rest.slice(step))) {
      rest = rest.slice(step);
    }
    while (passes(rest.slice(0, -step))) {
      rest = rest.slice(0, -step);
    }
  }
  return rest;
}

function findListed(
  {whole, lines, codes}: Examination,
  {findRead}: WordCheck,
): Finding[] {
  const passages = [...lines, ...codes];
  const anywhere = findRead(textOf(passages));
  if (!anywhere) {
    return [];
  }
  const located = passages.flatMap(passage => {
    const listed = findRead(allReadings(passage));
    return listed ? {...listed, area: areaOf(passage.box, whole.box)} : [];
  });
  if (located.length > 0) {
    return located;
  }
  // No one line holds the phrase, so the lines where it starts and ends are marked.
  return trimWhile(
    passages,
    rest => findRead(textOf(rest))?.match === anywhere.match,
  )
    .filter((_, index, {length}) => index === 0 || index === length - 1)
    .map(({box}) => ({...anywhere, area: areaOf(box, whole.box)}));
}

export function judge(examination: Examination, wordCheck: WordCheck): Scan {
  const {whole, parts, fullyRead} = examination;
  const doubted = [whole, ...parts].filter(view =>
    isDoubtful(view.scores, view === whole ? 1 : PART_THRESHOLD_FACTOR),
  );
  const findings: Finding[] = [
    ...doubted.map((view): Finding =>
      view === whole
        ? {cause: 'sexual'}
        : {cause: 'sexual', area: areaOf(view.box, whole.box)},
    ),
    ...findListed(examination, wordCheck),
  ];
  if (!fullyRead) {
    findings.push({cause: 'unread'});
  }
  // Only the whole can reject: a harmless quarter of a photo has scored 0.99.
  const isCertain = explicit(whole.scores) >= REJECT_EXPLICIT;
  return {
    verdict: isCertain ? 'reject' : findings.length > 0 ? 'unsure' : 'approve',
    model: `nsfwjs ${MODEL}`,
    scores: (doubted[0] ?? whole).scores,
    findings,
  };
}
