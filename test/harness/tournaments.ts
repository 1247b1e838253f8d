import {teamsOf} from '@hitoase/contract/matches';
import {teamRoutes} from '@hitoase/contract/teams';
import {tournamentRoutes as routes} from '@hitoase/contract/tournaments';
import {daysAhead} from './events';

/**
 * A tournament that the teams in `accepted` and then those in `pending` have
 * entered, followed by the `guests`. `owners` may give a team an owner other than the organiser.
 */
export async function hostTournament(
  organiser,
  {
    accepted = '',
    pending = '',
    guests = '',
    owners = {},
    drawn = false,
    ...form
  } = {},
) {
  const {id, eventId} = await organiser.call(routes.create, {
    name: 'Winter Cup',
    sport: 'futsal',
    format: 'knockout',
    maxTeams: 8,
    startsAt: daysAhead(3, '10:00'),
    venue: 'Komazawa Gymnasium',
    lat: 35.6247,
    lng: 139.6606,
    region: 'tokyo',
    ...form,
  });
  const call = (route, input = {}) =>
    organiser.call(routes[route], {id, ...input});

  /** By team name: its `teamId`, `entryId` and the tournament's `id`. */
  const teams = {};
  for (const name of [...accepted, ...pending]) {
    const owner = owners[name] ?? organiser;
    const team = await owner.call(teamRoutes.create, {name, sport: 'futsal'});
    const entry = await owner.call(routes.enter, {id, teamId: team.id});
    teams[name] = {id, teamId: team.id, entryId: entry.id};
  }
  for (const name of [...accepted].reverse()) {
    await call('decideEntry', {...teams[name], status: 'accepted'});
  }
  if (guests.length > 0) {
    const {entries} = await call('addGuests', {names: [...guests]});
    for (const {teamName, teamId, id: entryId} of entries) {
      teams[teamName] = {id, teamId, entryId};
    }
  }
  if (drawn) {
    await call('draw');
  }

  const matchOf = async (...names) =>
    (await call('read')).matches.findLast(match =>
      names.every(name => teamsOf(match).includes(teams[name].teamId)),
    );

  /** Saves a result such as "A 2-1 B". */
  async function play(line) {
    const [one, ours, theirs, other] = line.split(/[ -]/);
    const match = await matchOf(one, other);
    const [homeScore, awayScore] =
      match.homeTeamId === teams[one].teamId ? [ours, theirs] : [theirs, ours];
    return call('saveScore', {...match, homeScore, awayScore});
  }

  return {id, eventId, teams, call, matchOf, play};
}
