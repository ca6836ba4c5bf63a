import { text } from 'node:stream/consumers';

import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

import { listenOnLoopback } from './listen.ts';

export interface MailServer extends Disposable {
  readonly url: string;
  /** The raw text of each accepted mail, the oldest first. */
  readonly receivedMails: string[];
  /** The sign-in code of the latest mail. */
  readonly getLatestCode: () => string | undefined;
}

/** Starts an SMTP server for tests and benchmarks of the production mailer. */
export async function startMailServer(
  options?: Pick<SMTPServerOptions, 'onRcptTo'>
): Promise<MailServer> {
  const receivedMails: string[] = [];
  const server = new SMTPServer({
    ...options,
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, _session, acceptMail) {
      void text(stream).then((mail) => {
        receivedMails.push(mail);
        acceptMail();
      });
    },
  });
  return {
    url: `smtp://${await listenOnLoopback(server.server)}`,
    receivedMails,
    getLatestCode: () =>
      /^Subject: (\d+)/m.exec(receivedMails.at(-1) ?? '')?.[1],
    [Symbol.dispose]: () => server.close(),
  };
}
