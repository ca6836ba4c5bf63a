import type { Mail, Mailer } from '../src/gateways/mailer.ts';

export interface RecordingMailer extends Mailer {
  readonly sentMails: Mail[];
}

export function createRecordingMailer(
  onSend?: (mail: Mail) => void
): RecordingMailer {
  const sentMails: Mail[] = [];
  return {
    sentMails,
    async send(mail) {
      sentMails.push(mail);
      onSend?.(mail);
    },
  };
}
