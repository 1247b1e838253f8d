import type {ReportTarget} from '@hitoase/contract/reports';
import type {Transaction} from '../../platform/database/database';
import type {Vault} from '../../platform/vault';
import {openAnnouncement} from '../notifications/sealedAnnouncement';
import {openText} from '../chat/sealedText';
import type {Evidence} from './evidence';
import {selectTarget} from './targets.queries';
import {selectVanishedUpTo} from './vanished.queries';

interface Target {
  targetId: string;
  authorId: string | null;
  /** What Hide acts on. Without it, a moderator suspends or dismisses. */
  contentId?: string;
  evidence: Evidence;
}

/** A user or a team: its name can be reset, and only its photo can be hidden. */
export const isProfile = (
  type: ReportTarget['targetType'],
): type is 'user' | 'team' => type === 'user' || type === 'team';

async function findVanished(
  tx: Transaction,
  vault: Vault,
  reporterId: string,
  targetId: string,
): Promise<Target | undefined> {
  const sent = (await selectVanishedUpTo(tx, reporterId, targetId)).reverse();
  return (
    sent[0] && {
      targetId,
      authorId: sent[0].senderId,
      evidence: {
        kind: 'vanished',
        title: sent[0].nickname,
        imageIds: sent.flatMap(({imageId}) => imageId ?? []),
        messages: sent.map(({id, sealedText, createdAt}) => ({
          text: sealedText && openText(vault, id, sealedText),
          createdAt,
        })),
      },
    }
  );
}

/** What the reporter sees, or was sent and no longer sees. Anything else is a 404. */
export async function readTarget(
  tx: Transaction,
  vault: Vault,
  reporterId: string,
  target: ReportTarget,
): Promise<Target> {
  const vanished =
    target.targetType === 'message' &&
    (await findVanished(tx, vault, reporterId, target.targetId));
  if (vanished) {
    return vanished;
  }
  const seen = await selectTarget(tx, reporterId, target);
  const {id: targetId, authorId, sealedText, announcements, ...evidence} = seen;
  if (sealedText) {
    evidence.text = openText(vault, targetId, sealedText);
  }
  if (announcements) {
    const texts = announcements.map(row => openAnnouncement(vault, row).text);
    evidence.text = [evidence.text, ...texts].join('\n');
  }
  const contentId = isProfile(target.targetType)
    ? evidence.imageIds[0]
    : targetId;
  return {targetId, authorId, contentId, evidence};
}
