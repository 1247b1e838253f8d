import {aboutPath} from '@hitoase/contract/about';
import type {CommunityRule} from '@hitoase/contract/reports';
import {translator} from '../../../../translations/translator';
import type {Context} from '../../platform/context';
import {defineJob} from '../../platform/jobs';
import {openEmail} from '../accounts/sealedFields';
import {findRecipient} from './users.queries';

interface Suspension {
  userId: string;
  /** Null once it is lifted. */
  rule: CommunityRule | null;
}

export const suspensionMailJob = defineJob<Suspension>('mail-suspension');

/** A suspended user is signed out, so no push can reach them. */
export async function mailSuspension(
  {db, vault, mailer, site}: Context,
  {userId, rule}: Suspension,
): Promise<void> {
  const user = await findRecipient(db, userId);
  // A mail that was held up must not contradict a later decision.
  if (user?.suspendedFor !== rule) {
    return;
  }
  const t = translator.getFixedT(user.language);
  const mail = rule ? 'suspensionMail.suspended' : 'suspensionMail.lifted';
  await mailer.send({
    to: openEmail(vault, userId, user.sealedEmail),
    subject: t(`${mail}.subject`),
    text: [
      t('reminderMail.greeting', {name: user.nickname}),
      t(`${mail}.text`, {rule, contact: site.contactEmail}),
      site.publicUrl + aboutPath('rules', user.language),
    ].join('\n\n'),
  });
}
