// A server with something on every screen, for Jest, which can't load one itself.
import {eventRoutes} from '@hitoase/contract/events';
import {scorekeeperRoutes} from '@hitoase/contract/scorekeepers';
import {inviteRoutes} from '@hitoase/contract/teams';
import {tournamentRoutes} from '@hitoase/contract/tournaments';
import {seedFavourites} from '../../dev/seed/favourites';
import {seedPeople} from '../../dev/seed/people';
import {seedTeams} from '../../dev/seed/teams';
import {seedTournaments} from '../../dev/seed/tournaments';
import {createDatabase} from './database';
import {hostEvent} from './events';
import {approvedPicture} from './images';
import {say} from './teams';
import {startWorld} from './world';

createDatabase().then(async databaseUrl => {
  const world = await startWorld({databaseUrl, rateLimits: false});
  // Ends with the test that started it, however that ends.
  process.on('disconnect', () => world.close().finally(process.exit));

  world.clock.advance({weeks: -1});
  const people = await seedPeople(world.url);
  const teams = await seedTeams(people);
  await seedTournaments(people, teams, world.clock);
  world.clock.set(Date.now());
  await seedFavourites(people);

  const {aki, kai, ren} = people;
  const [{id: team, conversationId: chat}] = teams;
  const {token: link} = await aki.call(inviteRoutes.createLink, {id: team});
  const photo = await approvedPicture(world, aki);
  const {id: event} = await hostEvent(aki, {photoIds: [photo.id]});
  await ren.call(eventRoutes.join, {id: event});
  await say(await world.connect(ren), chat, 'See you there');
  const {items: live} = await aki.call(tournamentRoutes.live, {});
  const tournaments = Object.fromEntries(
    live.map(({format, id}) => [format, id]),
  );
  const {token: scorekeeperLink} = await kai.call(scorekeeperRoutes.openLink, {
    id: tournaments.knockout,
  });

  process.send({
    baseURL: world.url,
    session: {...aki.tokens, userId: aki.id},
    ids: {team, chat, link, scorekeeperLink, event, ...tournaments},
  });
});
