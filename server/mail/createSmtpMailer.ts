import { createTransport } from 'nodemailer';
import type { Mailer } from './Mailer';

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport(smtpUrl);
  return {
    async send(message) {
      await transport.sendMail({ ...message, from });
    },
  };
}
