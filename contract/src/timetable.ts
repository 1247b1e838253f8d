import {z} from 'zod';
import {byId, instant, optionalNumber, wholeNumber} from './fields';

const court = wholeNumber(1, 32);

export const timetableFields = z.object({
  startsAt: instant,
  matchMinutes: wholeNumber(1, 600),
  courts: court,
  gapMinutes: optionalNumber(wholeNumber(0, 600)),
  /** A time of day in Japan, as 12:00. */
  breakAt: z.iso.time({precision: -1}).nullish(),
  breakMinutes: wholeNumber(1, 600).default(60),
  referees: z.boolean().default(false),
  weekly: z.boolean().default(false),
});
export type TimetableFields = z.output<typeof timetableFields>;

/** How the timetable was last filled in. */
export type Timetable = Omit<TimetableFields, 'startsAt'>;

export const delayFields = byId.extend({startsAt: instant});

export const moveFields = delayFields.extend({
  court: optionalNumber(court),
  despiteClash: z.boolean().optional(),
});
export type MoveFields = z.output<typeof moveFields>;
