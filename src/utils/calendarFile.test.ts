import ICAL from 'ical.js';
import {calendarFile} from './calendarFile';

const event = {
  id: 'e1',
  title: '朝練; A,B\\C',
  startsAt: '2027-02-10T06:30:00+09:00',
  endsAt: '2027-02-10T09:30:00+09:00',
  venueName: '駒沢体育館',
  lat: 35.6247,
  lng: 139.6606,
  description: `${'室内シューズ👟'.repeat(20)}\nEND:VEVENT`,
};
const url = 'https://hitoase.example/open/events/e1';

test('its times are in UTC, and its text comes back whole', () => {
  const file = calendarFile(event, url);
  const lines = file.split('\r\n');
  expect(lines).toEqual(
    expect.arrayContaining([
      'DTSTART:20270209T213000Z',
      'DTEND:20270210T003000Z',
      'GEO:35.6247;139.6606',
      'SUMMARY:朝練\\; A\\,B\\\\C',
    ]),
  );
  expect(lines.filter(line => line === 'END:VEVENT')).toHaveLength(1);
  expect(
    ICAL.Component.fromString(Buffer.from(file).toString())
      .getFirstSubcomponent('vevent')
      .getFirstPropertyValue('description'),
  ).toBe(`${event.description}\n\n${url}`);
});
