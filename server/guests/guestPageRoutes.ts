import { existsSync } from 'node:fs';
import path from 'node:path';
import { html } from '@wimpel/domain/documents/html';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { ServerContext } from '../context';
import type { HttpApp } from '../http/createHttpApp';
import { getPageLanguage, sendPage } from '../pages/sendPage';
import { READ_CONFIG } from './publicRouteConfigs';

const ENTRY_FILE_NAME = 'index.html';
const RELOAD_INTERVAL_SECONDS = 5;

const UNBUILT_TEXTS = {
  de: { title: 'Die Karte ist noch nicht bereit', message: 'Diese Seite lädt sich von selbst neu.' },
  en: { title: 'The menu is not ready yet', message: 'This page reloads by itself.' },
};

/** Omits the headers that need HTTPS, and allows the style element that React Native Web fills. */
const HELMET_OPTIONS = {
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      styleSrc: ["'unsafe-inline'"],
      baseUri: ["'none'"],
      formAction: ["'none'"],
      frameAncestors: ["'none'"],
    },
  },
};

function sendUnbuiltPage(context: ServerContext, reply: FastifyReply): FastifyReply {
  reply.log.warn(`${context.guestPageDirectory} has no ${ENTRY_FILE_NAME}; "npm run build" creates it`);
  const { title, message } = UNBUILT_TEXTS[getPageLanguage(reply.request)];
  reply.status(503).header('refresh', RELOAD_INTERVAL_SECONDS);
  return sendPage(context, reply, { title, body: html`<p>${message}</p>` });
}

export function registerGuestPageRoutes(app: HttpApp, context: ServerContext): void {
  app.get('/guest/:clubId/:festivalId', { config: READ_CONFIG, helmet: HELMET_OPTIONS }, (_request, reply) =>
    existsSync(path.join(context.guestPageDirectory, ENTRY_FILE_NAME))
      ? reply.sendFile(ENTRY_FILE_NAME, context.guestPageDirectory)
      : sendUnbuiltPage(context, reply),
  );

  // The names of scripts and fonts contain a hash of their content.
  app.get(
    '/guest-assets/*',
    { config: READ_CONFIG, schema: { params: z.object({ '*': z.string() }) } },
    ({ params }, reply) => reply.sendFile(params['*'], context.guestPageDirectory, { maxAge: '30d', immutable: true }),
  );
}
