import {leadsTo, teamsOf, type Match} from '@hitoase/contract/matches';
import type {Problem} from '@hitoase/contract/tournamentRefusals';
import type {TournamentState} from '@hitoase/contract/tournamentState';
import {millisecondsInMinute} from 'date-fns/constants';
import {teamName} from '../../../../../translations/tournament/scores';

/** A match that has a time, with its start in milliseconds. */
export interface Booking {
  match: Match;
  start: number;
}

export const bookingsOf = (matches: Match[]): Booking[] =>
  matches.flatMap(match =>
    match.startsAt ? {match, start: Date.parse(match.startsAt)} : [],
  );

const endsBy = (
  {matchMinutes}: TournamentState,
  first: Booking,
  second: Booking,
): boolean =>
  first.start + (matchMinutes ?? 1) * millisecondsInMinute <= second.start;

export const overlap = (
  state: TournamentState,
  a: Booking,
  b: Booking,
): boolean => !endsBy(state, a, b) && !endsBy(state, b, a);

/** How a booking clashes with the others, if it does. */
export function clashOf(
  state: TournamentState,
  booking: Booking,
  others: Booking[],
): Problem | undefined {
  const {match} = booking;
  const isTooSoon = (first: Booking, second: Booking): boolean =>
    !endsBy(state, first, second) &&
    leadsTo(state.matches, first.match, second.match);

  for (const other of others.filter(one => one.match.id !== match.id)) {
    const [own, number] = [Number(match.number), Number(other.match.number)];
    if (isTooSoon(booking, other)) {
      return {code: 'order-clash', words: {first: own, second: number}};
    }
    if (isTooSoon(other, booking)) {
      return {code: 'order-clash', words: {first: number, second: own}};
    }
    if (overlap(state, booking, other)) {
      const teamId = teamsOf(match).find(id =>
        teamsOf(other.match).includes(id),
      );
      if (teamId) {
        return {
          code: 'team-clash',
          words: {number, team: teamName(state, teamId)},
        };
      }
      if (match.court && match.court === other.match.court) {
        return {code: 'court-clash', words: {number, court: match.court}};
      }
    }
  }
}
