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

const PATIENCE_MS = 8_000;

export function createMailer({ SMTP_URL, MAIL_FROM }: Settings, log: Logger): Mailer {
  // Given an address, nodemailer takes its options from that address alone.
  const address = new URL(SMTP_URL);
  for (const limit of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!address.searchParams.has(limit)) address.searchParams.set(limit, String(PATIENCE_MS));
  }
  const transport = createTransport(address.href, { from: MAIL_FROM });

  return {
    async send(letter) {
      await transport.sendMail(letter).catch((fault: unknown) => {
        log.error({ fault }, 'mail not sent');
        throw new Refusal('unavailable', 'We couldn’t send the email just now. Please try again.');
      });
    },
    close: () => transport.close(),
  };
}
