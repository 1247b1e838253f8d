import type {Language} from '@hitoase/contract/languages';
import type {PushNotification} from '@hitoase/contract/notifications';
import {messageNotification} from '../../../../translations/messageNotification';
import {translator} from '../../../../translations/translator';
import type {Context} from '../../platform/context';
import {defineJob} from '../../platform/jobs';
import type {Sockets} from '../../platform/realtime/sockets';
import {defineTopic} from '../../platform/realtime/topics';
import {viewerOf} from '../../platform/viewer';
import {pushToUsers} from '../notifications/push';
import * as queries from './delivery.queries';
import {openMessage} from './sealedText';

interface MessagePush {
  messageId: string;
  /** Set on a retry for one user, so that the others aren't pushed twice. */
  userId?: string;
}

/** `id` is the conversation's, so that each chat's messages are emitted in order. */
export const messagePosted = defineTopic<{id: string; messageId: string}>(
  'message-posted',
);
/** Makes a conversation's members catch up, and so drop what has gone. */
export const messagesRemoved = defineTopic('messages-removed');
export const pushMessageJob = defineJob<MessagePush>('push-message');

/** Looks the readers up for each message, so that a removed member never gets one. */
export async function emitMessage(
  context: Context,
  sockets: Sockets,
  messageId: string,
): Promise<void> {
  const emission = await queries.findEmission(context.db, messageId);
  if (!emission) {
    return;
  }
  const {readerIds, imageId, ...row} = emission;
  const message = openMessage(context.vault, row);
  if (!imageId) {
    return sockets.emitToUsers(readerIds, 'message:new', message);
  }
  const viewers = readerIds
    .filter(id => sockets.isConnected(id))
    .map(id => viewerOf(context, id));
  const copies = await queries.selectImageForEach(context.db, viewers, imageId);
  for (const {id, image} of copies) {
    sockets.emitToUsers([id], 'message:new', {...message, image});
  }
}

export async function pushMessage(
  context: Context,
  {messageId, userId}: MessagePush,
): Promise<void> {
  const alert = await queries.findAlert(context.db, messageId);
  if (!alert) {
    return;
  }
  const {readers, teamName, ...row} = alert;
  const message = openMessage(context.vault, row);
  const notificationIn = (language: Language): PushNotification =>
    messageNotification(translator.getFixedT(language), message, teamName);
  const notifications = {en: notificationIn('en'), ja: notificationIn('ja')};
  const due = readers.filter(({id}) => !userId || id === userId);

  const {missed} = await pushToUsers(
    context,
    new Map(due.map(({id, language}) => [id, notifications[language]])),
  );
  if (userId && missed.size > 0) {
    throw new Error('A push waits for the next try.');
  }
  for (const id of missed) {
    await pushMessageJob.enqueue(context.db, {messageId, userId: id});
  }
}
