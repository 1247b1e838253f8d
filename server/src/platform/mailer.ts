import {createTransport} from 'nodemailer';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  headers?: Record<string, string>;
}

export interface Mailer {
  send(mail: Mail): Promise<unknown>;
}

interface SmtpError {
  code: string;
  responseCode?: number;
}

const SMTP_TIMEOUT_MS = 15_000;

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    send: mail =>
      transport.sendMail({...mail, from}).catch((error: SmtpError) => {
        // The mail server's own message names the address, which must stay out of
        // the log.
        throw new Error(
          `Mail failed: ${error.code} ${error.responseCode ?? ''}`,
        );
      }),
  };
}
