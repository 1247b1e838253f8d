/** @jsxRuntime automatic */
/** @jsxImportSource preact */
// Drawn in percentages, so the lines stretch to a phone, a TV or paper while the text keeps its size.
import {hasWon} from '@hitoase/contract/matches';
import partition from 'lodash/partition';
import round from 'lodash/round';
import type {VNode} from 'preact';
import {
  bracketLines,
  type Joint,
  type Leaf,
} from '../../../../../translations/tournament/bracketLines';
import type {Schedule} from '../../../../../translations/tournament/schedules';
import {sideScore} from '../../../../../translations/tournament/scores';
import {useBoard} from './board';
import {Entrant} from './Entrant';
import {liveSlot} from './MatchCard';

type Point = Pick<Joint, 'x' | 'y'>;

/** With more, a score would touch the next match's, so it goes at the end of its line. */
const ROOMY_NAMES_MAX = 12;

const percent = (share: number): string => `${round(share * 100, 2)}%`;
const at = ({x, y}: Point): object => ({x: percent(x), y: percent(y)});

const Line = ({from, to}: {from: Point; to: Point}): VNode => (
  <line
    x1={percent(from.x)}
    y1={percent(from.y)}
    x2={percent(to.x)}
    y2={percent(to.y)}
  />
);

/** One match: each side's line with its score, and between them its time. */
function Meeting({joint, crowded}: {joint: Joint; crowded: boolean}): VNode {
  const {t, inPlay, shortTime} = useBoard();
  const {match, arms} = joint;
  const playing = inPlay.includes(match);
  const [fromLeft, fromRight] = partition(arms, ({from}) => from.x < joint.x);
  const headOn = fromLeft.length === fromRight.length;
  const beyond = crowded && !headOn;
  const beside = (isLeft: boolean): object => ({
    dx: isLeft ? '-.35em' : '.35em',
    'text-anchor': isLeft ? 'end' : 'start',
  });
  const note = playing
    ? t('fixtures.inPlay')
    : match.outcome
      ? match.winnerTeamId &&
        match.outcome !== 'played' &&
        t('fixtures.walkoverShort')
      : shortTime(match.startsAt);

  return (
    <g class={playing ? 'playing' : undefined}>
      {arms.map(({side, from}) => {
        const corner = {x: joint.x, y: from.y};
        return (
          <g class={hasWon(match, side) ? 'won' : undefined}>
            <Line from={from} to={corner} />
            <Line from={corner} to={joint} />
            <text
              {...at(corner)}
              {...beside(beyond ? from.x > joint.x : from.x < joint.x)}
              {...(playing && liveSlot(match, side))}
              dy={
                beyond
                  ? '.35em'
                  : side === 'home' && !headOn
                    ? '-.35em'
                    : '1.1em'
              }>
              {sideScore(match, side).replace(' ', '')}
            </text>
          </g>
        );
      })}
      <text
        class="note"
        {...at(joint)}
        {...(headOn
          ? {dy: '3em', 'text-anchor': 'middle'}
          : {dy: '.35em', ...beside(fromLeft.length > 0)})}>
        {note}
      </text>
    </g>
  );
}

interface Props {
  schedule: Schedule;
  /** The width to which names are shortened. */
  width: number;
  /** Its halves face each other, with the final between them. */
  folded?: boolean;
}

export function LineBracket({schedule, width, folded}: Props): VNode | null {
  const {state, view, t} = useBoard();
  const {leaves, joints} = bracketLines(schedule);
  const final = joints.at(-1);
  if (!final) {
    return null;
  }

  const topOf = (point: Point): number => {
    const arm = joints.find(({x, y}) => x === point.x && y === point.y)
      ?.arms[0];
    return arm ? topOf(arm.from) : point.y;
  };
  const fold =
    folded && final.arms[1] ? topOf(final.arms[1].from) : leaves.length;
  const columns = folded ? final.x * 2 : final.x + 0.45;
  const place = ({x, y}: Point): Point =>
    y < fold
      ? {x: x / columns, y: (y + 0.5) / fold}
      : {x: 1 - x / columns, y: (y - fold + 0.5) / (leaves.length - fold)};
  const summit = folded ? {x: 0.5, y: 0.5} : place(final);
  const cup = folded ? {x: 0.5, y: 0.28} : {x: 1, y: summit.y};

  const isForTitle =
    final.match.stage === Math.min(state.rules.playoffs.length, 1);

  const names = (some: Leaf[]): VNode => (
    <div class="names">
      {some.map(({match, side}) => (
        <Entrant teamId={match[`${side}TeamId`]}>
          {view.side(match, side, width)}
        </Entrant>
      ))}
    </div>
  );
  const roundTitles = schedule.rounds.map(({shortTitle}, index) => (
    <text
      class="note"
      {...at({x: (index + 1) / columns, y: 0})}
      dy="-.7em"
      text-anchor="end">
      {shortTitle}
    </text>
  ));

  return (
    <div class={folded ? 'lines folded' : 'lines'}>
      {names(leaves.slice(0, fold))}
      <div class="drawing">
        <svg aria-hidden="true">
          {!folded && roundTitles}
          {joints.map(joint => (
            <Meeting
              crowded={leaves.length > ROOMY_NAMES_MAX}
              joint={{
                ...(joint === final ? summit : place(joint)),
                match: joint.match,
                arms: joint.arms.map(arm => ({...arm, from: place(arm.from)})),
              }}
            />
          ))}
          <g class={final.match.winnerTeamId ? 'won' : undefined}>
            <Line from={summit} to={cup} />
          </g>
          <circle cx={percent(cup.x)} cy={percent(cup.y)} r="1.1em" />
          <text class="cup" {...at(cup)} dy=".35em" text-anchor="middle">
            {t(isForTitle ? 'spectators.cup' : 'spectators.lesserCup')}
          </text>
        </svg>
      </div>
      {folded && names(leaves.slice(fold))}
    </div>
  );
}
