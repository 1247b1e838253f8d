import fc from 'fast-check';
import {lacksMessages, withCatchUp, withLiveMessage} from './thread';

const empty = {messages: [], olderCursor: null, syncedSeq: 0, loadedAt: 0};
const messageAt = seq => ({id: `m${seq}`, seq});
const page = more => ({items: [], removedIds: [], nextCursor: null, ...more});

test('whatever arrived live, a catch-up leaves each message once, in order', () => {
  const all = Array.from({length: 12}, (_, index) => messageAt(index + 1));
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...all)),
      fc.subarray(all),
      (arrived, hidden) => {
        const thread = arrived.reduce(withLiveMessage, empty);
        const visible = all.filter(message => !hidden.includes(message));
        const answer = page({
          items: visible.filter(({seq}) => seq > thread.syncedSeq),
          removedIds: hidden
            .filter(({seq}) => seq <= thread.syncedSeq)
            .map(({id}) => id),
          lastSeq: all.length,
        });

        expect(withCatchUp(thread, thread, answer)).toMatchObject({
          messages: visible,
          syncedSeq: all.length,
        });
      },
    ),
    {seed: 6},
  );
});

test('a late word that an image is waiting leaves its message in place', () => {
  const waiting = {id: 'm1', seq: null};
  const asked = withLiveMessage(empty, waiting);
  const approved = withLiveMessage(asked, messageAt(1));
  const stale = page({items: [waiting], lastSeq: 0});

  expect(withLiveMessage(approved, waiting).messages).toEqual([messageAt(1)]);
  expect(withCatchUp(approved, asked, stale).messages).toEqual([messageAt(1)]);
  expect(withCatchUp(asked, asked, page({lastSeq: 0})).messages).toEqual([]);
});

test('a gap that the server no longer explains is a message that came back', () => {
  const thread = {
    messages: [6, 8].map(messageAt),
    olderCursor: '6',
    syncedSeq: 9,
  };

  expect(lacksMessages(thread, [7, 9])).toBe(false);
  expect(lacksMessages(thread, [7])).toBe(true);
  expect(lacksMessages(thread, [9])).toBe(true);
  expect(lacksMessages(empty, [])).toBe(false);
});
