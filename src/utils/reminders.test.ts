import {reminderTimes} from './reminders';

const at = time => `2027-02-${time}:00+09:00`;
const entry = (status, time = '01T12:00') => ({status, createdAt: at(time)});
const event = {
  startsAt: at('10T06:30'),
  status: 'open',
  hostId: 'host',
  myEntry: entry('joined'),
};
const both = ['09T19:00', '10T04:30'];

test.each([
  ['someone with a place', {}, both],
  ['the host', {hostId: 'me', myEntry: null}, both],
  ["a team's player", {myTeamAccepted: true, myEntry: null}, both],
  [
    'a team whose entry is pending',
    {isTournament: true, myTeamAccepted: false, myEntry: null},
    [],
  ],
  [
    'a start that moved within its day',
    {startsAt: at('10T20:00')},
    ['09T19:00', '10T18:00'],
  ],
  ['a late joiner', {myEntry: entry('joined', '09T22:00')}, ['10T04:30']],
  [
    'one so late that the server reminds',
    {myEntry: entry('joined', '10T04:29')},
    [],
  ],
  ['someone who waits', {myEntry: entry('waitlisted')}, []],
  ['a cancelled event', {status: 'cancelled'}, []],
])('the reminders of %s', (_, changes, times) => {
  expect(reminderTimes({...event, ...changes}, 'me')).toEqual(
    times.map(time => Date.parse(at(time))),
  );
});
