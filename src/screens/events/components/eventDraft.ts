import type {
  EventDetail,
  EventFields,
  eventRoutes,
} from '@hitoase/contract/events';
import type {RawInput} from '@hitoase/contract/route';
import {millisecondsInWeek} from 'date-fns/constants';
import type {SchemaForm} from '../../../hooks/useSchemaForm';

type Typed = RawInput<typeof eventRoutes.create>;
export type EventFormState = SchemaForm<Typed, EventFields>;

/** What the event form starts with. */
export type EventDraft = Partial<Typed> & Pick<EventDetail, 'photos'>;

export const blankDraft: EventDraft = {
  title: '',
  startsAt: '',
  endsAt: '',
  venueName: '',
  feeYen: '',
  capacity: '',
  genderCondition: 'any',
  levelNote: '',
  ageNote: '',
  description: '',
  hostTeamId: null,
  photos: [],
};

/** The same event a week later, or in the first week after that still ahead. */
export function repeatOf(event: EventDetail, now: number): EventDraft {
  const weeksAgo = (now - Date.parse(event.startsAt)) / millisecondsInWeek;
  const shift = Math.max(1, Math.floor(weeksAgo) + 1) * millisecondsInWeek;
  const later = (moment: string): string =>
    new Date(Date.parse(moment) + shift).toISOString();
  return {
    ...event,
    startsAt: later(event.startsAt),
    endsAt: later(event.endsAt),
  };
}

/** Saving these alone undoes nothing that another of the host's phones saved. */
export const changesFrom = (
  draft: Record<string, unknown>,
  event: EventFields,
): Partial<EventFields> =>
  Object.fromEntries(
    Object.entries(event).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(draft[name]),
    ),
  );
