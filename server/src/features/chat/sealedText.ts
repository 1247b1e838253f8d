import type {Message} from '@hitoase/contract/chat';
import type {Vault} from '../../platform/vault';
import type {MessageRow} from './history.queries';

const ownerOf = (id: string): string => `messages.text:${id}`;

export const sealText = (vault: Vault, id: string, text: string): Buffer =>
  vault.seal(text, ownerOf(id));

export const openText = (vault: Vault, id: string, sealed: Buffer): string =>
  vault.open(sealed, ownerOf(id)).toString();

export const openMessage = (
  vault: Vault,
  {sealedText, ...message}: MessageRow,
): Message => ({
  ...message,
  text: sealedText && openText(vault, message.id, sealedText),
});
