import {
  atJapanTime,
  japanDay,
  shiftDay,
  type Moment,
} from '@hitoase/contract/japanTime';
import {teamsOf, upcomingMatches} from '@hitoase/contract/matches';
import {
  tournamentRoutes as routes,
  type TournamentFields,
} from '@hitoase/contract/tournaments';
import {addHours, differenceInHours, roundToNearestMinutes} from 'date-fns';
import type {Actor} from '../apiClient';
import type {MovableClock} from '../server/movableClock';
import type {People} from './people';
import type {SeededTeam} from './teams';

interface Plan extends Omit<TournamentFields, 'region'> {
  organiser: Actor;
  /** The first of the entrants are accepted, and the rest wait. */
  entrants: SeededTeam[];
  accepted: number;
}

export const komazawa = {
  venue: 'Komazawa Gymnasium',
  lat: 35.6247,
  lng: 139.6606,
};
const yoyogi = {venue: 'Yoyogi Park courts', lat: 35.6675, lng: 139.6963};
export const sumida = {venue: '墨田区総合体育館', lat: 35.6996, lng: 139.8172};

export async function host({
  organiser,
  entrants,
  accepted,
  ...fields
}: Plan): Promise<string> {
  const {id} = await organiser.call(routes.create, {
    ...fields,
    region: 'tokyo',
  });
  for (const [index, team] of entrants.entries()) {
    const entry = await team.owner.call(routes.enter, {id, teamId: team.id});
    if (index < accepted) {
      await organiser.call(routes.decideEntry, {
        id,
        entryId: entry.id,
        status: 'accepted',
      });
    }
  }
  return id;
}

export const hoursAfter = (moment: Moment, hours: number): string =>
  addHours(moment, hours).toISOString();

const morningIn = (days: number): string =>
  atJapanTime(shiftDay(japanDay(Date.now()), days), '10:00').toISOString();

/** Play began two hours ago, or else last evening, to go on in the morning. */
export function playingHours(): {startsAt: string; resumesAt: string} {
  const now = roundToNearestMinutes(Date.now(), {nearestTo: 30});
  const hour = differenceInHours(now, atJapanTime(japanDay(Date.now())));
  if (hour >= 10 && hour < 20) {
    return {startsAt: hoursAfter(now, -2), resumesAt: hoursAfter(now, 0.5)};
  }
  const resumesAt = morningIn(hour < 10 ? 0 : 1);
  return {startsAt: hoursAfter(resumesAt, -16), resumesAt};
}

/** Draws, plays the first matches and times the rest. */
export async function startTournament(
  organiser: Actor,
  id: string,
  resumesAt: string,
  scores: string,
): Promise<void> {
  await organiser.call(routes.draw, {id});
  await organiser.call(routes.openSpectatorLink, {id});
  for (const score of scores.split(' ')) {
    const sets = score.split(',').map(set => {
      const [home = '', away = ''] = set.split('-');
      return {home, away};
    });
    const result = sets[1]
      ? {sets}
      : {homeScore: sets[0]?.home, awayScore: sets[0]?.away};
    const {matches} = await organiser.call(routes.read, {id});
    const match = upcomingMatches(matches).find(next => teamsOf(next)[1]);
    if (match) {
      await organiser.call(routes.saveScore, {...match, ...result});
    }
  }
  await organiser.call(routes.fillTimetable, {
    id,
    startsAt: resumesAt,
    matchMinutes: 20,
    courts: 2,
  });
}

/** Puts the next match in play, in each running tournament that this user organises. */
export async function startMatches(organiser: Actor): Promise<void> {
  const {items} = await organiser.call(routes.live, {});
  for (const {id} of items.filter(one => one.organiserId === organiser.id)) {
    const {matches, rules} = await organiser.call(routes.read, {id});
    const match = upcomingMatches(matches).find(next => teamsOf(next)[1]);
    const sets = [
      {home: 21, away: 17},
      {home: 14, away: 11},
    ];
    const score =
      rules.scoring.kind === 'total' ? {homeScore: 2, awayScore: 1} : {sets};
    if (match) {
      await organiser.call(routes.scorePoint, {
        id: match.id,
        tick: 1,
        ...score,
      });
    }
  }
}

export async function seedTournaments(
  {aki, kai, yui}: People,
  teams: SeededTeam[],
  clock: MovableClock,
): Promise<void> {
  const futsal = teams.filter(({sport}) => sport === 'futsal');
  const basketball = teams.filter(({sport}) => sport === 'basketball');
  const {startsAt, resumesAt} = playingHours();
  const underWay = {startsAt, endsAt: hoursAfter(resumesAt, 2)};

  const cup = await host({
    ...yoyogi,
    ...underWay,
    name: 'Yoyogi 3x3 Cup',
    sport: 'basketball',
    format: 'knockout',
    maxTeams: 8,
    organiser: kai,
    entrants: basketball,
    accepted: basketball.length,
  });
  const league = await host({
    ...komazawa,
    ...underWay,
    name: 'Komazawa Futsal League',
    sport: 'futsal',
    format: 'league',
    maxTeams: futsal.length,
    organiser: aki,
    entrants: futsal,
    accepted: futsal.length,
  });
  await host({
    ...sumida,
    name: 'すみだフットサルカップ',
    sport: 'futsal',
    format: 'knockout',
    maxTeams: 8,
    startsAt: morningIn(9),
    organiser: aki,
    entrants: futsal.slice(1),
    accepted: 3,
  });
  await host({
    ...yoyogi,
    name: 'Park Hoops League',
    sport: 'basketball',
    format: 'league',
    maxTeams: 6,
    startsAt: morningIn(17),
    organiser: yui,
    entrants: basketball.slice(0, 2),
    accepted: 2,
  });

  clock.set(hoursAfter(startsAt, 1.5));
  await startTournament(kai, cup, resumesAt, '21-17');
  await startTournament(
    aki,
    league,
    resumesAt,
    '3-1 2-2 0-1 4-2 1-1 2-3 2-0 1-2',
  );
}
