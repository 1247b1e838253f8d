import type {Context} from '../../platform/context';
import type {Transaction} from '../../platform/database/database';
import type {Quota} from '../../platform/quotas';
import {lockNewChat} from './members.queries';

const NEW_CHAT_QUOTA: Quota = {
  name: 'new-chats',
  unconfirmed: 50,
  confirmed: 150,
};

/**
 * Opening a chat with a stranger counts against the quota, so that a refusal
 * comes before any typing. Its first message counts too, so that chats opened
 * over several days can't all be written to on one.
 */
export async function spendNewChatQuota(
  {limiter}: Context,
  tx: Transaction,
  userId: string,
  chatId: string,
): Promise<void> {
  if (await lockNewChat(tx, userId, chatId)) {
    await limiter.spendQuota(tx, NEW_CHAT_QUOTA, userId, chatId);
  }
}
