import {
  allowsAnotherSet,
  leaderOf,
  mostSets,
  setsToWin,
  setsWon,
} from '@hitoase/contract/competition/results';
import {termsOf} from '@hitoase/contract/competition/sportRules';
import {setsOf} from '@hitoase/contract/liveScores';
import {sides, type Match, type Side} from '@hitoase/contract/matches';
import type {Tournament} from '@hitoase/contract/tournamentState';
import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useScoreboard} from '../../../hooks/tournaments/useScoreboard';
import {isUnsent, ZERO_SCORE} from '../../../store/scoreboards';
import {DeliveryStatus} from './DeliveryStatus';
import {FinishButton, StepButtons} from './buttons';
import {ScorePad} from './ScorePad';
import {SetChips} from './SetChips';
import {TakeOver} from './TakeOver';

/** Each side's name comes with the match. */
interface Props extends Record<Side, string> {
  tournament: Tournament;
  match: Match;
  onFinish: () => void;
}

/** The part of the scoreboard that a tap redraws. */
export function Counter({
  tournament,
  match,
  onFinish,
  ...names
}: Props): ReactNode {
  const {id, live} = match;
  const {scoring} = tournament.rules;
  const {scoreboard, refusedSets, start} = useScoreboard(tournament, match);
  const sets = scoreboard?.sets ?? (live ? setsOf(live) : [ZERO_SCORE]);
  const points = sets.at(-1) ?? ZERO_SCORE;
  const earlier = sets.slice(0, -1);
  const setTerm = mostSets(scoring) > 1 ? termsOf(tournament).set : undefined;

  return (
    <>
      {setTerm && <SetChips earlier={earlier} setTerm={setTerm} />}
      <View
        className={clsx(
          'min-h-52 grow gap-3',
          scoreboard?.endsSwapped ? 'flex-row-reverse' : 'flex-row',
        )}>
        {sides.map(side => (
          <ScorePad
            key={side}
            matchId={id}
            side={side}
            team={names[side]}
            points={points[side]}
            setsWon={setsWon(earlier)[side]}
            setsToWin={setTerm ? setsToWin(scoring) : 0}
            disabled={!scoreboard}
          />
        ))}
      </View>
      {scoreboard ? (
        <>
          <StepButtons
            matchId={id}
            setTerm={setTerm}
            canUndo={scoreboard.earlier.length > 0}
            canEndSet={
              Boolean(leaderOf(points)) && allowsAnotherSet(scoring, sets)
            }
          />
          <DeliveryStatus unsent={isUnsent(scoreboard)} />
          <FinishButton matchId={id} onFinish={onFinish} />
        </>
      ) : (
        <TakeOver live={live} refusedSets={refusedSets} onStart={start} />
      )}
    </>
  );
}
