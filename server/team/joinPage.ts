import { formatShortCode } from '@wimpel/domain/common/shortCodes';
import { html } from '@wimpel/domain/documents/html';
import type { InvitationPreview } from '@wimpel/domain/team/invitationRequests';
import { formatAppLink, parseJoinQuery } from '@wimpel/domain/team/joinLink';
import type { FastifyReply } from 'fastify';
import type { ServerContext } from '../context';
import { HttpError } from '../http/HttpError';
import { getPageLanguage, sendPage } from '../pages/sendPage';
import { previewInvitation } from './invitationQueries';

const TEXTS = {
  de: {
    invites: 'lädt dich ins Team ein.',
    open: 'In Wimpel öffnen',
    noApp: 'Du hast die App noch nicht?',
    steps: [
      'Installiere „Wimpel“ aus dem App Store oder von Google Play.',
      'Komm hierher zurück und tippe auf „In Wimpel öffnen“.',
    ],
    codeHint: 'Oder tippe in der App auf „Als Helfer beitreten“ und gib diesen Code ein:',
    invalidTitle: 'Dieser Link gilt nicht mehr',
    invalidMessage: 'Frag einen Admin deines Vereins nach einem neuen.',
  },
  en: {
    invites: 'invites you to the team.',
    open: 'Open in Wimpel',
    noApp: 'Don’t have the app yet?',
    steps: ['Install “Wimpel” from the App Store or Google Play.', 'Come back here and tap “Open in Wimpel”.'],
    codeHint: 'Or tap “Join as a helper” in the app and type this code:',
    invalidTitle: 'This link is no longer valid',
    invalidMessage: 'Ask an admin of your club for a new one.',
  },
};

async function findPreview(context: ServerContext, code: string): Promise<InvitationPreview | null> {
  try {
    return await previewInvitation(context, code);
  } catch (error) {
    if (error instanceof HttpError) return null;
    throw error;
  }
}

/** The page behind a join link, for people who open it outside the app. */
export async function sendJoinPage(context: ServerContext, query: unknown, reply: FastifyReply): Promise<FastifyReply> {
  const texts = TEXTS[getPageLanguage(reply.request)];
  const link = parseJoinQuery(query);
  const preview = link && (await findPreview(context, link.code));
  if (!link || !preview) {
    return sendPage(context, reply.status(404), {
      title: texts.invalidTitle,
      body: html`<p>${texts.invalidMessage}</p>`,
    });
  }

  return sendPage(context, reply, {
    title: preview.festivalName,
    body: html`
      <p>${preview.clubName} ${texts.invites}</p>
      <a class="button" href="${formatAppLink(link)}">${texts.open}</a>
      <h2>${texts.noApp}</h2>
      <ol>
        ${texts.steps.map((step) => html`<li>${step}</li>`)}
      </ol>
      <p>${texts.codeHint}</p>
      <p class="code">${formatShortCode(link.code)}</p>
    `,
  });
}
