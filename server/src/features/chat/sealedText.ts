import type {Message} from '@hitoase/contract/chat';
import {sealedColumn, type Vault} from '../../platform/vault';
import type {MessageRow} from './history.queries';

export const {seal: sealText, tryOpen: openText} =
  sealedColumn('messages.text');

export const openMessage = (
  vault: Vault,
  {sealedText, ...message}: MessageRow,
): Message => ({
  ...message,
  text: sealedText && openText(vault, message.id, sealedText),
});
