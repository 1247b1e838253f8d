import {mostSets} from '@hitoase/contract/competition/results';
import type {Plan} from '@hitoase/contract/competition/rules';
import {setsOf} from '@hitoase/contract/liveScores';
import {teamsOf, type Match, type Score} from '@hitoase/contract/matches';
import random from 'lodash/random';
import {
  addScoreboard,
  isUnsent,
  ZERO_SCORE,
  useScoreboards,
  type Scoreboard,
} from '../../store/scoreboards';

interface Scoring {
  /** Set while this phone is the one scoring the match. */
  scoreboard?: Scoreboard;
  /** What this phone counted but could not send, because another has the match. */
  refusedSets?: Score[];
  /** Starts scoring, or takes over. Without `sets`, it goes on from the score in play. */
  start: (sets?: Score[]) => void;
}

export function useScoreboard({rules}: Plan, match: Match): Scoring {
  const {id, tournamentId, version, live} = match;
  const own = useScoreboards(({[id]: scoreboard}) =>
    scoreboard?.version === version ? scoreboard : undefined,
  );
  const isOvertaken =
    own && live && live.scoreboardId !== own.id && live.tick >= own.tick;
  const scoreboard = isOvertaken || own?.displaced ? undefined : own;

  return {
    scoreboard,
    refusedSets: own && !scoreboard && isUnsent(own) ? own.sets : undefined,
    start: (sets = live ? setsOf(live) : [ZERO_SCORE]) =>
      addScoreboard({
        id: random(1, 999_999_999),
        replaces: live?.scoreboardId ?? null,
        tournamentId,
        matchId: id,
        version,
        teamIds: teamsOf(match),
        inSets: mostSets(rules.scoring) > 0,
        sets,
        earlier: [],
        tick: (live?.tick ?? 0) + 1,
        sentTick: 0,
        endsSwapped: own?.endsSwapped ?? false,
        displaced: false,
      }),
  };
}
