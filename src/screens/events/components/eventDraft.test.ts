import {repeatOf} from './eventDraft';

const event = {
  startsAt: '2027-03-12T10:00:00Z',
  endsAt: '2027-03-12T12:00:00Z',
};

test.each([
  ['2027-03-01T00:00:00Z', '2027-03-19'],
  ['2027-03-13T00:00:00Z', '2027-03-19'],
  ['2027-03-26T10:00:00Z', '2027-04-02'],
])('hosted again at %s, a Friday event falls on %s', (now, day) => {
  expect(repeatOf(event, Date.parse(now))).toEqual({
    startsAt: `${day}T10:00:00.000Z`,
    endsAt: `${day}T12:00:00.000Z`,
  });
});
