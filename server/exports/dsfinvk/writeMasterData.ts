import type { TseValues } from '@wimpel/domain/fiscal/fiscalSignature';
import { VAT_KEYS, VAT_RATE_BY_KEY, type VatKey } from '@wimpel/domain/fiscal/fiscalTransaction';
import { getRegisterSerial } from '@wimpel/domain/fiscal/registerSerial';
import { SOFTWARE_VERSION } from '@wimpel/domain/registers/softwareVersion';
import { DSFINVK_VERSION } from '@wimpel/domain/shifts/createShiftClosing';
import { splitCertificate } from './certificateColumns';
import type { ClosingOutput } from './writeTransaction';

const COUNTRY = 'DEU';
const PRODUCT_NAME = 'Wimpel';
const VAT_ID_PATTERN = /^DE\d{9}$/;

const VAT_DESCRIPTIONS: Record<VatKey, string> = {
  1: 'Allgemeiner Steuersatz',
  2: 'Ermäßigter Steuersatz',
  5: 'Nicht steuerbar',
  6: 'Umsatzsteuerfrei',
};

interface ClosingResult {
  firstId: number;
  lastId: number;
  cashCents: number;
  /** A signature of each module that the closing used. `TSE_ID` is its position, from 1. */
  modules: TseValues[];
}

/** The closing's own copy counts. A detail that the club entered only later is taken from its current data. */
function writeBusiness({ context, closing, addRow }: ClosingOutput, result: ClosingResult): void {
  const { club, festival } = context;
  const snapshot = closing.summary?.closing;
  const address = snapshot?.seller.address ?? club.address;
  const venueAddress = snapshot?.venueAddress ?? festival.venueAddress ?? address;
  const taxNumber = snapshot?.seller.taxNumber ?? club.taxNumber;
  const vatId = VAT_ID_PATTERN.exec(taxNumber?.replaceAll(' ', '').toUpperCase() ?? '')?.[0];

  addRow('cashpointclosing', {
    TAXONOMIE_VERSION: snapshot?.dsfinvkVersion ?? DSFINVK_VERSION,
    Z_START_ID: String(result.firstId),
    Z_ENDE_ID: String(result.lastId),
    NAME: snapshot?.seller.name ?? club.name,
    STRASSE: address?.street,
    PLZ: address?.postalCode,
    ORT: address?.city,
    LAND: COUNTRY,
    STNR: vatId ? null : taxNumber,
    USTID: vatId,
    Z_SE_ZAHLUNGEN: result.cashCents,
    Z_SE_BARZAHLUNGEN: result.cashCents,
  });
  addRow('location', {
    LOC_NAME: snapshot?.festivalName ?? festival.name,
    LOC_STRASSE: venueAddress?.street,
    LOC_PLZ: venueAddress?.postalCode,
    LOC_ORT: venueAddress?.city,
    LOC_LAND: COUNTRY,
    LOC_USTID: vatId,
  });
}

export function writeMasterData(output: ClosingOutput, result: ClosingResult): void {
  const { context, closing, addRow } = output;
  writeBusiness(output, result);
  addRow('cashregister', {
    KASSE_BRAND: PRODUCT_NAME,
    KASSE_MODELL: closing.registerId === context.festivalId ? 'Gastbestellung' : 'App',
    KASSE_SERIENNR: getRegisterSerial(closing.registerId),
    KASSE_SW_BRAND: PRODUCT_NAME,
    KASSE_SW_VERSION: closing.summary?.shift.softwareVersion ?? SOFTWARE_VERSION,
    KASSE_BASISWAEH_CODE: 'EUR',
    KEINE_UST_ZUORDNUNG: false,
  });
  for (const vatKey of Object.values(VAT_KEYS)) {
    addRow('vat', { UST_SCHLUESSEL: vatKey, UST_SATZ: VAT_RATE_BY_KEY[vatKey], UST_BESCHR: VAT_DESCRIPTIONS[vatKey] });
  }
  result.modules.forEach(({ tseSerial, algorithm, timeFormat, publicKey }, index) =>
    addRow('tse', {
      TSE_ID: index + 1,
      TSE_SERIAL: tseSerial,
      TSE_SIG_ALGO: algorithm,
      TSE_ZEITFORMAT: timeFormat,
      TSE_PD_ENCODING: 'UTF-8',
      TSE_PUBLIC_KEY: publicKey,
      ...splitCertificate(context.certificatesBySerial.get(tseSerial) ?? ''),
    }),
  );
}
