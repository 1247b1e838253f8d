import {score, type Match} from '@hitoase/contract/matches';
import {useState} from 'react';
import {hasCode} from '../../services/apiError';
import {
  draftOf,
  setScoreDraft,
  typedScore,
  unsavedScore,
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
  /** Set while the score is level. */
  addShootout?: () => void;
  save: (onSaved: () => void) => void;
  /** What is wrong with a typed number, for `describeIssue`. */
  issue?: string;
  pending: boolean;
  refusal?: string;
}

const numbers = ({home, away}: TypedScore): Array<number | undefined> =>
  [home, away].map(text => score.safeParse(text).data);

/** The score being typed for a match, which is kept until it is saved. */
export function useScoreEntry(match: Match): ScoreEntry {
  const {id, tournamentId} = match;
  const {attempt, pending} = useTournamentWrite('saveScore');
  const [refusal, setRefusal] = useState<string>();
  // The draft goes a moment before the saved match arrives. A second tap then
  // would send 0–0.
  const [sentVersion, setSentVersion] = useState<number>();
  const unsaved = useScoreDrafts(drafts => unsavedScore(drafts, match));
  const draft = unsaved ?? draftOf(match);
  const [home, away] = numbers(draft.score);
  const shootout = home === away ? draft.shootout : null;

  function keep(next?: ScoreDraft): void {
    setScoreDraft(id, next);
    setRefusal(undefined);
  }
  const type: ScoreEntry['type'] = changes => keep({...draft, ...changes});
  const addShootout = (): void => type({shootout: shootout ?? typedScore()});

  async function showRefusal(error: Error): Promise<void> {
    if (hasCode(error, 'decider-needed')) {
      addShootout();
    } else if (hasCode(error, 'match-changed')) {
      // Having been shown the current score, the organiser may save over it.
      await refetchTournament(tournamentId);
      const {matches = []} = cachedTournament(tournamentId) ?? {};
      type({version: (matches.find(now => now.id === id) ?? draft).version});
    }
    setRefusal(error.message);
    setSentVersion(undefined);
  }

  return {
    ...draft,
    shootout,
    type,
    pending: pending || sentVersion === match.version,
    refusal,
    discard: unsaved && (() => keep()),
    addShootout: home === away ? addShootout : undefined,
    issue: [draft.score, shootout ?? {}]
      .flatMap(Object.values)
      .map(text => score.safeParse(text).error?.issues[0]?.message)
      .find(Boolean),
    save: onSaved => {
      setSentVersion(match.version);
      void attempt({
        id,
        version: draft.version,
        homeScore: draft.score.home,
        awayScore: draft.score.away,
        shootout,
      }).then(() => {
        keep();
        onSaved();
      }, showRefusal);
    },
  };
}
