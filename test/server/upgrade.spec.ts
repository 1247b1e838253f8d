import sharp from 'sharp';
import {PASSWORD} from '../../dev/seed/people';
import {openConsole} from '../harness/console';
import {released, upgradedWorld} from '../harness/released';
import {wordsOf} from '../harness/reports';
import {expect, test as serverTest} from '../harness/serverTest';

const test = serverTest.extend({world: upgradedWorld});
const {answers, teams, tournaments, users} = released;

const strongestFirst = ['Pandas', 'Dogs', 'なにわFC', 'Owls', 'Carps'].map(
  name => teams[name],
);

/** The stronger team wins each match that is left, 2–0. */
async function playOut(api, id) {
  const {data: tournament} = await api.get(`/tournaments/${id}`);
  const match = tournament.matches.find(({status}) => status === 'scheduled');
  if (!match) {
    return tournament;
  }
  const homeWins =
    strongestFirst.indexOf(match.homeTeamId) <
    strongestFirst.indexOf(match.awayTeamId);
  await api.put(`/matches/${match.id}/result`, {
    version: match.version,
    homeScore: homeWins ? 2 : 0,
    awayScore: homeWins ? 0 : 2,
  });
  return playOut(api, id);
}

async function isChampion(api) {
  const {items} = (await api.get('/me/badges')).data;
  return Boolean(items.find(({code}) => code === 'champion').earnedAt);
}

/** 1.0.0 gave every tournament a fee of 0, which nobody had chosen. */
const withoutUngivenFees = body =>
  JSON.parse(JSON.stringify(body), (_, value) =>
    value?.isTournament ? {...value, feeYen: null} : value,
  );

/** Words name the year once it is over. */
const withoutYear = data =>
  JSON.parse(JSON.stringify(data).replace(/ 2026\b|2026年/g, ''));

test('after an upgrade from 1.0.0, every field reads as it did', async ({
  world,
}) => {
  await world.sweep();
  const photos = [];
  for (const {user, path, body} of answers) {
    const api = world.apiOf(user);
    const {data} = await api.get(path);
    expect
      .soft(withoutYear(data), `${path} as ${user}`)
      .toMatchObject(withoutUngivenFees(body));
    for (const [photo] of JSON.stringify(body).matchAll(/\/media\/[^"]+/g)) {
      photos.push(await api.get(photo, {responseType: 'arraybuffer'}));
    }
  }

  expect(photos.length).toBeGreaterThan(9);
  for (const {data} of photos) {
    expect([480, 640]).toContain((await sharp(data).metadata()).width);
  }
});

test('passwords, sign-ins, links and reports from 1.0.0 still work', async ({
  world,
}) => {
  const api = world.apiOf();
  await api.post('/auth/refresh', users.ren);
  await api.post('/auth/login', {...users.aki.user, password: PASSWORD});
  await api.post('/auth/reset/confirm', {
    email: users.sho.user.email,
    code: released.resetCode,
    password: 'a-fresh-start-2027',
  });
  expect((await api.get(released.spectatorPath)).data).toContain('なにわFC');

  const moderator = await openConsole(world, users.moderator.user);
  expect(wordsOf(await moderator.get('/console/reports'))).toContain(
    '朝のバドミントン',
  );
  expect(wordsOf(await moderator.get('/console/audit'))).toContain(
    'Against the rules',
  );
});

test('a league begun on 1.0.0 is played to its end', async ({world}) => {
  const aki = world.apiOf('aki');
  expect(await isChampion(aki)).toBe(false);

  const league = await playOut(aki, tournaments.runningLeague);

  expect(league).toMatchObject({
    status: 'finished',
    championTeamId: teams.Pandas,
    standings: [12, 7, 6, 3, 1].map((points, index) => ({
      teamId: strongestFirst[index],
      rank: index + 1,
      played: 4,
      points,
    })),
  });
  expect(await isChampion(aki)).toBe(true);
});

test('a knockout begun on 1.0.0 is played to its end', async ({world}) => {
  const cup = await playOut(world.apiOf('aki'), tournaments.runningKnockout);

  expect(cup).toMatchObject({status: 'finished', championTeamId: teams.Pandas});
  const rankOf = id => cup.standings.find(({teamId}) => teamId === id).rank;
  expect(strongestFirst.map(rankOf)).toEqual([1, 2, 3, 3, 5]);
});

test('a tournament that took its entries on 1.0.0 is drawn and played', async ({
  world,
}) => {
  const aki = world.apiOf('aki');
  const path = `/tournaments/${tournaments.entry}`;
  const {entries} = (await aki.get(path)).data;
  const waiting = entries.find(({status}) => status === 'pending');
  await aki.patch(`${path}/entries/${waiting.id}`, {status: 'accepted'});
  await aki.post(`${path}/fixtures`);

  const {standings} = await playOut(aki, tournaments.entry);

  expect(standings.map(({teamId}) => teamId)).toEqual([
    teams.Pandas,
    teams.Dogs,
    teams.Owls,
  ]);
});
