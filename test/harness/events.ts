import {eventRoutes} from '@hitoase/contract/events';
import {atJapanTime, japanDay, shiftDay} from '@hitoase/contract/japanTime';

/** A time of day in Japan, some days from today. */
export const daysAhead = (days, time) =>
  atJapanTime(shiftDay(japanDay(Date.now()), days), time).toISOString();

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
