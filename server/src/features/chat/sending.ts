import {randomUUID} from 'node:crypto';
import type {chatCommands, Message} from '@hitoase/contract/chat';
import type {Input} from '@hitoase/contract/route';
import type {Context} from '../../platform/context';
import type {Viewer} from '../../platform/viewer';
import {deliver} from './delivery';
import {openMessage, sealText} from './sealedText';
import * as queries from './sending.queries';

export async function sendMessage(
  {db, vault}: Context,
  viewer: Viewer,
  {text, imageId = null, ...ids}: Input<typeof chatCommands.send>,
): Promise<Message> {
  const id = randomUUID();
  const sealedText = text ? sealText(vault, id, text) : null;
  const message = {...ids, id, sealedText, imageId};
  const stored = await db.transaction(async tx => {
    const row = await queries.insertMessage(tx, viewer, message);
    if (row?.seq) {
      await deliver(tx, row);
    }
    return row;
  });
  return openMessage(
    vault,
    stored ?? (await queries.selectSent(db, viewer, message)),
  );
}
