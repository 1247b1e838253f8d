import type {EventDetail} from '@hitoase/contract/events';
import ICAL from 'ical.js';

export type CalendarEvent = Pick<
  EventDetail,
  | 'id'
  | 'title'
  | 'startsAt'
  | 'endsAt'
  | 'venueName'
  | 'lat'
  | 'lng'
  | 'description'
>;

const inUtc = (moment: string | number): ICAL.Time =>
  ICAL.Time.fromJSDate(new Date(moment), true);

/** The text of an .ics file. Its times are in UTC, so they are right in any time zone. */
export function calendarFile(event: CalendarEvent, url: string): string {
  const entry = new ICAL.Component('vevent');
  for (const [name, value] of Object.entries({
    // With the same id, adding it again updates it in most calendars.
    uid: `${event.id}@hitoase`,
    dtstamp: inUtc(Date.now()),
    dtstart: inUtc(event.startsAt),
    dtend: inUtc(event.endsAt),
    summary: event.title,
    location: event.venueName,
    geo: [event.lat, event.lng],
    description: `${event.description}\n\n${url}`.trim(),
    url,
  })) {
    entry.addPropertyWithValue(name, value);
  }
  const calendar = new ICAL.Component('vcalendar');
  calendar.addPropertyWithValue('version', '2.0');
  calendar.addPropertyWithValue('prodid', '-//Hitoase//App//EN');
  calendar.addSubcomponent(entry);
  return `${calendar.toString()}\r\n`;
}
