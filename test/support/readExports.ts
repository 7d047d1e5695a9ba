import { parse } from 'csv-parse/sync';
import { mapValues } from 'es-toolkit';
import { strFromU8, unzipSync } from 'fflate';
import iconv from 'iconv-lite';

/** Converts an exported amount such as `-12,50`. */
export function parseCents(text) {
  return Math.round(Number(text.replace(',', '.')) * 100);
}

/** Requests an export of the test festival as its admin. `path` is `dsfinvk` or `datev`, with an optional query. */
export async function fetchExport(server, festival, path) {
  const { accessToken } = await festival.getTokens('admin');
  const response = await fetch(`${server.url}/festivals/${festival.festivalId}/exports/${path}`, {
    headers: { authorization: `Bearer ${accessToken}` },
  });
  if (!response.ok) throw new Error(`export ${path} returned status ${response.status}: ${await response.text()}`);
  return new Uint8Array(await response.arrayBuffer());
}

/** Returns the rows of each CSV file by its name without extension. A row maps each heading to its text. */
export function parseDsfinvk(zipBytes) {
  const csvFiles = Object.entries(unzipSync(zipBytes, { filter: ({ name }) => name.endsWith('.csv') }));
  return Object.fromEntries(
    csvFiles.map(([name, bytes]) => [
      name.replace('.csv', ''),
      parse(strFromU8(bytes), { columns: true, delimiter: ';', record_delimiter: '\r\n' }),
    ]),
  );
}

/** Returns the header's fields and the bookings. `cents` is positive if `account` is debited. */
export function parseDatev(csvBytes) {
  const text = iconv.decode(Buffer.from(csvBytes), 'windows-1252');
  const [header, , ...rows] = parse(text, { delimiter: ';', record_delimiter: '\r\n', relax_column_count: true });
  const bookings = rows.map((row) => ({
    cents: parseCents(row[0]) * (row[1] === 'S' ? 1 : -1),
    account: row[6],
    contraAccount: row[7],
    taxKey: row[8],
    date: row[9],
    text: row[13],
  }));
  return { header, bookings };
}

/** For a festival across fiscal years: returns each batch by its file name. */
export function parseDatevZip(zipBytes) {
  return mapValues(unzipSync(zipBytes), parseDatev);
}

export async function readDsfinvk(server, festival, query = '') {
  return parseDsfinvk(await fetchExport(server, festival, `dsfinvk${query}`));
}

export async function readDatev(server, festival, query = '') {
  return parseDatev(await fetchExport(server, festival, `datev${query}`));
}
