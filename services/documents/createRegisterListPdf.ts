import type { Club } from '@wimpel/domain/accounts/accountSettings';
import { html } from '@wimpel/domain/documents/html';
import { getRegisterSerial } from '@wimpel/domain/fiscal/registerSerial';
import type { RegisterList } from '@wimpel/domain/fiscal/signatureReport';
import { formatDateTime } from '@wimpel/domain/formatting/formatDates';
import { formatSellerDetails } from '@wimpel/domain/receipts/buildReceiptLayout';
import type { PdfDocument } from '@/types/adapters';
import { createPdfDocument, renderDocumentHeader } from './createPdfDocument';

/** The tax office reads German, whatever the app's language is. */
const LABELS = {
  title: 'Kassen und Seriennummern',
  system: 'Kassensoftware: Wimpel (App)',
  tseSerial: 'TSE-Seriennummer',
  headings: ['Seriennummer der Kasse', 'Erster Vorgang', 'Letzter Vorgang'],
};

export function createRegisterListPdf(
  { registers, tseSerials }: RegisterList,
  club: Club,
  festivalName: string,
): PdfDocument {
  const details = [
    ...formatSellerDetails(club, 'de'),
    LABELS.system,
    ...tseSerials.map((serial) => `${LABELS.tseSerial}: ${serial}`),
  ];
  const rows = registers.map(
    ({ registerId, firstUsedAt, lastUsedAt }) =>
      html`<tr>
        <td>${getRegisterSerial(registerId)}</td>
        <td>${formatDateTime(firstUsedAt, club.timeZone, 'de')}</td>
        <td>${formatDateTime(lastUsedAt, club.timeZone, 'de')}</td>
      </tr>`,
  );
  return createPdfDocument({
    title: `${LABELS.title} ${festivalName}`,
    css: 'table { margin-top: 14pt; }',
    body: html`<main lang="de">
      ${renderDocumentHeader(LABELS.title, festivalName)} <strong>${club.name}</strong>
      ${details.map((line) => html`<div>${line}</div>`)}
      <table>
        <thead>
          <tr>
            ${LABELS.headings.map((heading) => html`<th>${heading}</th>`)}
          </tr>
        </thead>
        <tbody>
          ${rows}
        </tbody>
      </table>
    </main>`,
  });
}
