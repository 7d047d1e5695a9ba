import type { Mailer, MailMessage } from '@wimpel/server/mail/Mailer';

/** Records messages instead of sending them. */
export class FakeMailer implements Mailer {
  readonly messages: MailMessage[] = [];

  constructor(private readonly onMessage?: (message: MailMessage) => void) {}

  async send(message: MailMessage): Promise<void> {
    this.messages.push(message);
    this.onMessage?.(message);
  }
}
