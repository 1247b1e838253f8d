import {applyChange, collectPart} from '@hitoase/contract/tournamentFeed';
import fc from 'fast-check';
import {drawn, matchDays} from '../../../../test/harness/matchDay';
import {changeBetween, eventsOf} from './changes';

const eventsBetween = states =>
  states
    .slice(1)
    .flatMap((state, index) => eventsOf(changeBetween(states[index], state)));

/** Every copy that a viewer holds while hearing these events. */
function follow(first, events) {
  const copies = [first];
  let heard = {};
  for (const event of events) {
    const gathered = collectPart(heard, ...event);
    heard = gathered.heard;
    if (gathered.whole) {
      copies.push(applyChange(copies.at(-1), gathered.whole));
    }
  }
  return [...new Set(copies)];
}

test('a viewer who hears every event needs no refetch', () => {
  fc.assert(
    fc.property(matchDays, states => {
      const copies = follow(states[0], eventsBetween(states));

      expect(copies).toHaveLength(states.length);
      expect(copies.at(-1)).toEqual(states.at(-1));
    }),
    {seed: 4, numRuns: 40},
  );
});

test('dropped, repeated and reordered events never make a false copy', () => {
  // Each event arrives at these delays: on time, late, twice or not at all.
  const fates = fc.infiniteStream(
    fc.oneof(
      {weight: 12, arbitrary: fc.constant([0])},
      fc.array(fc.nat(4), {maxLength: 3}),
    ),
  );
  fc.assert(
    fc.property(matchDays, fates, (states, delays) => {
      const events = eventsBetween(states)
        .flatMap((event, sentAt) =>
          delays.next().value.map(delay => ({event, at: sentAt + delay})),
        )
        .sort((a, b) => a.at - b.at)
        .map(({event}) => event);
      const serverAt = revision => states[revision - states[0].revision];

      // Behind the server, it refetches; at worst that gains one revision.
      let copy;
      for (let fetched = states[0]; fetched;) {
        for (copy of follow(fetched, events)) {
          expect(copy).toEqual(serverAt(copy.revision));
        }
        fetched = serverAt(copy.revision + 1);
      }
      expect(copy).toEqual(states.at(-1));
    }),
    {seed: 5, numRuns: 40},
  );
});

test('a match that is added after the draw reaches a viewer’s copy, in its place', () => {
  const after = {...drawn('knockout', 4), revision: 2};
  const before = {...after, revision: 1, matches: after.matches.slice(1)};
  // Nothing may rest on two revisions sharing their objects.
  const change = changeBetween(JSON.parse(JSON.stringify(before)), after);

  expect(change.matches).toEqual([after.matches[0]]);
  expect(applyChange(before, change)).toEqual(after);
});
