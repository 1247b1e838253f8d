import {roundCount, teamsOf, type Match} from '@hitoase/contract/matches';
import type {Standing, TeamEntry} from '@hitoase/contract/tournaments';

const POINTS = {won: 3, drawn: 1, lost: 0};
const japanese = new Intl.Collator('ja');

function recordOf(teamId: string, matches: Match[]): Standing {
  const row: Standing = {
    teamId,
    rank: null,
    played: 0,
    won: 0,
    drawn: 0,
    lost: 0,
    goalsFor: 0,
    goalsAgainst: 0,
    points: 0,
    byName: false,
  };
  for (const match of matches) {
    if (match.outcome !== 'bye' && match.outcome !== 'void') {
      const atHome = match.homeTeamId === teamId;
      const decided = match.winnerTeamId === teamId ? 'won' : 'lost';
      const end = match.winnerTeamId ? decided : 'drawn';
      row.played += 1;
      row[end] += 1;
      row.points += POINTS[end];
      row.goalsFor += (atHome ? match.homeScore : match.awayScore) ?? 0;
      row.goalsAgainst += (atHome ? match.awayScore : match.homeScore) ?? 0;
    }
  }
  return row;
}

function doneByTeam(
  teams: TeamEntry[],
  matches: Match[],
): Array<[string, Match[]]> {
  const done = new Map<string, Match[]>(teams.map(({teamId}) => [teamId, []]));
  for (const match of matches.filter(({status}) => status === 'done')) {
    teamsOf(match).forEach(teamId => done.get(teamId)?.push(match));
  }
  return [...done];
}

const byRecord = (a: Standing, b: Standing): number =>
  b.points - a.points ||
  b.goalsFor - b.goalsAgainst - (a.goalsFor - a.goalsAgainst) ||
  b.goalsFor - a.goalsFor;

export function leagueTable(teams: TeamEntry[], matches: Match[]): Standing[] {
  const named = teams.toSorted((a, b) =>
    japanese.compare(a.teamName, b.teamName),
  );
  return doneByTeam(named, matches)
    .map(([teamId, done]) => recordOf(teamId, done))
    .sort(byRecord)
    .map((row, index, rows) => ({
      ...row,
      rank: index + 1,
      byName: [rows[index - 1], rows[index + 1]].some(
        neighbour => neighbour && byRecord(row, neighbour) === 0,
      ),
    }));
}

/** Those still in come first, then the rest by how far they got, then by seed. */
export function placings(teams: TeamEntry[], matches: Match[]): Standing[] {
  const rounds = roundCount(matches);

  function rankOf(teamId: string, last: Match | undefined): number | null {
    if (last && last.winnerTeamId !== teamId) {
      return 2 ** (rounds - last.round) + 1;
    }
    return last?.round === rounds ? 1 : null;
  }

  return doneByTeam(teams, matches)
    .map(([teamId, done]) => ({
      ...recordOf(teamId, done),
      rank: rankOf(teamId, done.at(-1)),
    }))
    .sort((a, b) => (a.rank ?? 0) - (b.rank ?? 0));
}
