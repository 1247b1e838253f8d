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
const PART_BAR = 2 / 3;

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

function findListed(
  {whole, lines, codes}: Examination,
  {findRead}: WordCheck,
): Finding[] {
  const passages = [...lines, ...codes];
  // A phrase may run over several lines.
  const prose = lines.map(({readings}) => readings[0]).join('\n');
  const anywhere = findRead([prose, ...passages.map(allReadings)].join('。'));
  if (!anywhere) {
    return [];
  }
  const located = passages.flatMap(passage => {
    const listed = findRead(allReadings(passage));
    return listed ? {...listed, area: areaOf(passage.box, whole.box)} : [];
  });
  return located.length > 0 ? located : [anywhere];
}

export function judge(examination: Examination, wordCheck: WordCheck): Scan {
  const {whole, parts, fullyRead} = examination;
  const doubted = [whole, ...parts].filter(view =>
    isDoubtful(view.scores, view === whole ? 1 : PART_BAR),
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
