import { simpleParser } from 'mailparser';
import type { ParsedMail } from 'mailparser';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';

export type Delivered = { to: string; code: string | undefined; mail: ParsedMail };

export type Inbox = { url: string; port: number; close: () => Promise<void> };

/** A real SMTP server on loopback that hands each letter to `onMail`, and sends nothing on. */
export async function startInbox(
  onMail: (letter: Delivered) => void,
  listenPort = 0,
): Promise<Inbox> {
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then((mail) => {
        const code = /\b\d{6}\b/.exec(mail.text ?? '')?.[0];
        for (const { address } of envelope.rcptTo) onMail({ to: address, code, mail });
        done();
      }, done);
    },
  });
  await once(smtp.listen(listenPort, '127.0.0.1'), 'listening');
  const { port } = smtp.server.address() as AddressInfo;
  return {
    url: `smtp://127.0.0.1:${port}`,
    port,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
