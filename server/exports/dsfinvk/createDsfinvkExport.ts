import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import { createFileName } from '@wimpel/domain/documents/createFileName';
import { hasTaxDetails } from '@wimpel/domain/fiscal/fiscalMode';
import { getRegisterSerial } from '@wimpel/domain/fiscal/registerSerial';
import { loadJournal } from '../../fiscal/loadJournal';
import { HttpError } from '../../http/HttpError';
import type { ExportFile } from '../ExportFile';
import { getExportTitle, type ExportPlan } from '../loadExportPlan';
import { readClosing } from '../readClosing';
import { ZipWriter } from '../ZipWriter';
import { addCertificateColumns } from './certificateColumns';
import { ClosingWriter } from './ClosingWriter';
import { createIndexXml, DTD_FILE_NAME } from './createIndexXml';
import { CsvFiles } from './CsvFiles';
import { loadExportContext, type ExportContext } from './exportContext';
import { ReversalReferences } from './ReversalReferences';

/** Reads each record once, and yields the archive's bytes after each batch. */
async function* generateArchive(context: ExportContext): AsyncGenerator<Buffer> {
  const tables = addCertificateColumns([...context.certificatesBySerial.values()]);
  const zip = new ZipWriter();
  await zip.addFile('index.xml', createIndexXml(tables, context.club));
  await zip.addFile(DTD_FILE_NAME, await readFile(path.join(__dirname, DTD_FILE_NAME), 'utf8'));

  const files = new CsvFiles(zip, tables);
  const references = new ReversalReferences();
  const lastIdsByRegister = new Map<string, number>();
  for (const closing of context.closings) {
    const closingKey = {
      Z_KASSE_ID: getRegisterSerial(closing.registerId),
      Z_ERSTELLUNG: context.formatTime(closing.createdAt),
      Z_NR: closing.number,
    };
    const output = { context, closing, addRow: files.bindClosing(closingKey) };
    const writer = new ClosingWriter(output, lastIdsByRegister.get(closing.registerId) ?? 0);
    for await (const batch of readClosing(context, closing, loadJournal)) {
      for (const entry of batch.entries) {
        references.addTransaction(entry, { closingKey, id: writer.writeEntry(entry, batch) });
      }
      yield await zip.takeOutput();
    }
    writer.writeSummary();
    lastIdsByRegister.set(closing.registerId, writer.lastId);
  }
  references.writeRows(files);
  yield await zip.close();
}

/** Returns the tax audit export as a stream. Throws 409 if the club has no address or tax number. */
export async function createDsfinvkExport(plan: ExportPlan): Promise<ExportFile> {
  if (!hasTaxDetails(plan.club)) {
    throw new HttpError('taxDetailsMissing', `club ${plan.clubId} needs address and taxNumber`);
  }
  return {
    fileName: createFileName(`DSFinV-K ${getExportTitle(plan)}`, 'zip'),
    contentType: 'application/zip',
    content: Readable.from(generateArchive(await loadExportContext(plan))),
  };
}
