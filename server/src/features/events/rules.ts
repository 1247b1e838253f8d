import type {Gender} from '@hitoase/contract/accounts';
import type {Entry, GenderCondition} from '@hitoase/contract/events';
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

export function assertEntriesOpen(event: LockedEvent, now: Date): void {
  if (event.tournamentId) {
    throw new Refusal('event-is-tournament');
  }
  if (event.status !== 'open' && event.status !== 'full') {
    throw new Refusal('event-closed');
  }
  if (hasStarted(event.startsAt, now)) {
    throw new Refusal('event-started');
  }
}

export function assertGenderAdmitted(
  condition: GenderCondition,
  gender: Gender | null,
): void {
  if (condition !== 'any' && condition !== 'mixed' && condition !== gender) {
    throw new Refusal(gender ? 'gender-condition' : 'gender-required');
  }
}
