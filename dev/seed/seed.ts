import type {DevServer} from '../server/startDevServer';
import {seedAnnouncements} from './announcements';
import {seedBadges} from './badges';
import {seedChats} from './chats';
import {seedCircles} from './circles';
import {confirmEmails} from './emails';
import {hostCups} from './cups';
import {seedEvents} from './events';
import {seedFavourites} from './favourites';
import {seedImages} from './images';
import {readOldNotifications} from './notifications';
import {seedPeople} from './people';
import {seedReports} from './reports';
import {seedTeams} from './teams';
import {seedVenues} from './venues';
import {seedTournaments, startMatches} from './tournaments';

/** Fills an empty database through the API, as its users would. */
export async function seedIfEmpty(server: DevServer): Promise<void> {
  const {pool, clock, url} = server;
  const {rowCount} = await pool.query('select from users limit 1');
  if (rowCount) {
    return;
  }
  // From a week ago, so that some things are already under way today.
  clock.advance({weeks: -1});
  const people = await seedPeople(url);
  await confirmEmails(server, people);
  const teams = await seedTeams(people);
  await seedVenues(server);
  await seedEvents(people);
  await seedCircles(people, teams);
  const cups = await hostCups(people, teams);
  await seedTournaments(people, teams, clock);
  await cups.play();
  await seedFavourites(people);
  await seedChats(server, people, teams);
  await seedReports(server, people);
  clock.set(Date.now());
  await Promise.all([people.aki, people.kai, people.yui].map(startMatches));
  await seedAnnouncements(people);
  await seedImages(server, people);
  await seedBadges(server, people);
  await readOldNotifications(people);
}
