import type { Language } from '../accounts/authSchemas';

const GERMAN_LABELS = {
  receipt: 'Beleg',
  reversal: 'Stornobeleg',
  register: 'Kasse',
  table: 'Tisch',
  taxNumber: 'Steuernummer',
  deposit: 'Pfand',
  depositReturn: 'Pfandrückgabe',
  voucher: 'Gutschein',
  takeAway: 'zum Mitnehmen',
  ownUse: 'Eigenverbrauch',
  total: 'Summe',
  tip: 'Trinkgeld',
  cashGiven: 'Bar gegeben',
  change: 'Rückgeld',
  paidOut: 'Bar ausgezahlt',
  firstOrder: 'Erste Bestellung',
  smallBusiness: 'Steuerbefreiung für Kleinunternehmer (§ 19 UStG)',
  registerSerial: 'Kassen-SN',
  transactionNumber: 'TSE-Transaktion',
  signatureCounter: 'Signaturzähler',
  transactionStart: 'TSE-Start',
  transactionEnd: 'TSE-Ende',
  tseSerial: 'TSE-Seriennummer',
  signature: 'TSE-Signatur',
  missingSignature: {
    signing: 'Die TSE-Signatur steht noch aus.',
    unsigned: 'TSE ausgefallen. Dieser Beleg ist nicht signiert.',
    unknown: 'Die TSE-Signatur ist ohne Verbindung nicht abrufbar.',
  },
  formatSignedLate: (signedAt: string): string => `TSE ausgefallen. Nachträglich signiert am ${signedAt}.`,
  formatVat: (rate: number, gross: string): string => `${rate}\u00a0% MwSt. in ${gross}`,
  formatReversal: (number: number, registerCode: string, reason: string): string =>
    `Storno zu Beleg ${number}, Kasse ${registerCode}: ${reason}`,
};

export type ReceiptLabels = typeof GERMAN_LABELS;

const ENGLISH_LABELS: ReceiptLabels = {
  receipt: 'Receipt',
  reversal: 'Reversal receipt',
  register: 'Register',
  table: 'Table',
  taxNumber: 'Tax number',
  deposit: 'Deposit',
  depositReturn: 'Deposit return',
  voucher: 'Voucher',
  takeAway: 'take-away',
  ownUse: 'own consumption',
  total: 'Total',
  tip: 'Tip',
  cashGiven: 'Cash given',
  change: 'Change',
  paidOut: 'Cash paid out',
  firstOrder: 'First order',
  smallBusiness: 'VAT exemption for small businesses (§ 19 UStG)',
  registerSerial: 'Register serial',
  transactionNumber: 'TSE transaction',
  signatureCounter: 'Signature counter',
  transactionStart: 'TSE start',
  transactionEnd: 'TSE end',
  tseSerial: 'TSE serial',
  signature: 'TSE signature',
  missingSignature: {
    signing: 'The TSE signature is still pending.',
    unsigned: 'TSE outage. This receipt is unsigned.',
    unknown: 'The TSE signature cannot be loaded without a connection.',
  },
  formatSignedLate: (signedAt) => `TSE outage. Signed late on ${signedAt}.`,
  formatVat: (rate, gross) => `${rate}% VAT in ${gross}`,
  formatReversal: (number, registerCode, reason) => `Reverses receipt ${number}, register ${registerCode}: ${reason}`,
};

/** Outside `locales/`, because the server renders receipts too. */
export const RECEIPT_LABELS: Record<Language, ReceiptLabels> = { de: GERMAN_LABELS, en: ENGLISH_LABELS };
