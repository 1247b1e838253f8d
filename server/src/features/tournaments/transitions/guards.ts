import type {Match} from '@hitoase/contract/matches';
import type {Problem} from '@hitoase/contract/tournamentRefusals';
import type {TournamentState} from '@hitoase/contract/tournamentState';
import {Refusal} from '../../../platform/refusal';

export function assertNoProblem(problem: Problem | undefined): void {
  if (problem) {
    throw new Refusal(problem.code, problem);
  }
}

export function assertTakingEntries({status}: TournamentState): void {
  if (status !== 'entry') {
    throw new Refusal('entries-locked');
  }
}

export function assertRunning({status}: TournamentState): void {
  if (status !== 'running') {
    throw new Refusal('not-running');
  }
}

/** Refuses if any of these matches has a result, which the change would invalidate. */
export function assertNoResult(matches: Match[]): void {
  const done = matches.find(({enteredAt}) => enteredAt);
  if (done) {
    throw new Refusal('next-match-done', {
      words: {number: Number(done.number)},
    });
  }
}
