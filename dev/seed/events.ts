import {
  eventRoutes,
  type EventDetail,
  type EventFields,
} from '@hitoase/contract/events';
import {
  atJapanTime,
  inJapan,
  japanDay,
  shiftDay,
} from '@hitoase/contract/japanTime';
import {teamRoutes} from '@hitoase/contract/teams';
import meetups from './meetups.json';
import type {People} from './people';

/** The seed's clock starts a week ago, so it can create events this far in the past. */
const DAYS_PAST = 6;
const DAYS_AHEAD = 45;

interface Meetup {
  host: keyof People;
  /** These people join every date. Others fill the remaining places. */
  regulars?: Array<keyof People>;
  /** Why its next date is cancelled. */
  calledOff?: string;
  weekday: number;
  everyWeeks: number;
  hours: string[];
  event: Omit<EventFields, 'startsAt' | 'endsAt'>;
}

async function seedMeetup(
  people: People,
  {host, regulars = [], hours, event}: Meetup,
  day: string,
  popularity: number,
): Promise<EventDetail> {
  const {id: hostId, call} = people[host];
  const {items: teams} = await call(teamRoutes.mine, undefined);
  const held = await call(eventRoutes.create, {
    ...event,
    startsAt: atJapanTime(day, hours[0]).toISOString(),
    endsAt: atJapanTime(day, hours[1]).toISOString(),
    hostTeamId: teams.find(
      ({ownerId, sport}) => ownerId === hostId && sport === event.sport,
    )?.id,
  });
  // Aki comes only as a regular, which leaves her plenty to join.
  const others = Object.values(people)
    .filter(person => person !== people.aki)
    .reverse();
  const keenestFirst = new Set([
    ...[host, ...regulars].map(name => people[name]),
    ...others.filter(({region}) => region === event.region),
    ...others,
  ]);
  const players = [...keenestFirst]
    .filter(({gender}) =>
      ['any', 'mixed', gender].includes(event.genderCondition),
    )
    .slice(0, Math.round(event.capacity * popularity));
  for (const player of players) {
    await player.call(eventRoutes.join, {id: held.id});
  }
  return held;
}

/** Regular meetups; the sooner one is, the fuller. */
export async function seedEvents(people: People): Promise<void> {
  for (let ahead = -DAYS_PAST; ahead < DAYS_AHEAD; ahead++) {
    const day = shiftDay(japanDay(Date.now()), ahead);
    const weekday = inJapan(atJapanTime(day)).getDay();
    const week = Math.max(0, Math.floor(ahead / 7));
    for (const [index, meetup] of (meetups as Meetup[]).entries()) {
      if (meetup.weekday === weekday && week % meetup.everyWeeks === 0) {
        const appeal = [0.75, 1.25, 0.3, 0.55][index % 4] ?? 1;
        const {id} = await seedMeetup(
          people,
          meetup,
          day,
          appeal / (1 + week / 2),
        );
        if (meetup.calledOff && week === 0 && ahead >= 0) {
          await people[meetup.host].call(eventRoutes.cancel, {
            id,
            reason: meetup.calledOff,
          });
        }
      }
    }
  }
}
