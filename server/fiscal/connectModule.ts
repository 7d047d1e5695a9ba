import type { ApiErrorCode } from '@wimpel/domain/common/apiErrors';
import type { ModuleFailure } from '@wimpel/domain/fiscal/fiscalSignature';
import type { Setting } from '@wimpel/domain/settings/setting';
import { runFestivalWrite } from '../changes/runFestivalWrite';
import type { ServerContext } from '../context';
import type { FestivalColumns } from '../database/tables';
import { updateFestival } from '../festivals/editFestival';
import { HttpError } from '../http/HttpError';
import { getSetting } from '../settings/settingQueries';
import { saveSetting } from '../settings/writeSettings';
import { ModuleError } from './FiscalSigner';
import { saveModule } from './saveModule';

const ERROR_CODE_BY_FAILURE: Record<ModuleFailure, ApiErrorCode> = {
  notConfigured: 'invalidInput',
  addressNotAllowed: 'fiscalAddressNotAllowed',
  unreachable: 'fiscalUnreachable',
  timeout: 'fiscalUnreachable',
  refused: 'fiscalRefused',
};

/** The connection test. If the module at `url` answers, it stores the address and makes this node the signing node. */
export async function connectModule(context: ServerContext, scope: FestivalColumns, url: string): Promise<Setting[]> {
  const signer = context.createFiscalSigner(url);
  const info = await signer.getInfo().catch((error: unknown) => {
    throw error instanceof ModuleError
      ? new HttpError(ERROR_CODE_BY_FAILURE[error.reason], error.message, 'url')
      : error;
  });

  return runFestivalWrite(context, scope, async (write) => {
    const { festivalId } = write;
    const festival = await getSetting(write, 'festival', festivalId);
    const key = { type: 'fiscalConnection', id: festivalId, festivalId } as const;
    await saveModule(write, info);
    return [
      await saveSetting(write, { ...key, isArchived: false, url, tseSerial: info.tseSerial }),
      await updateFestival(write, festival, { signingNodeId: context.node.id }),
    ];
  });
}
