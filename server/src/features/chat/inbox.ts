import type {
  chatRoutes,
  Conversation,
  ConversationDetail,
} from '@hitoase/contract/chat';
import type {TimeCursor} from '@hitoase/contract/fields';
import type {Input, Page} from '@hitoase/contract/route';
import type {Context} from '../../platform/context';
import {pageByTime} from '../../platform/database/pages';
import {defineTopic} from '../../platform/realtime/topics';
import {Refusal} from '../../platform/refusal';
import type {Vault} from '../../platform/vault';
import type {Viewer} from '../../platform/viewer';
import {selectSeqs} from './history.queries';
import * as queries from './inbox.queries';
import * as members from './members.queries';
import {spendNewChatQuota} from './newChats';
import {openMessage} from './sealedText';

/** Tells all of a user's devices that they opened, read or muted a chat. */
export const inboxChanged = defineTopic<{
  id: string;
  userId: string;
  muted?: boolean;
  readSeq?: number;
}>('inbox-changed');

const toConversation = (
  vault: Vault,
  {chat, activeAt, ...last}: queries.InboxRow,
): Conversation => ({
  ...chat,
  activeAt,
  lastMessage: last.id ? openMessage(vault, last) : null,
});

export async function listConversations(
  {db, vault}: Context,
  viewer: Viewer,
  cursor: TimeCursor,
): Promise<Page<Conversation>> {
  const rows = await queries.selectInbox(db, viewer, cursor);
  return pageByTime(
    rows.map(row => toConversation(vault, row)),
    ({activeAt}) => activeAt,
  );
}

export async function readConversation(
  {db, vault}: Context,
  viewer: Viewer,
  id: string,
): Promise<ConversationDetail> {
  const row = await queries.selectInboxRow(db, viewer, id);
  const roster = await queries.selectRoster(db, viewer, id);
  return {...toConversation(vault, row), ...roster};
}

export async function openDirectChat(
  context: Context,
  viewer: Viewer,
  {eventId, teamId, userId = null}: Input<typeof chatRoutes.openDirect>,
): Promise<ConversationDetail> {
  const {id} = await context.db.transaction(async tx => {
    const partner = eventId
      ? await members.selectPartner(tx, viewer.id, eventId, userId)
      : await members.selectTeamPartner(tx, viewer.id, teamId, userId);
    if (partner.id === viewer.id) {
      throw new Refusal('chat-with-self');
    }
    const chat = await members.upsertDirectChat(
      tx,
      viewer.id,
      partner.id,
      eventId,
    );
    await spendNewChatQuota(context, tx, viewer.id, chat.id);
    await inboxChanged.publish(tx, {id: chat.id, userId: viewer.id});
    return chat;
  });
  return readConversation(context, viewer, id);
}

export async function setMuted(
  context: Context,
  viewer: Viewer,
  {id, muted}: Input<typeof chatRoutes.update>,
): Promise<ConversationDetail> {
  await context.db.transaction(async tx => {
    if (await members.updateMuted(tx, viewer.id, id, muted)) {
      await inboxChanged.publish(tx, {id, userId: viewer.id, muted});
    }
  });
  return readConversation(context, viewer, id);
}

export const markRead = (
  {db}: Context,
  userId: string,
  {id, seq}: Input<typeof chatRoutes.markRead>,
): Promise<void> =>
  db.transaction(async tx => {
    const {lastSeq} = await selectSeqs(tx, userId, id);
    const readSeq = Math.min(seq, lastSeq);
    if (await members.updateReadSeq(tx, userId, id, readSeq)) {
      await inboxChanged.publish(tx, {id, userId, readSeq});
    }
  });
