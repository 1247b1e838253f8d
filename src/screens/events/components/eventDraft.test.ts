import {endAfterMove, repeatOf} from './eventDraft';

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
    repeatWeeks: null,
    startsAt: `${day}T10:00:00.000Z`,
    endsAt: `${day}T12:00:00.000Z`,
  });
});

const at = dayAndHour =>
  dayAndHour && new Date(`2027-03-${dayAndHour}:00+09:00`).toISOString();

test.each([
  ['', '', false, '12T09', '12T11'],
  ['12T19', '12T22', false, '13T09', '13T12'],
  ['', '12T17', true, '12T09', '12T17'],
  ['12T19', '12T17', true, '12T09', '12T17'],
  ['12T13', '12T17', true, '12T08', '12T17'],
  ['12T09', '12T17', true, '19T10', '19T17'],
  ['12T13', '19T17', true, '19T09', '19T17'],
])(
  'from "%s" to "%s" (chosen: %s), a start at %s ends at %s',
  (start, end, chosen, newStart, newEnd) => {
    const span = {startsAt: at(start), endsAt: at(end)};
    expect(endAfterMove(span, at(newStart), chosen)).toBe(at(newEnd));
  },
);
