import {keysOf} from '@hitoase/contract/keysOf';
import type {NotificationSubject} from '@hitoase/contract/notifications';
import type {Context} from '../../platform/context';
import type {Transaction} from '../../platform/database/database';
import {defineJob} from '../../platform/jobs';
import {notify} from '../notifications/service';
import {refreshHolders} from '../visibility/changes';
import {deleteFilesJob} from './files';
import {imageDecided} from './live';
import {rememberApproved, rememberRejected} from './nearCopies';
import {updateStatus} from './queries';
import {promoteIfApproved, selectUses, type ImageUse} from './uses.queries';

const transitions = {
  approve: {from: 'pending', to: 'approved'},
  reject: {from: 'pending', to: 'rejected'},
  'take-down': {from: 'approved', to: 'rejected'},
} as const;

export type Decision = keyof typeof transitions;
export const decisions = keysOf(transitions);

/** Runs after each change of an image's status. The chat feature handles it. */
export const imageDecidedJob = defineJob<{id: string}>('image-settled');

const subjectOf = ([use]: ImageUse[]): NotificationSubject =>
  use && use.type !== 'avatar' ? {[`${use.type}Id`]: use.id} : {};

/** Picks the words that say where a photo was. */
const placeOf = ([use]: ImageUse[]): {
  context: string;
  name?: string | null;
} => ({
  context:
    use?.type === 'conversation' && use.name
      ? 'team-chat'
      : (use?.type ?? 'unposted'),
  name: use?.name,
});

/** The one way that a status changes. False if another decision came first. */
export async function recordVerdict(
  tx: Transaction,
  id: string,
  decision: Decision,
): Promise<boolean> {
  const {from, to} = transitions[decision];
  const image = await updateStatus(tx, id, from, to);
  if (!image) {
    return false;
  }
  const {uploaderId, createdAt} = image;
  if (to === 'rejected') {
    const uses = await selectUses(tx, id);
    await deleteFilesJob.enqueue(tx, {ids: [id]});
    await notify(tx, [uploaderId], {
      kind: 'image-rejected',
      subject: subjectOf(uses),
      words: {...placeOf(uses), createdAt},
    });
    if (from === 'approved' && uses.some(({type}) => type !== 'conversation')) {
      await refreshHolders(tx, id);
    }
  } else {
    await promoteIfApproved(tx, id);
  }
  await imageDecided.publish(tx, {id, status: to, uploaderId});
  await imageDecidedJob.enqueue(tx, {id});
  return true;
}

/** A moderator's decision also counts for later copies of the picture. */
export async function decideAsModerator(
  context: Context,
  tx: Transaction,
  id: string,
  decision: Decision,
): Promise<boolean> {
  const decided = await recordVerdict(tx, id, decision);
  if (decided) {
    const remember =
      decision === 'approve' ? rememberApproved : rememberRejected;
    await remember(context, tx, id);
  }
  return decided;
}
