import type {VisibilityChange} from '@hitoase/contract/blocks';
import type {Transaction} from '../../platform/database/database';
import type {Platform} from '../../platform/platform';
import {accessChanged} from '../../platform/realtime/rooms';
import {defineTopic} from '../../platform/realtime/topics';
import {selectReaders, selectTeamPhotosBy} from './changes.queries';

const viewerChanged = defineTopic('visibility-for-viewer');
const readersChanged = defineTopic<{id: string; readerIds: string[]}>(
  'visibility-for-readers',
);
const subjectChanged = defineTopic<VisibilityChange & {id: string}>(
  'visibility-of-subject',
);

/** As many ids as fit in one topic message, which holds 8 kB. */
const READERS_AT_ONCE = 150;

/** These users' sockets leave closed rooms, and their apps load all afresh. */
export async function refreshViewers(
  tx: Transaction,
  userIds: string[],
): Promise<void> {
  const users = userIds.map(id => ({type: 'user', id}) as const);
  await accessChanged.publishAll(tx, users);
  await viewerChanged.publishAll(tx, users);
}

/** Apps that hold this person, event or image drop it and refetch. Call it before erasing. */
export async function refreshHolders(
  tx: Transaction,
  subjectId: string,
  otherwise: VisibilityChange['otherwise'] = 'nothing',
): Promise<void> {
  // Unread counts, notifications and team photos don't carry the subject's id.
  const readerIds = await selectReaders(tx, subjectId);
  const photoIds = await selectTeamPhotosBy(tx, subjectId);
  const batches = [];
  while (readerIds.length > 0) {
    batches.push({
      id: subjectId,
      readerIds: readerIds.splice(-READERS_AT_ONCE),
    });
  }
  await readersChanged.publishAll(tx, batches);
  await subjectChanged.publishAll(
    tx,
    [subjectId, ...photoIds].map(id => ({id, otherwise})),
  );
}

/** For something restored. No app has a copy of it, so all of them refetch. */
export const refreshEveryone = (
  tx: Transaction,
  subjectId: string,
): Promise<unknown> => subjectChanged.publish(tx, {id: subjectId});

export function mountVisibility({topics, sockets}: Platform): void {
  topics.on(viewerChanged, ({id}) =>
    sockets.emitToUsers([id], 'visibility:changed', {}),
  );
  topics.on(readersChanged, ({id, readerIds}) =>
    sockets.emitToUsers(readerIds, 'visibility:changed', {subjectId: id}),
  );
  topics.on(subjectChanged, ({id, otherwise}) => {
    sockets.io.emit('visibility:changed', {subjectId: id, otherwise});
  });
}
