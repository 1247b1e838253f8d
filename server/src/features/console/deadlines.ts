import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {subHours} from 'date-fns/subHours';

const PROMISED_HOURS = 24;
const DUE_SOON_HOURS = 20;

interface Duration {
  hours: number;
  minutes: number;
}

interface Deadline {
  urgency: 'open' | 'due-soon' | 'overdue';
  age: Duration;
  /** The time left, or by how much it is overdue. */
  margin: Duration;
  /** How much of the promised time has gone. */
  share: number;
}

/** What has waited since this moment or longer is due soon. */
export const dueSoonSince = (now: Date): Date => subHours(now, DUE_SOON_HOURS);
export const overdueSince = (now: Date): Date => subHours(now, PROMISED_HOURS);

const durationOf = (minutes: number): Duration => ({
  hours: Math.floor(minutes / 60),
  minutes: minutes % 60,
});

export function deadlineOf(createdAt: string, now: Date): Deadline {
  const minutes = differenceInMinutes(now, createdAt);
  const age = durationOf(minutes);
  const pressing = age.hours < PROMISED_HOURS ? 'due-soon' : 'overdue';
  return {
    urgency: age.hours < DUE_SOON_HOURS ? 'open' : pressing,
    age,
    margin: durationOf(Math.abs(PROMISED_HOURS * 60 - minutes)),
    share: minutes / 60 / PROMISED_HOURS,
  };
}
