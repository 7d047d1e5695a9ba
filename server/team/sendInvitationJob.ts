import { languageSchema, type Language } from '@wimpel/domain/accounts/authSchemas';
import { formatShortCode } from '@wimpel/domain/common/shortCodes';
import { formatDateTime } from '@wimpel/domain/formatting/formatDates';
import { isInvitationUsable } from '@wimpel/domain/team/invitation';
import { codeRequestSchema } from '@wimpel/domain/team/invitationRequests';
import { defineJob } from '../jobs/defineJob';
import type { MailMessage } from '../mail/Mailer';
import { findSetting, getSetting } from '../settings/settingQueries';
import { locateInvitation } from './invitationQueries';

function createInvitationMail(
  clubName: string,
  code: string,
  expiry: string,
  language: Language,
): Omit<MailMessage, 'to'> {
  if (language === 'de') {
    return {
      subject: 'Deine Einladung als Admin bei Wimpel',
      text: `${clubName} lädt dich als Admin ein.\n\nDein Code: ${code}\n\nÖffne die Wimpel-App, tippe auf „Als Helfer beitreten“ und gib den Code ein. Er gilt einmal, bis ${expiry}.\nWenn du den Verein nicht kennst, kannst du diese E-Mail ignorieren.`,
    };
  }
  return {
    subject: 'Your invitation as an admin in Wimpel',
    text: `${clubName} invites you as an admin.\n\nYour code: ${code}\n\nOpen the Wimpel app, tap “Join as a helper” and type the code. It works once, until ${expiry}.\nIf you do not know this club, you can ignore this e-mail.`,
  };
}

/** The payload holds no address, so a job that has failed for good keeps no personal data. */
export const sendInvitationJob = defineJob({
  name: 'sendInvitation',
  payloadSchema: codeRequestSchema.extend({ language: languageSchema }),
  maxAttempts: 10,
  async run({ db, clock, mailer }, { code, language }) {
    if (!mailer) return;
    const { id, ...scope } = await locateInvitation(db, code);
    const invitation = await findSetting(scope, 'invitation', id);
    if (!invitation?.email || !isInvitationUsable(invitation, clock.now())) return;

    const club = await getSetting(scope, 'club', scope.clubId);
    const expiry = formatDateTime(invitation.expiresAt, club.timeZone, language);
    await mailer.send({
      to: invitation.email,
      ...createInvitationMail(club.name, formatShortCode(code), expiry, language),
    });
  },
});
