import {translator} from '../../../../translations/translator';
import type {Context} from '../../platform/context';
import {defineJob} from '../../platform/jobs';
import {openEmail} from '../accounts/sealedFields';
import * as queries from './reminders.queries';

const queues = ['reports', 'flagged'] as const;

interface Reminder {
  moderatorId: string;
  due: Record<(typeof queues)[number], number>;
}

export const reminderJob = defineJob<Reminder>('remind-moderator');

/** All that became due soon since the last sweep shares one mail. */
export const remindModerators = ({db}: Context): Promise<void> =>
  db.transaction(async tx => {
    const moderatorIds = await queries.selectModeratorIds(tx);
    // The reminder waits for someone to read it.
    if (moderatorIds.length === 0) {
      return;
    }
    const due = {
      reports: await queries.claimDueReports(tx),
      flagged: await queries.claimDueImages(tx),
    };
    if (due.reports + due.flagged > 0) {
      for (const moderatorId of moderatorIds) {
        await reminderJob.enqueue(tx, {moderatorId, due});
      }
    }
  });

/** Mail is not encrypted, so it quotes nothing of what was reported. */
export async function mailReminder(
  {db, vault, mailer, site}: Context,
  {moderatorId, due}: Reminder,
): Promise<void> {
  const moderator = await queries.findAddressee(db, moderatorId);
  if (!moderator) {
    return;
  }
  const t = translator.getFixedT(moderator.language, null, 'reminderMail');
  const paragraphs = queues
    .filter(queue => due[queue] > 0)
    .map(
      queue =>
        `${t(queue, {count: due[queue]})}\n${site.publicUrl}/console/${queue}`,
    );
  await mailer.send({
    to: openEmail(vault, moderatorId, moderator.sealedEmail),
    subject: t('subject'),
    text: [
      t('greeting', {name: moderator.nickname}),
      ...paragraphs,
      t('promise'),
    ].join('\n\n'),
  });
}
