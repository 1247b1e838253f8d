import type {
  EventDetail,
  EventFields,
  eventRoutes,
} from '@hitoase/contract/events';
import {atJapanTime, japanDay} from '@hitoase/contract/japanTime';
import type {RawInput} from '@hitoase/contract/route';
import {millisecondsInHour, millisecondsInWeek} from 'date-fns/constants';
import type {Span} from '../../../../translations/formats';
import type {SchemaForm} from '../../../hooks/useSchemaForm';

type Typed = RawInput<typeof eventRoutes.create>;
export type EventFormState = SchemaForm<Typed, EventFields>;

/** What the event form starts with. */
export type EventDraft = Partial<Omit<Typed, 'feeYen'>> &
  Pick<EventDetail, 'photos' | 'feeYen'> &
  Partial<Pick<EventDetail, 'laterWeeks'>>;

export const blankDraft: EventDraft = {
  title: '',
  startsAt: '',
  endsAt: '',
  venueName: '',
  feeYen: null,
  capacity: '',
  genderCondition: 'any',
  beginnersWelcome: false,
  levelNote: '',
  ageNote: '',
  description: '',
  hostTeamId: null,
  membersOnly: false,
  repeatWeeks: null,
  photos: [],
};

const shiftedBy = (moment: string, ms: number): string =>
  new Date(Date.parse(moment) + ms).toISOString();

const midnightOf = (moment: string): number =>
  atJapanTime(japanDay(moment)).getTime();

/** The same event a week later, or in the first week after that still ahead. */
export function repeatOf(event: EventDetail, now: number): EventDraft {
  const weeksAgo = (now - Date.parse(event.startsAt)) / millisecondsInWeek;
  const shift = Math.max(1, Math.floor(weeksAgo) + 1) * millisecondsInWeek;
  return {
    ...event,
    membersOnly: event.membersOnly && event.hostTeamId !== null,
    repeatWeeks: null,
    startsAt: shiftedBy(event.startsAt, shift),
    endsAt: shiftedBy(event.endsAt, shift),
  };
}

const USUAL_LENGTH_MS = 2 * millisecondsInHour;

/**
 * Where the end goes when the start moves. One that the host has not chosen
 * keeps the event's length. A chosen one keeps its time, and at most follows
 * the start to another day.
 */
export function endAfterMove(
  {startsAt, endsAt}: Span,
  newStart: string,
  endChosen: boolean,
): string {
  if (!endChosen) {
    const length = Date.parse(endsAt) - Date.parse(startsAt);
    return shiftedBy(newStart, length > 0 ? length : USUAL_LENGTH_MS);
  }
  return startsAt && japanDay(startsAt) === japanDay(endsAt)
    ? shiftedBy(endsAt, midnightOf(newStart) - midnightOf(startsAt))
    : endsAt;
}
