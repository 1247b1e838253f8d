import {japanDay} from '@hitoase/contract/japanTime';
import {teamsOf, type Match} from '@hitoase/contract/matches';
import {
  entrantsOf,
  type TournamentState,
} from '@hitoase/contract/tournamentState';
import countBy from 'lodash/countBy';
import difference from 'lodash/difference';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import {bookingsOf, overlap} from './clashes';

/**
 * Names a resting entrant as each league match's referee (相互審判). One that can
 * still do it keeps the duty. A new one is whoever plays that day and has had
 * the fewest, from the same group if possible.
 */
export function withReferees(state: TournamentState): TournamentState {
  const entrants = entrantsOf(state).flatMap(({teamId, withdrawn}) =>
    withdrawn ? [] : teamId,
  );
  const groupOf = new Map(
    state.standings.map(row => [row.teamId, `${row.stage} ${row.group}`]),
  );
  const held = state.matches.filter(
    ({outcome}) => !outcome || outcome === 'played',
  );
  const referees = new Map<Match, string | null>(
    held.map(match => [match, match.refereeTeamId]),
  );
  const duties = countBy([...referees.values()]);
  const count = (teamId: string | null | undefined, by: number): unknown =>
    teamId && (duties[teamId] = (duties[teamId] ?? 0) + by);
  const days = groupBy(sortBy(bookingsOf(held), 'start'), ({start}) =>
    japanDay(start),
  );

  for (const day of Object.values(days)) {
    const present = new Set(day.flatMap(({match}) => teamsOf(match)));
    const toPlay = day.filter(({match}) => !match.outcome);
    for (const booking of toPlay) {
      const {match} = booking;
      count(referees.get(match), -1);
      referees.delete(match);
      const busy = toPlay
        .filter(other => overlap(state, booking, other))
        .flatMap(other => [
          ...teamsOf(other.match),
          referees.get(other.match) ?? '',
        ]);
      const [referee] = sortBy(
        difference(entrants, busy),
        teamId => teamId !== match.refereeTeamId,
        teamId => !present.has(teamId),
        teamId => duties[teamId] ?? 0,
        teamId => groupOf.get(teamId) !== `${match.stage} ${match.group}`,
      );
      if (referee && match.group !== null && teamsOf(match).length === 2) {
        referees.set(match, referee);
        count(referee, 1);
      }
    }
  }
  return {
    ...state,
    matches: state.matches.map(match => ({
      ...match,
      refereeTeamId: referees.get(match) ?? null,
    })),
  };
}
