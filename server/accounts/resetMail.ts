import type { Language } from '@wimpel/domain/accounts/authSchemas';
import type { MailMessage } from '../mail/Mailer';

export function createResetMail(code: string, validityMinutes: number, language: Language): Omit<MailMessage, 'to'> {
  if (language === 'de') {
    return {
      subject: 'Dein Code für ein neues Wimpel-Passwort',
      text: `Dein Code: ${code}\n\nGib ihn in der Wimpel-App ein. Er gilt ${validityMinutes} Minuten.\nWenn du kein neues Passwort angefordert hast, kannst du diese E-Mail ignorieren.`,
    };
  }
  return {
    subject: 'Your code for a new Wimpel password',
    text: `Your code: ${code}\n\nEnter it in the Wimpel app. It is valid for ${validityMinutes} minutes.\nIf you did not ask for a new password, you can ignore this e-mail.`,
  };
}
