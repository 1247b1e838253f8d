import {isGoingAhead, type EventSummary} from '@hitoase/contract/events';
import {atJapanTime, japanDay, shiftDay} from '@hitoase/contract/japanTime';
import {addMinutes} from 'date-fns/addMinutes';
import {subHours} from 'date-fns/subHours';

// A fixed hour wakes nobody, and doesn't repeat if the start moves within its day.
const EVENING_BEFORE = '19:00';
const HOURS_BEFORE = 2;
/** The server's own reminder has reached a late joiner by then. */
const SERVER_REMINDS_WITHIN_MINUTES = 2;

/** When to remind a user of an event in their schedule. Some times may have passed. */
export function reminderTimes(event: EventSummary, userId: string): number[] {
  const {startsAt, myEntry, hostId, myTeamAccepted} = event;
  const takesPart =
    hostId === userId || myEntry?.status === 'joined' || myTeamAccepted;
  if (!takesPart || !isGoingAhead(event)) {
    return [];
  }
  const earliest = addMinutes(
    myEntry?.createdAt ?? 0,
    SERVER_REMINDS_WITHIN_MINUTES,
  );
  return [
    atJapanTime(shiftDay(japanDay(startsAt), -1), EVENING_BEFORE),
    subHours(startsAt, HOURS_BEFORE),
  ]
    .filter(time => time > earliest)
    .map(Number);
}
