import type {AddressInfo} from 'node:net';
import {promisify} from 'node:util';
import {Eta} from 'eta';
import {Router} from 'express';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import type {Mail} from '../../server/src/platform/mailer';

export interface Mailbox {
  smtpUrl: string;
  mails: Mail[];
  router: Router;
  close(): Promise<void>;
}

export async function startMailbox(): Promise<Mailbox> {
  const mails: Mail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, {envelope}, done) {
      simpleParser(stream).then(({subject = '', text = '', headerLines}) => {
        const headers = Object.fromEntries(
          headerLines.map(({key, line}) => [
            key,
            line.slice(key.length + 1).trim(),
          ]),
        );
        for (const {address} of envelope.rcptTo) {
          mails.push({to: address, subject, text, headers});
        }
        done();
      }, done);
    },
  });
  await new Promise<void>(resolve => smtp.listen(0, '127.0.0.1', resolve));

  const pages = new Eta({views: __dirname});
  return {
    mails,
    smtpUrl: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    close: promisify(smtp.close.bind(smtp)),
    router: Router()
      .get('/mail', ({query}, response) => {
        response.json(mails.filter(({to}) => to === query.to));
      })
      .get('/mailbox', (_, response) => {
        response.send(pages.render('mailbox', {mails: mails.toReversed()}));
      }),
  };
}
