import { Refusal } from '@sunpatch/rules/refusals';
import { createTransport } from 'nodemailer';
import type { Logger } from 'pino';

import type { Settings } from '../settings';

export type Letter = {
  to: string;
  subject: string;
  text: string;
  headers?: Record<string, string>;
};

export type Mailer = { send: (letter: Letter) => Promise<void>; close: () => void };

type SmtpFault = Error & { command?: string; responseCode?: number };

const PATIENCE_MS = 8_000;

function refusalFor({ command, responseCode = 0 }: SmtpFault): Refusal {
  return command === 'RCPT TO' && responseCode >= 550
    ? Refusal.ofField('email', 'We couldn’t deliver to that address. Please check it.')
    : new Refusal('unavailable', 'We couldn’t send the email just now. Please try again.', {
        retryAfterSeconds: 5,
      });
}

export function createMailer({ SMTP_URL, MAIL_FROM }: Settings, log: Logger): Mailer {
  // Given an address, nodemailer takes its options from that address alone.
  const address = new URL(SMTP_URL);
  for (const limit of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!address.searchParams.has(limit)) address.searchParams.set(limit, String(PATIENCE_MS));
  }
  const transport = createTransport(address.href, { from: MAIL_FROM });

  return {
    async send(letter) {
      await transport.sendMail(letter).catch((fault: SmtpFault) => {
        log.error({ fault, part: 'mail', reply: fault.responseCode }, 'mail not sent');
        throw refusalFor(fault);
      });
    },
    close: () => transport.close(),
  };
}
