import {subMinutes} from 'date-fns/subMinutes';
import {translator} from '../../../../translations/translator';
import type {Context} from '../../platform/context';
import type {Transaction} from '../../platform/database/database';
import {defineJob} from '../../platform/jobs';
import {openEmail} from '../accounts/sealedFields';
import {dueSoonSince, overdueSince} from './deadlines';
import * as queries from './reminders.queries';

/** The shortest gap between two mails of the same stage. */
const QUIET_MINUTES = 15;

// The most urgent stage comes first, so that no item is counted in two stages.
const stages = [
  {name: 'overdue', stage: 3, since: overdueSince},
  {name: 'due-soon', stage: 2, since: dueSoonSince},
  {name: 'new', stage: 1, since: (now: Date) => now},
] as const;

const queues = ['reports', 'flagged'] as const;

interface Reminder {
  moderatorId: string;
  /** Missing from jobs that version 1.0 left in the queue. */
  stage?: (typeof stages)[number]['name'];
  due: Record<queries.Waiting['queue'], number>;
}

export const reminderJob = defineJob<Reminder>('remind-moderator');

async function enqueueReminders(
  tx: Transaction,
  moderatorIds: string[],
  stage: Reminder['stage'],
  waiting: queries.Waiting[],
): Promise<void> {
  for (const moderatorId of moderatorIds) {
    const due = {reports: 0, flagged: 0};
    for (const {queue, authorId} of waiting) {
      // What is about a moderator is left to their colleagues, if they have any.
      if (authorId !== moderatorId || moderatorIds.length === 1) {
        due[queue]++;
      }
    }
    if (due.reports + due.flagged > 0) {
      await reminderJob.enqueue(tx, {moderatorId, stage, due});
    }
  }
}

/** Sends one mail for everything that has reached a stage since that stage's last mail. */
export const remindModerators = ({db}: Context): Promise<void> =>
  db.transaction(async tx => {
    const moderatorIds = await queries.selectModeratorIds(tx);
    // With no moderators, the reminders stay due until there is one.
    if (moderatorIds.length === 0) {
      return;
    }
    const ready = await queries.lockStages(
      tx,
      subMinutes(tx.now, QUIET_MINUTES),
    );
    for (const {name, stage, since} of stages) {
      const waiting = ready.includes(stage)
        ? await queries.claimWaiting(tx, stage, since(tx.now))
        : [];
      if (waiting.length > 0) {
        await queries.updateMailed(tx, stage);
        await enqueueReminders(tx, moderatorIds, name, waiting);
      }
    }
  });

/** Mail is not encrypted, so it quotes nothing of what was reported. */
export async function mailReminder(
  {db, vault, mailer, site}: Context,
  {moderatorId, stage = 'due-soon', due}: Reminder,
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
    subject: t(`subject.${stage}`),
    text: [
      t('greeting', {name: moderator.nickname}),
      t(`intro.${stage}`),
      ...paragraphs,
      t('promise'),
    ].join('\n\n'),
  });
}
