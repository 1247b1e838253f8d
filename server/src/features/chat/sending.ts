import {randomUUID} from 'node:crypto';
import type {chatCommands, Message} from '@hitoase/contract/chat';
import type {Input} from '@hitoase/contract/route';
import type {Context} from '../../platform/context';
import type {Transaction} from '../../platform/database/database';
import {Refusal} from '../../platform/refusal';
import {viewerOf, type Viewer} from '../../platform/viewer';
import {attachImages} from '../images/service';
import {messagesRemoved} from './delivery';
import {spendNewChatQuota} from './newChats';
import {openMessage, sealText} from './sealedText';
import * as queries from './sending.queries';

async function attachUnlessRejected(
  tx: Transaction,
  userId: string,
  imageId: string,
): Promise<void> {
  const [image] = await attachImages(tx, userId, [imageId]);
  if (image?.status === 'rejected') {
    throw new Refusal('photo-not-allowed');
  }
}

export async function sendMessage(
  context: Context,
  viewer: Viewer,
  {text, imageId = null, ...ids}: Input<typeof chatCommands.send>,
): Promise<Message> {
  const {db, vault, clock} = context;
  const id = randomUUID();
  const sealedText = text ? sealText(vault, id, text) : null;
  const message = {...ids, id, sealedText, imageId, sentAt: clock.now()};
  // Only a photo or a chat's first message needs a transaction.
  let stored = imageId
    ? undefined
    : await queries.insertMessage(db, viewer, {...message, unlessFirst: true});
  stored ??= await db.transaction(async tx => {
    if (imageId) {
      await attachUnlessRejected(tx, viewer.id, imageId);
    }
    await spendNewChatQuota(context, tx, viewer.id, ids.conversationId);
    return queries.insertMessage(tx, viewer, message);
  });
  stored ??= await queries.selectSent(db, viewer, message);
  return openMessage(vault, stored);
}

interface EventCard {
  conversationId: string;
  senderId: string;
  eventId: string;
  text: string;
}

/** The event's id serves as the client id, so a chat gets its card once. */
export async function sendEventCard(
  context: Context,
  tx: Transaction,
  {senderId, text, ...card}: EventCard,
): Promise<void> {
  const id = randomUUID();
  await queries.insertMessage(tx, viewerOf(context, senderId), {
    ...card,
    id,
    clientId: card.eventId,
    sealedText: sealText(context.vault, id, text),
    imageId: null,
    sentAt: tx.now,
  });
}

/** Delivers an approved image's messages, and deletes a rejected one's. */
export const releaseImageMessages = (
  {db}: Context,
  imageId: string,
): Promise<void> =>
  db.transaction(async tx => {
    for (const message of await queries.lockChatsWithImage(tx, imageId)) {
      if (message.rejected && message.seq) {
        await messagesRemoved.publish(tx, {id: message.conversationId});
      } else if (message.rejected) {
        await queries.deleteMessage(tx, message.id);
      } else {
        await queries.placeIfWaiting(tx, message);
      }
    }
  });
