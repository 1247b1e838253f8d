import type {chatRoutes, MessagePage} from '@hitoase/contract/chat';
import type {Input} from '@hitoase/contract/route';
import type {Context} from '../../platform/context';
import type {Viewer} from '../../platform/viewer';
import * as queries from './history.queries';
import {openMessage} from './sealedText';

/** Pages back from the newest message, or with `after`, forward from that seq. */
export async function listMessages(
  {db, vault}: Context,
  viewer: Viewer,
  {id, cursor, after, limit}: Input<typeof chatRoutes.messages>,
): Promise<MessagePage> {
  // `lastSeq` is read before the messages, so that all messages up to it are committed.
  const {lastSeq, readSeq} = await queries.selectSeqs(db, viewer.id, id);
  const catchingUp = after !== undefined;
  // One more than a page tells whether another follows.
  const rows = catchingUp
    ? await queries.selectAfter(db, viewer, id, cursor ?? after, limit + 1)
    : await queries.selectUpTo(
        db,
        viewer,
        id,
        (cursor ?? lastSeq + 1) - 1,
        limit + 1,
      );
  const [waiting, removed] = await Promise.all([
    cursor === undefined ? queries.selectWaiting(db, viewer, id) : [],
    catchingUp ? queries.selectRemoved(db, viewer.id, id, after) : [],
  ]);

  const page = rows.slice(0, limit);
  return {
    items: [...(catchingUp ? page : page.toReversed()), ...waiting].map(row =>
      openMessage(vault, row),
    ),
    nextCursor: rows.length > page.length ? String(page.at(-1)?.seq) : null,
    lastSeq,
    readSeq,
    removedIds: removed.map(message => message.id),
    removedSeqs: removed.map(({seq}) => seq),
  };
}
