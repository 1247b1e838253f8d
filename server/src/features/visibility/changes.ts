import type {Transaction} from '../../platform/database/database';
import type {Platform} from '../../platform/platform';
import {accessChanged} from '../../platform/realtime/rooms';
import {defineTopic} from '../../platform/realtime/topics';

const viewerChanged = defineTopic('visibility-for-viewer');
const subjectChanged = defineTopic('visibility-of-subject');

/** These users' sockets leave closed rooms, and their apps load all afresh. */
export async function refreshViewers(
  tx: Transaction,
  userIds: string[],
): Promise<void> {
  const users = userIds.map(id => ({type: 'user', id}) as const);
  await accessChanged.announceAll(tx, users);
  await viewerChanged.announceAll(tx, users);
}

/** Every open app refetches, and drops its copies of a person, event or image. */
export const refreshEveryone = (
  tx: Transaction,
  subjectId: string,
): Promise<unknown> => subjectChanged.announce(tx, {id: subjectId});

export function mountVisibility({topics, sockets}: Platform): void {
  topics.on(viewerChanged, ({id}) =>
    sockets.emitToUsers([id], 'visibility:changed', {}),
  );
  topics.on(subjectChanged, ({id}) => {
    sockets.io.emit('visibility:changed', {subjectId: id});
  });
}
