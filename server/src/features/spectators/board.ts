import {japanDay} from '@hitoase/contract/japanTime';
import type {Language} from '@hitoase/contract/languages';
import * as matches from '@hitoase/contract/matches';
import type {
  TournamentChange,
  TournamentState,
} from '@hitoase/contract/tournamentState';
import {dotted} from '../../../../translations/formats';
import * as scores from '../../../../translations/tournament/scores';
import {tournamentView} from '../../../../translations/tournament/view';

/** What the templates need. Given a change, they send only the rounds that it touches. */
export const boardOf = (
  state: TournamentState,
  language: Language,
  now: Date,
  change?: TournamentChange,
): object => ({
  ...matches,
  ...scores,
  dotted,
  state,
  view: tournamentView(state, language, japanDay(now)),
  changedIds: change?.matches?.map(({id}) => id),
});
