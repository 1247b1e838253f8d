import {setTimeout} from 'node:timers/promises';
import type {CodePurpose} from '@hitoase/contract/accounts';
import type {Mail} from '../server/src/platform/mailer';
import {translator} from '../translations/translator';

const read = new WeakSet<Mail>();

/** Waits for the next such code that is mailed, in English, to an address. */
export async function mailedCode(
  {mails}: {mails: Mail[]},
  purpose: CodePurpose,
  address: string,
): Promise<string> {
  const subject = translator.t(`codeMail.${purpose}.subject`);
  const signal = AbortSignal.timeout(30_000);
  for (;;) {
    const mail = mails.find(
      one => one.to === address && one.subject === subject && !read.has(one),
    );
    if (mail) {
      read.add(mail);
      return String(mail.text.match(/\d{8}/));
    }
    await setTimeout(20, undefined, {signal});
  }
}
