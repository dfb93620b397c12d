import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import type { Mail } from '@keenwell/backend/app/gateways/mailer';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export interface MailCatcher {
  url: string;
  /** Oldest first. */
  messages: Mail[];
  stop(): Promise<void>;
  /** Listens again at the same address after `stop`. */
  start(): Promise<void>;
}

/** Starts an SMTP server on the loopback interface that stores every message in memory. */
export async function startMailCatcher(onMail?: (mail: Mail) => void): Promise<MailCatcher> {
  const messages: Mail[] = [];
  let port = 0;
  let smtp: SMTPServer;

  async function storeMessage(rawMessage: Promise<Buffer>, to: string) {
    const { subject = '', text = '' } = await PostalMime.parse(await rawMessage);
    messages.push({ to, subject, text });
    onMail?.({ to, subject, text });
  }

  async function start() {
    smtp = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 100,
      onData(stream, { envelope }, done) {
        storeMessage(buffer(stream), envelope.rcptTo.map(({ address }) => address).join()).then(
          () => done(),
          done,
        );
      },
    });
    // A sender that is killed mid-message resets its connection.
    smtp.on('error', () => undefined);
    const listener = smtp.listen(port, '127.0.0.1');
    await once(listener, 'listening');
    port = (listener.address() as AddressInfo).port;
  }

  await start();
  return {
    url: `smtp://127.0.0.1:${port}`,
    messages,
    start,
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
