import {randomUUID} from 'node:crypto';
import type {Report, reportRoutes} from '@hitoase/contract/reports';
import type {Input} from '@hitoase/contract/route';
import type {Context} from '../../platform/context';
import {Refusal} from '../../platform/refusal';
import type {MessageRow} from '../chat/history.queries';
import {openMessage} from '../chat/sealedText';
import {sealReport} from './evidence';
import {insertReport} from './queries';
import {selectTarget} from './targets.queries';

export const fileReport = (
  {db, vault}: Context,
  reporterId: string,
  {note = null, ...input}: Input<typeof reportRoutes.create>,
): Promise<Report> =>
  db.transaction(async tx => {
    const target = await selectTarget(tx, reporterId, input);
    const {id: targetId, authorId, sealedText, ...evidence} = target;
    if (authorId === reporterId) {
      throw new Refusal('report-own');
    }
    if (sealedText) {
      const message = {id: targetId, sealedText} as MessageRow;
      evidence.text = openMessage(vault, message).text;
    }
    const report = await insertReport(tx, {
      ...input,
      ...sealReport(vault, randomUUID(), note, evidence),
      reporterId,
      authorId,
      targetId,
      contentId: evidence.kind === 'user' ? evidence.imageIds[0] : targetId,
    });
    if (!report) {
      throw new Refusal('already-reported');
    }
    return {...report, note};
  });
