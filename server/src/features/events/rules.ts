import type {Gender} from '@hitoase/contract/accounts';
import {
  eventRoutes,
  isRestricted,
  isGoingAhead,
  type Entry,
  type GenderCondition,
} from '@hitoase/contract/events';
import {isAfter} from 'date-fns/isAfter';
import {Refusal} from '../../platform/refusal';
import type {LockedEvent} from './queries';

export const isActive = (entry: Entry): boolean =>
  entry.status === 'joined' || entry.status === 'waitlisted';

export const hasStarted = (startsAt: string, now: Date): boolean =>
  !isAfter(startsAt, now);

export function assertFutureStart(startsAt: string, now: Date): void {
  if (hasStarted(startsAt, now)) {
    throw new Refusal('starts-in-past', {field: 'startsAt'});
  }
}

export function assertHost(
  {hostId}: Pick<LockedEvent, 'hostId'>,
  userId: string,
): void {
  if (hostId !== userId) {
    throw new Refusal('forbidden');
  }
}

export function assertChangeable(event: LockedEvent): void {
  if (event.tournamentId) {
    throw new Refusal('event-is-tournament');
  }
  if (!isGoingAhead(event)) {
    throw new Refusal('event-closed');
  }
}

export function assertEntriesOpen(event: LockedEvent, now: Date): void {
  assertChangeable(event);
  if (hasStarted(event.startsAt, now)) {
    throw new Refusal('event-started');
  }
}

export function assertGenderAdmitted(
  condition: GenderCondition,
  gender: Gender | null,
): void {
  if (isRestricted(condition) && condition !== gender) {
    throw new Refusal(gender ? 'gender-condition' : 'gender-required');
  }
}

export function assertEditAllowed(
  before: LockedEvent,
  after: LockedEvent,
  now: Date,
): void {
  // An edit may name one end of the time alone, so the whole is checked again.
  eventRoutes.create.input.parse(after);
  if (after.startsAt !== before.startsAt) {
    assertFutureStart(after.startsAt, now);
  }
  if (after.capacity < before.joinedCount) {
    throw new Refusal('capacity-below-joined', {
      field: 'capacity',
      words: {joined: before.joinedCount},
    });
  }
  if (
    before.joinedCount + before.waitlistCount > 0 &&
    after.genderCondition !== before.genderCondition &&
    isRestricted(after.genderCondition)
  ) {
    throw new Refusal('gender-narrowed', {field: 'genderCondition'});
  }
}

const noteworthy = {
  time: ['startsAt', 'endsAt'],
  venue: ['venueName', 'lat', 'lng', 'region'],
  fee: ['feeYen'],
  sport: ['sport'],
  gender: ['genderCondition'],
} as const;

/** The changes in an edit that entrants are notified of. */
export const noteworthyChanges = (
  before: LockedEvent,
  after: LockedEvent,
): string[] =>
  Object.entries(noteworthy)
    .filter(([, fields]) => fields.some(name => before[name] !== after[name]))
    .map(([change]) => change);
