import { LIMITS } from '@wimpel/domain/common/limits';
import type { Printer, PrinterRequest } from '@wimpel/domain/printing/printer';
import type { FestivalWrite } from '../changes/runFestivalWrite';
import { HttpError } from '../http/HttpError';
import { listFestivalSettings } from '../settings/settingQueries';
import { saveFormEdit } from '../settings/writeSettings';

export async function savePrinter(
  write: FestivalWrite,
  id: string,
  { expectedUpdatedAt, ...fields }: PrinterRequest,
): Promise<Printer> {
  const printers = await listFestivalSettings(write, 'printer');
  if (printers.length >= LIMITS.printersPerFestival && !printers.some((printer) => printer.id === id)) {
    throw new HttpError('tooManyPrinters', `a festival has at most ${LIMITS.printersPerFestival} printers`);
  }
  return saveFormEdit(
    write,
    { ...fields, type: 'printer', id, festivalId: write.festivalId, isArchived: false },
    expectedUpdatedAt,
  );
}
