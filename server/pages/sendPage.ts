import { createHash } from 'node:crypto';
import type { Language } from '@wimpel/domain/accounts/authSchemas';
import { Html, html } from '@wimpel/domain/documents/html';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { ServerContext } from '../context';
import { PAGE_STYLES, PENNANTS_SVG } from './pageStyles';

export interface Page {
  title: string;
  body: Html;
}

const TEXTS = {
  de: { privacyPolicy: 'Datenschutz', imprint: 'Impressum' },
  en: { privacyPolicy: 'Privacy policy', imprint: 'Imprint' },
};

const STYLE_ELEMENT = new Html(`<style>${PAGE_STYLES}</style>`);

/** Replaces helmet's policy, whose `upgrade-insecure-requests` breaks links and forms on a plain HTTP node. */
const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  `style-src 'sha256-${createHash('sha256').update(PAGE_STYLES).digest('base64')}'`,
  "form-action 'self'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

/** Returns the first supported language of `Accept-Language`, which browsers sort by preference. */
export function getPageLanguage(request: FastifyRequest): Language {
  return /\b(de|en)\b/.exec(request.headers['accept-language'] ?? '')?.[0] === 'en' ? 'en' : 'de';
}

/** Sends `body` in the frame that all pages of a node share. The page runs no script and loads nothing. */
export function sendPage({ legalLinks }: ServerContext, reply: FastifyReply, { title, body }: Page): FastifyReply {
  const language = getPageLanguage(reply.request);
  const { privacyPolicyUrl, imprintUrl } = legalLinks;
  const page = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${title} · Wimpel</title>
        ${STYLE_ELEMENT}
      </head>
      <body>
        <header>${new Html(PENNANTS_SVG)}<strong>Wimpel</strong></header>
        <main>
          <h1>${title}</h1>
          ${body}
        </main>
        <footer>
          ${privacyPolicyUrl && html`<a href="${privacyPolicyUrl}">${TEXTS[language].privacyPolicy}</a>`}
          ${imprintUrl && html`<a href="${imprintUrl}">${TEXTS[language].imprint}</a>`}
        </footer>
      </body>
    </html>`;
  return reply
    .headers({ 'content-security-policy': CONTENT_SECURITY_POLICY, 'cache-control': 'no-store' })
    .type('text/html; charset=utf-8')
    .send(page.markup);
}
