import {hasTable} from '@hitoase/contract/competition/formats';
import {
  allowsAnotherSet,
  canBeLevel,
  leaderOf,
  mostSets,
  scoreProblem,
  setsWon,
} from '@hitoase/contract/competition/results';
import {setsOf} from '@hitoase/contract/liveScores';
import {score, type Match, type Score} from '@hitoase/contract/matches';
import type {Tournament} from '@hitoase/contract/tournamentState';
import dropRightWhile from 'lodash/dropRightWhile';
import mapValues from 'lodash/mapValues';
import {useState} from 'react';
import {ApiError, hasCode} from '../../services/apiError';
import {setScoreboard} from '../../store/scoreboards';
import {
  draftOf,
  setScoreDraft,
  typedCount,
  typedScore,
  unsavedScore,
  useScoreDrafts,
  type ScoreDraft,
  type TypedScore,
} from '../../store/scoreDrafts';
import {cachedMatch, refetchTournament} from './tournamentCache';
import {useScoreboard} from './useScoreboard';
import {useTournamentWrite} from './useTournamentWrite';

export interface ScoreEntry extends ScoreDraft {
  /** The sets to show: those typed, and a blank one while another can follow. */
  setRows: TypedScore[];
  /** What is typed so far, for a scoreboard to go on from. */
  figures?: Score[];
  /** A level score in this match would need a decider. */
  takesDecider: boolean;
  isLevel: boolean;
  type: (changes: Partial<ScoreDraft>) => void;
  addShootout: () => void;
  /** Set while something typed is unsaved. */
  discard?: () => void;
  save: (onSaved: () => void) => void;
  /** What is wrong with a typed number, for `describeIssue`. */
  issue?: string;
  pending: boolean;
  refusal?: string;
  /** The number of the set that the refusal is about. */
  refusedSet?: number;
}

const BLANK_SET = {home: '', away: ''};
const isBlank = ({home, away}: TypedScore): boolean => !(home + away).trim();

const numbers = (typed: TypedScore): Score =>
  mapValues(typed, text => score.safeParse(text).data ?? 0);

/** The score being typed for a match, which is kept until it is saved. */
export function useScoreEntry(plan: Tournament, match: Match): ScoreEntry {
  const {id, tournamentId} = match;
  const {scoring} = plan.rules;
  const {attempt, pending} = useTournamentWrite('saveScore');
  const [refusal, setRefusal] = useState<Error>();
  const [triedToSave, setTriedToSave] = useState(false);
  // The draft goes a moment before the saved match arrives. A second tap then
  // would send 0–0.
  const [sentVersion, setSentVersion] = useState<number>();
  const unsaved = useScoreDrafts(drafts => unsavedScore(drafts, match));
  const inSets = mostSets(scoring) > 0;
  const {scoreboard} = useScoreboard(plan, match);
  const counted = scoreboard?.sets ?? (match.live && setsOf(match.live));
  const draft = unsaved ?? {
    ...draftOf(match),
    ...(counted && typedCount(counted, inSets)),
  };

  const sets = draft.sets ?? [];
  const goesOn = allowsAnotherSet(scoring, sets.map(numbers));
  const total = inSets ? setsWon(sets.map(numbers)) : numbers(draft.score);
  const isLevel = !leaderOf(total) && !goesOn;
  const shootout = isLevel ? draft.shootout : null;
  const decider = isLevel ? draft.decider : undefined;
  const typedSets = inSets ? sets : [draft.score];
  const issues = [...typedSets, shootout ?? {}]
    .flatMap(Object.values)
    .flatMap(text => score.safeParse(text).error?.issues[0]?.message ?? []);

  function keep(next?: ScoreDraft): void {
    setScoreDraft(id, next);
    setRefusal(undefined);
    setTriedToSave(false);
  }

  const type: ScoreEntry['type'] = ({sets: typed = draft.sets, ...changes}) =>
    keep({...draft, ...changes, sets: typed && dropRightWhile(typed, isBlank)});

  const addShootout = (): void =>
    type({
      decider: undefined,
      shootout: shootout ?? typedScore({home: 0, away: 0}),
    });

  async function showRefusal(error: Error): Promise<void> {
    if (hasCode(error, 'decider-needed') && !decider) {
      addShootout();
    } else if (hasCode(error, 'match-changed')) {
      // Having been shown the current score, the organiser may save over it.
      await refetchTournament(tournamentId);
      type({version: (cachedMatch(tournamentId, id) ?? draft).version});
    }
    setRefusal(error);
    setSentVersion(undefined);
  }

  function send(onSaved: () => void): void {
    setSentVersion(match.version);
    void attempt({
      id,
      version: draft.version,
      ...(inSets
        ? {sets}
        : {homeScore: draft.score.home, awayScore: draft.score.away}),
      shootout,
      decider: decider?.winner && {...decider, winner: decider.winner},
    }).then(() => {
      keep();
      setScoreboard(id);
      onSaved();
    }, showRefusal);
  }

  return {
    ...draft,
    shootout,
    decider,
    isLevel,
    setRows: goesOn ? [...sets, BLANK_SET] : sets,
    figures: typedSets.length > 0 ? typedSets.map(numbers) : undefined,
    takesDecider: !hasTable(plan, match.stage) && canBeLevel(scoring),
    type,
    addShootout,
    pending: pending || sentVersion === match.version,
    refusal: refusal?.message,
    refusedSet:
      refusal instanceof ApiError && refusal.fields.sets
        ? Number(
            scoreProblem(plan, match.stage, {sets: sets.map(numbers)})?.words
              ?.number,
          )
        : undefined,
    discard: unsaved && (() => keep()),
    // An empty box isn't an error while the user is still typing.
    issue: issues.find(issue => triedToSave || issue !== 'required'),
    save(onSaved) {
      setTriedToSave(true);
      // Sending a walkover's figures again would turn it into a played match.
      if (match.status === 'done' && !unsaved) {
        onSaved();
      } else if (issues.length === 0) {
        send(onSaved);
      }
    },
  };
}
