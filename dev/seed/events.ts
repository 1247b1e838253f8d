import {eventRoutes, type EventFields} from '@hitoase/contract/events';
import {
  atJapanTime,
  inJapan,
  japanDay,
  shiftDay,
} from '@hitoase/contract/japanTime';
import meetups from './meetups.json';
import type {People} from './people';

const DAYS_AHEAD = 45;

interface Meetup {
  host: keyof People;
  weekday: number;
  everyWeeks: number;
  hours: string[];
  event: Omit<EventFields, 'startsAt' | 'endsAt'>;
}

async function hold(
  people: People,
  {host, hours, event}: Meetup,
  day: string,
  popularity: number,
): Promise<void> {
  const {id} = await people[host].call(eventRoutes.create, {
    ...event,
    startsAt: atJapanTime(day, hours[0]).toISOString(),
    endsAt: atJapanTime(day, hours[1]).toISOString(),
  });
  const players = Object.values(people)
    .filter(({gender}) =>
      ['any', 'mixed', gender].includes(event.genderCondition),
    )
    .reverse()
    .sort((a, b) => Number(b === people[host]) - Number(a === people[host]))
    .slice(0, Math.round(event.capacity * popularity));
  for (const player of players) {
    await player.call(eventRoutes.join, {id});
  }
}

/** Regular meetups; the sooner one is, the fuller. */
export async function seedEvents(people: People): Promise<void> {
  for (let ahead = 0; ahead < DAYS_AHEAD; ahead++) {
    const day = shiftDay(japanDay(Date.now()), ahead);
    const weekday = inJapan(atJapanTime(day)).getDay();
    const week = Math.floor(ahead / 7);
    for (const [index, meetup] of (meetups as Meetup[]).entries()) {
      if (meetup.weekday === weekday && week % meetup.everyWeeks === 0) {
        const appeal = [0.75, 1.25, 0.3, 0.55][index % 4] ?? 1;
        await hold(people, meetup, day, appeal / (1 + week / 2));
      }
    }
  }
}
