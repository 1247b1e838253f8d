import {eventRoutes} from '@hitoase/contract/events';
import {atJapanTime, japanDay, shiftDay} from '@hitoase/contract/japanTime';
import {notificationRoutes} from '@hitoase/contract/notifications';
import {tournamentRoutes} from '@hitoase/contract/tournaments';

// Read once, as Japan's midnight may come in the middle of a test.
const today = japanDay(Date.now());

/** A time of day in Japan, some days from today. */
export const daysAhead = (days, time) =>
  atJapanTime(shiftDay(today, days), time).toISOString();

export const eventForm = (changes = {}) => ({
  title: 'Friday night futsal',
  sport: 'futsal',
  startsAt: daysAhead(3, '19:00'),
  endsAt: daysAhead(3, '21:00'),
  venueName: 'Komazawa Gymnasium',
  lat: 35.6247,
  lng: 139.6606,
  region: 'tokyo',
  feeYen: 1200,
  capacity: 2,
  genderCondition: 'any',
  description: 'Bring indoor shoes.',
  ...changes,
});

export const hostEvent = (host, changes = {}) =>
  host.call(eventRoutes.create, eventForm(changes));

export const signUpMany = (world, length) =>
  Promise.all(Array.from({length}, (_, n) => world.signUp(`Player ${n}`)));

/** An event for two, which so many players have entered in turn. */
export async function eventWithEntrants(world, entrants, changes = {}) {
  const [host, ...players] = await signUpMany(world, entrants + 1);
  const event = await hostEvent(host, changes);
  for (const player of players) {
    await player.call(eventRoutes.join, {id: event.id});
  }
  return {...event, host, players};
}

/** A user's notifications, newest first. */
export const notificationsOf = async actor =>
  (await actor.call(notificationRoutes.list, {})).items;

/** Fills an event's places far quicker than sign-ups would. */
export const fillWithCrowd = (world, eventId, size) =>
  world.pool.query(
    `with crowd as (
      insert into users (id, sealed_email, email_index, password_hash, nickname,
        region, language, invite_code, created_at)
      select gen_random_uuid(), '', int4send(n), '', 'Runner ' || n, 'tokyo', 'en', n, now()
      from generate_series(1, $2::int) n returning id
    ), entered as (
      insert into entries (event_id, user_id, status, created_at)
      select $1, id, 'joined', now() from crowd
    ) update events set joined_count = $2 where id = $1`,
    [eventId, size],
  );

/** The event that stands for a new tournament. */
export async function hostTournamentEvent(host) {
  const {eventId} = await host.call(
    tournamentRoutes.create,
    eventForm({
      name: 'Winter Cup',
      venue: 'Komazawa',
      format: 'league',
      maxTeams: 4,
    }),
  );
  return host.call(eventRoutes.read, {id: eventId});
}
