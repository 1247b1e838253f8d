import {LINK_PATH} from '@hitoase/contract/links';
import {subjectPath} from '@hitoase/contract/notifications';
import {subMinutes} from 'date-fns/subMinutes';
import {translator} from '../../../../translations/translator';
import type {Context} from '../../platform/context';
import {defineJob} from '../../platform/jobs';
import {openEmail} from '../accounts/sealedFields';
import {
  claimDueMails,
  findRecipient,
  releaseRead,
  type DueMail,
} from './queries';
import {selectUnread} from '../notifications/queries';
import {inWords} from '../notifications/inWords';
import {unsubscribeUrl} from './unsubscribe';

const UNREAD_MINUTES = 5;

export const notificationMailJob = defineJob<DueMail>('mail-notifications');

export async function queueDueMails({db}: Context): Promise<void> {
  await releaseRead(db);
  let queued: number;
  do {
    queued = await db.transaction(async tx => {
      const mails = await claimDueMails(tx, subMinutes(tx.now, UNREAD_MINUTES));
      for (const mail of mails) {
        // A lower priority than mailed codes, which someone is waiting for.
        await notificationMailJob.enqueue(tx, mail, 1);
      }
      return mails.length;
    });
  } while (queued > 0);
}

export async function mailNotifications(
  context: Context,
  {userId, notificationIds}: DueMail,
): Promise<void> {
  const {db, vault, mailer, site} = context;
  const user = await findRecipient(db, userId);
  if (!user) {
    return;
  }
  const notifications = (await selectUnread(db, notificationIds))
    .filter(({kind}) => !user.mutedKinds.includes(kind))
    .map(row => inWords(vault, row, user.language));
  const latest = notifications.at(-1);
  if (!latest) {
    return;
  }

  const t = translator.getFixedT(user.language);
  const more = notifications.length - 1;
  const url = unsubscribeUrl(context, userId);
  const items = notifications.map(({title, body, gone, ...subject}) => {
    const path = (!gone && subjectPath(subject)) || 'notifications';
    return `■ ${title}\n${body}\n${site.publicUrl}${LINK_PATH}${path}`;
  });
  await mailer.send({
    to: openEmail(vault, userId, user.sealedEmail),
    subject: more
      ? t('notificationMail.subjectOfSeveral', {title: latest.title, more})
      : t('notificationMail.subject', {title: latest.title}),
    text: [
      t('reminderMail.greeting', {name: user.nickname}),
      ...items,
      t('notificationMail.footer', {url}),
    ].join('\n\n'),
    headers: {
      'List-Unsubscribe': `<${url}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  });
}
