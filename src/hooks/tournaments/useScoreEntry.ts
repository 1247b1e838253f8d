import {score, type Match} from '@hitoase/contract/matches';
import {useState} from 'react';
import {hasCode} from '../../services/apiError';
import {
  setScoreDraft,
  useScoreDrafts,
  type ScoreDraft,
  type TypedScore,
} from '../../store/scoreDrafts';
import {cachedTournament, refetchTournament} from './tournamentCache';
import {useTournamentWrite} from './useTournamentWrite';

interface ScoreEntry extends ScoreDraft {
  type: (changes: Partial<ScoreDraft>) => void;
  /** Set while something typed is unsaved. */
  discard?: () => void;
  save: (onSaved: () => void) => void;
  valid: boolean;
  pending: boolean;
  refusal?: string;
}

const typed = (home?: number | null, away?: number | null): TypedScore => ({
  home: String(home ?? 0),
  away: String(away ?? 0),
});

const numbers = ({home, away}: TypedScore): Array<number | undefined> =>
  [home, away].map(text => score.safeParse(text).data);

/** The score being typed for a match, which is kept until it is saved. */
export function useScoreEntry(match: Match): ScoreEntry {
  const {id, tournamentId} = match;
  const {attempt, pending} = useTournamentWrite('saveScore');
  const [refusal, setRefusal] = useState<string>();
  const unsaved = useScoreDrafts(drafts => drafts[id]);
  const draft = unsaved ?? {
    version: match.version,
    score: typed(match.homeScore, match.awayScore),
    shootout: match.shootout && typed(match.shootout.home, match.shootout.away),
  };
  const [home, away] = numbers(draft.score);
  const shootout = home === away ? draft.shootout : null;

  function keep(next?: ScoreDraft): void {
    setScoreDraft(id, next);
    setRefusal(undefined);
  }
  const type: ScoreEntry['type'] = changes => keep({...draft, ...changes});

  async function showRefusal(error: Error): Promise<void> {
    if (hasCode(error, 'decider-needed')) {
      type({shootout: shootout ?? typed()});
    } else if (hasCode(error, 'match-changed')) {
      // Having been shown the current score, the organiser may save over it.
      await refetchTournament(tournamentId);
      const {matches = []} = cachedTournament(tournamentId) ?? {};
      type({version: (matches.find(now => now.id === id) ?? draft).version});
    }
    setRefusal(error.message);
  }

  return {
    ...draft,
    shootout,
    type,
    pending,
    refusal,
    discard: unsaved && (() => keep()),
    valid: ![home, away, ...numbers(shootout ?? typed())].includes(undefined),
    save: onSaved =>
      void attempt({
        id,
        version: draft.version,
        homeScore: draft.score.home,
        awayScore: draft.score.away,
        shootout,
      }).then(() => {
        keep();
        onSaved();
      }, showRefusal),
  };
}
