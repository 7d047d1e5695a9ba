import { mapValues } from 'es-toolkit';
import { defineText } from './columns';
import { TABLES, type Tables } from './tableDefinitions';

const PART_LENGTH = 1000;
const NUMERALS = ['I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX', 'X'];

/** Returns the certificate's parts by column name. */
export function splitCertificate(certificate: string): Record<string, string> {
  const parts = NUMERALS.map((numeral, index) => [
    `TSE_ZERTIFIKAT_${numeral}`,
    certificate.slice(index * PART_LENGTH, (index + 1) * PART_LENGTH),
  ]);
  return Object.fromEntries(parts.filter(([, part]) => part !== ''));
}

/** Returns the tables, with the additional columns that the format allows for a certificate beyond two parts. */
export function addCertificateColumns(certificates: string[]): Tables {
  const columns = { ...TABLES.tse.columns };
  for (const certificate of certificates) {
    Object.assign(
      columns,
      mapValues(splitCertificate(certificate), () => defineText(PART_LENGTH)),
    );
  }
  return { ...TABLES, tse: { ...TABLES.tse, columns } };
}
