import { idSchema } from '@wimpel/domain/common/schemas';
import { createFileName } from '@wimpel/domain/documents/createFileName';
import { html } from '@wimpel/domain/documents/html';
import { getReceiptPath } from '@wimpel/domain/guests/guestLinks';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { ServerContext } from '../context';
import type { HttpApp } from '../http/createHttpApp';
import { getPageLanguage, sendPage } from '../pages/sendPage';
import { loadReceiptLayout } from './loadReceiptLayout';
import { PDF_CONFIG, READ_CONFIG } from './publicRouteConfigs';
import { renderReceiptHtml } from './renderReceiptHtml';
import { renderReceiptPdf } from './renderReceiptPdf';

const RECEIPT_PATH = getReceiptPath(':clubId', ':receiptId');
const RELOAD_INTERVAL_SECONDS = 10;
const SIGNING_RELOAD_INTERVAL_SECONDS = 2;

const TEXTS = {
  de: {
    download: 'Als PDF speichern',
    pendingTitle: 'Dein Beleg ist noch nicht da',
    pendingMessage:
      'Er erscheint hier, sobald das Handy der Bedienung wieder Verbindung hat. Lass die Seite offen oder speichere den Link für später.',
  },
  en: {
    download: 'Save as PDF',
    pendingTitle: 'Your receipt is not here yet',
    pendingMessage:
      'It appears here as soon as the waiter’s phone is connected again. Keep this page open, or save the link for later.',
  },
};

const schema = { params: z.object({ clubId: idSchema, receiptId: idSchema }) };

/** A node cannot tell a wrong link from one whose receipt is still on an offline device. */
function sendPendingPage(context: ServerContext, reply: FastifyReply): FastifyReply {
  const { pendingTitle, pendingMessage } = TEXTS[getPageLanguage(reply.request)];
  reply.status(404).header('refresh', RELOAD_INTERVAL_SECONDS);
  return sendPage(context, reply, { title: pendingTitle, body: html`<p>${pendingMessage}</p>` });
}

export function registerDigitalReceiptRoutes(app: HttpApp, context: ServerContext): void {
  const { db } = context;

  app.get(RECEIPT_PATH, { config: READ_CONFIG, schema }, async (request, reply) => {
    const { clubId, receiptId } = request.params;
    const language = getPageLanguage(request);
    const receipt = await loadReceiptLayout({ db, clubId }, receiptId, language, context.clock.now());
    if (!receipt) return sendPendingPage(context, reply);

    const { title } = receipt.layout;
    const body = await renderReceiptHtml(receipt.layout);
    // Without the PDF link, so that the guest does not save a receipt that lacks its signature.
    if (receipt.signatureStatus === 'signing') {
      return sendPage(context, reply.header('refresh', SIGNING_RELOAD_INTERVAL_SECONDS), { title, body });
    }

    const pdfLink = html`<a class="button" href="${getReceiptPath(clubId, receiptId)}/pdf"
      >${TEXTS[language].download}</a
    >`;
    return sendPage(context, reply, { title, body: html`${body}${pdfLink}` });
  });

  app.get(`${RECEIPT_PATH}/pdf`, { config: PDF_CONFIG, schema }, async (request, reply) => {
    const { clubId, receiptId } = request.params;
    const receipt = await loadReceiptLayout({ db, clubId }, receiptId, getPageLanguage(request), context.clock.now());
    if (!receipt) return sendPendingPage(context, reply);

    const { layout } = receipt;
    const pdf = await renderReceiptPdf(layout);
    const fileName = createFileName(`${layout.title} ${layout.sellerName}`, 'pdf');
    return reply
      .type('application/pdf')
      .headers({ 'content-disposition': `inline; filename="${fileName}"`, 'cache-control': 'no-store' })
      .send(pdf);
  });
}
