import type { Slip } from '@wimpel/domain/printing/deriveSlip';
import { buildReceiptBlocks, buildShiftReportBlocks } from '@wimpel/domain/printing/documentBlocks';
import type { PrintBlock } from '@wimpel/domain/printing/PrintBlock';
import type { Printer } from '@wimpel/domain/printing/printer';
import { buildKitchenBlocks, buildTestBlocks } from '@wimpel/domain/printing/slipBlocks';
import { SLIP_LABELS } from '@wimpel/domain/printing/slipLabels';
import { buildShiftReportLayout } from '@wimpel/domain/shifts/buildShiftReportLayout';
import type { FestivalScope } from '../database/tables';
import { getReceiptLayout } from '../receipts/getReceiptLayout';
import { findSetting, getSetting, listClubSettings } from '../settings/settingQueries';
import { getShiftSummary } from '../shifts/shiftQueries';

async function loadShiftReportBlocks(
  scope: FestivalScope,
  shiftId: string,
  { language }: Printer,
): Promise<PrintBlock[]> {
  const users = await listClubSettings(scope, 'user');
  const festival = await getSetting(scope, 'festival', scope.festivalId);
  const layout = buildShiftReportLayout(await getShiftSummary(scope, shiftId), {
    language,
    getUserName: (userId) => users.find(({ id }) => id === userId)?.displayName ?? SLIP_LABELS[language].unknownUser,
    currentMasterData: { seller: await getSetting(scope, 'club', scope.clubId), festivalName: festival.name },
  });
  return buildShiftReportBlocks(layout);
}

export async function loadSlipBlocks(
  scope: FestivalScope,
  slip: Slip,
  printer: Printer,
  nowMs: number,
): Promise<PrintBlock[]> {
  const { content, userId, issuedAt } = slip;
  const { language } = printer;
  switch (content.kind) {
    case 'test':
      return buildTestBlocks(printer);
    case 'shiftReport':
      return loadShiftReportBlocks(scope, content.shiftId, printer);
    case 'receipt':
      return buildReceiptBlocks((await getReceiptLayout(scope, content.receiptId, language, nowMs)).layout);
    default: {
      const { timeZone } = await getSetting(scope, 'club', scope.clubId);
      const user = userId === null ? undefined : await findSetting(scope, 'user', userId);
      return buildKitchenBlocks(content, { language, timeZone, issuedAt, userName: user?.displayName ?? '' });
    }
  }
}
